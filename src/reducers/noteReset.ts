import { isNoteEdited, NEUTRAL_NOTE_EDITS, type Note, type NoteMap } from '../model/note';
import type { Clip, Project } from '../model/project';
import { getClip } from '../model/projectQueries';
import { applyNoteEdits } from './notes';
import { listNoteIndices } from './noteTiming';
import { TimingLayout } from './TimingLayout';

/** Returns the notes to how they were recorded. Moved neighbours give way; repairs stay. */
export function resetNotes(
  notes: readonly Note[],
  noteIds: ReadonlySet<string>,
  clip: Clip,
): Note[] {
  const layout = new TimingLayout(notes, clip);
  const indices = listNoteIndices(notes, noteIds);
  for (const index of indices) {
    const { startSec, lengthSec } = notes[index];
    const onsetDeltaSec = startSec - layout.getOnsetSec(index);
    layout.moveEdges(index, onsetDeltaSec, startSec + lengthSec - layout.getEndSec(index));
  }
  indices.forEach(index => layout.adjustNeighbours(index));
  return applyNoteEdits(layout.createNotes(), noteIds, NEUTRAL_NOTE_EDITS);
}

/** Returns whether `setClipPolyphonic` would discard an edit or a repair, and so must ask first. */
export function hasNoteWork({ notes }: NoteMap, detectedNotes: readonly Note[]): boolean {
  if (!notes) return false;
  return (
    notes.length !== detectedNotes.length ||
    notes.some(
      (note, index) =>
        isNoteEdited(note) ||
        note.isUnpitched ||
        note.octaveCorrection !== 0 ||
        note.id !== detectedNotes[index].id,
    )
  );
}

/** Switches between Voice and Chords. The two analyses share no notes, so the edits are dropped. */
export function setClipPolyphonic(draft: Project, clipId: string, polyphonic: boolean): void {
  const { clip } = getClip(draft, clipId);
  if (clip.noteMap.polyphonic === polyphonic) return;
  clip.noteMap = { polyphonic, notes: null, silencesGaps: false };
}
