import { useOpenProject } from '../../contexts/ProjectContext';
import { getVisibleSec, isTimeVisible } from './canvas/viewport';
import { useNoteEditor } from './NoteEditorContext';

/** With no selection or playhead in view, the focus lies this far into the view. */
const VIEW_FOCUS_RATIO = 0.25;

/** Returns a function for the time that a command means: the selection, the playhead or the view. */
export function useFocusSec(): () => number {
  const { playback } = useOpenProject();
  const { selectedBoxes, view } = useNoteEditor();
  return () => {
    const [box] = selectedBoxes;
    if (box) return (box.startSec + box.endSec) / 2;
    const viewport = view.getViewport();
    const { positionSec } = playback.store.getState();
    if (isTimeVisible(viewport, positionSec)) return positionSec;
    return viewport.startSec + VIEW_FOCUS_RATIO * getVisibleSec(viewport);
  };
}
