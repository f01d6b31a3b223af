import type { Note } from '../../src/model/note';
import { createNoteBoxes } from '../../src/screens/NoteEditor/canvas/noteBoxes';
import type { Viewport } from '../../src/screens/NoteEditor/canvas/viewport';
import { createNoteClip } from './music';

/** Shows 0 s to 4 s from x = 40, at 100 points a second, and pitch 60 at y = 200. */
export function createNoteViewport(fields: Partial<Viewport> = {}): Viewport {
  return {
    width: 440,
    height: 400,
    insetTop: 0,
    insetBottom: 0,
    startSec: 0,
    topPitch: 70,
    pointsPerSec: 100,
    rowHeight: 20,
    ...fields,
  };
}

/** Lays out `notes` in a sung clip that starts at time 0. */
export function createBoxes(notes: readonly Note[]) {
  return createNoteBoxes(notes, createNoteClip(false), 440);
}
