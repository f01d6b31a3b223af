import { useOpenProject } from '../../../contexts/ProjectContext';
import { isTimeVisible } from '../canvas/viewport';
import { useNoteEditor } from '../NoteEditorContext';

/** Returns a function that plays what is on screen: from the playhead, or else from the left edge. */
export function usePlayFromView(): () => void {
  const { playback } = useOpenProject();
  const { view } = useNoteEditor();
  return () => {
    const viewport = view.getViewport();
    if (!isTimeVisible(viewport, playback.store.getState().positionSec)) {
      playback.seek(viewport.startSec);
    }
    playback.play();
  };
}
