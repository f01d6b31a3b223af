import { current, isDraft } from 'immer';
import { clampNumber } from '../model/limits';
import { NOTE_EDIT_RANGES, type Note, type NoteEdits } from '../model/note';
import type { Project } from '../model/project';
import { getClip } from '../model/projectQueries';

type RangedField = keyof typeof NOTE_EDIT_RANGES;
const RANGED_FIELDS = Object.keys(NOTE_EDIT_RANGES) as RangedField[];

/** Returns `note` with `edits` applied, each limited to its range. */
export function editNote(note: Note, edits: Partial<NoteEdits>): Note {
  const edited = { ...note, ...edits };
  for (const field of RANGED_FIELDS) {
    const { min, max } = NOTE_EDIT_RANGES[field];
    edited[field] = clampNumber(edited[field], min, max);
  }
  return edited;
}

/** Returns a list in which the notes in `noteIds` are edited and the others keep their identity. */
export function applyNoteEdits(
  notes: readonly Note[],
  noteIds: ReadonlySet<string>,
  edits: Partial<NoteEdits> | ((note: Note) => Partial<NoteEdits>),
): Note[] {
  return notes.map(note =>
    noteIds.has(note.id) ? editNote(note, typeof edits === 'function' ? edits(note) : edits) : note,
  );
}

function areNotesEqual(left: Note, right: Note): boolean {
  const fields = Object.keys(left) as (keyof Note)[];
  return left === right || fields.every(field => left[field] === right[field]);
}

/** Stores `notes` in a draft. While the count is unchanged, the patch holds only changed notes. */
export function setClipNotes(draft: Project, clipId: string, notes: readonly Note[]): void {
  const { noteMap } = getClip(draft, clipId).clip;
  const storedNotes = noteMap.notes;
  if (storedNotes?.length !== notes.length) {
    noteMap.notes = [...notes];
    return;
  }
  // Reading through the draft would create a proxy for every note.
  const previousNotes = isDraft(storedNotes) ? current(storedNotes) : storedNotes;
  notes.forEach((note, index) => {
    if (!areNotesEqual(note, previousNotes[index])) storedNotes[index] = note;
  });
}
