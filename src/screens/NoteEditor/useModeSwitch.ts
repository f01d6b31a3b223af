import { useOpenProject } from '../../contexts/ProjectContext';
import type { Clip, Track } from '../../model/project';
import { hasNoteWork, setClipPolyphonic } from '../../reducers/noteReset';
import type { ProjectSession } from '../../services/project/ProjectSession';
import { useNoteEditor } from './NoteEditorContext';

/** A harmony voice exists only as note edits, which a switch would discard. */
export function canSwitchMode(track: Track): boolean {
  return track.kind !== 'harmony';
}

export function toggleClipMode(session: ProjectSession, { id, noteMap }: Clip): void {
  session.applyEdit('clip.mode', draft => setClipPolyphonic(draft, id, !noteMap.polyphonic));
}

/** Returns a function that switches between Voice and Chords, and asks first if edits would go. */
export function useModeSwitch(): () => void {
  const { session } = useOpenProject();
  const { clip, analysis, updateUi } = useNoteEditor();
  return () => {
    if (hasNoteWork(clip.noteMap, analysis.notes)) updateUi({ dialog: 'confirmMode' });
    else toggleClipMode(session, clip);
  };
}
