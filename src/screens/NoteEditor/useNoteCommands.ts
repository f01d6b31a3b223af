import { useOpenProject } from '../../contexts/ProjectContext';
import { useMusicalContext } from '../../contexts/useMusicalContext';
import { createId } from '../../model/id';
import { clampNumber } from '../../model/limits';
import { isNoteEdited, type Note } from '../../model/note';
import { convertProjectToAssetSec } from '../../model/projectQueries';
import { getBeatSec } from '../../music/grid';
import { getReferenceSemitones } from '../../music/pitch';
import { findMinimum } from '../../music/search';
import { centreNotes } from '../../reducers/notePitch';
import {
  addNote,
  canMergeNotes,
  canSplitNote,
  correctNoteOctaves,
  haveDifferentEdits,
  mergeNotes,
  removeNotes,
  setNotesUnpitched,
  splitNote,
} from '../../reducers/noteRepair';
import { resetNotes } from '../../reducers/noteReset';
import { applyNoteEdits } from '../../reducers/notes';
import { listInRange } from './canvas/noteBoxes';
import { useNoteEditor } from './NoteEditorContext';
import { findSplitFraction } from './splitPoint';

/** The keys of a piano, which are the pitches that Chords mode can isolate. */
export const ADDED_PITCH_RANGE = { min: 21, max: 108 };
const MIN_ADDED_SEC = 0.1;

/** Returns the edits of the selection that the inspector, the toolbar and the menu offer. */
export function useNoteCommands() {
  const editor = useNoteEditor();
  const { clip, analysis, polyphonic, notes, boxes, tuning, selectedNoteIds, selectedBoxes } =
    editor;
  const { applyNotes, selectNotes, updateUi, audition } = editor;
  const { playback } = useOpenProject();
  const context = useMusicalContext();
  const hasSelection = selectedBoxes.length > 0;
  const areAllMuted = hasSelection && selectedBoxes.every(box => box.note.isMuted);
  const areAllUnpitched = hasSelection && selectedBoxes.every(box => box.note.isUnpitched);

  function applyAndPlay(historyLabel: string, edited: Note[], noteIds = selectedNoteIds) {
    applyNotes(historyLabel, edited);
    const [firstNoteId] = noteIds;
    audition.playNote(firstNoteId);
  }

  /** Splits at the playhead when it is inside the note, and otherwise where the pitch steps. */
  function splitSelection() {
    const [{ note, startSec, endSec }] = selectedBoxes;
    const { positionSec } = playback.store.getState();
    const splitSec =
      positionSec > startSec && positionSec < endSec
        ? positionSec
        : startSec + findSplitFraction(note, analysis) * (endSec - startSec);
    const atSec = convertProjectToAssetSec(clip, splitSec);
    applyNotes('note.split', splitNote(notes, note.id, atSec, analysis, polyphonic));
  }

  function mergeSelection() {
    applyNotes('note.merge', mergeNotes(notes, selectedNoteIds, analysis, polyphonic));
  }

  /** A missed note belongs to a chord, so it takes the times of the nearest note that sounds with it. */
  function addNoteAt(timeSec: number, pitch: number) {
    const chordBoxes = listInRange(boxes, { startSec: timeSec, endSec: timeSec });
    const assetSec = convertProjectToAssetSec(clip, timeSec);
    const tappedSec = clampNumber(assetSec, clip.inSec, clip.outSec - MIN_ADDED_SEC);
    const { startSec, lengthSec } =
      chordBoxes.length > 0
        ? findMinimum(chordBoxes, box => Math.abs(box.pitch - pitch)).note
        : {
            startSec: tappedSec,
            lengthSec: Math.min(getBeatSec(context), clip.outSec - tappedSec),
          };
    const row = clampNumber(Math.round(pitch), ADDED_PITCH_RANGE.min, ADDED_PITCH_RANGE.max);
    const detectedMidi = row + getReferenceSemitones(tuning.referenceHz);
    // A second note at one pitch would claim the same partials, so the first is selected instead.
    const existing = chordBoxes.find(box => Math.abs(box.note.detectedMidi - detectedMidi) < 0.5);
    const id = existing?.note.id ?? createId();
    if (!existing)
      applyNotes('note.add', addNote(notes, { id, startSec, lengthSec, detectedMidi }));
    audition.playNote(id);
    selectNotes(new Set([id]));
    updateUi({ isAddingNote: false });
  }

  return {
    areAllMuted,
    areAllUnpitched,
    canReset: selectedBoxes.some(box => isNoteEdited(box.note)),
    canSplit: selectedBoxes.length === 1 && canSplitNote(selectedBoxes[0].note),
    canMerge: selectedBoxes.length > 1 && canMergeNotes(notes, selectedNoteIds, polyphonic),
    splitSelection,
    mergeSelection,
    requestMerge: () =>
      haveDifferentEdits(notes, selectedNoteIds)
        ? updateUi({ dialog: 'confirmMerge' })
        : mergeSelection(),
    addNoteAt,
    centreSelection: (noteIds = selectedNoteIds) =>
      applyAndPlay('note.centre', centreNotes(notes, noteIds, tuning), noteIds),
    resetSelection: () => applyAndPlay('note.reset', resetNotes(notes, selectedNoteIds, clip)),
    toggleMute: () =>
      applyNotes('note.mute', applyNoteEdits(notes, selectedNoteIds, { isMuted: !areAllMuted })),
    toggleUnpitched: () =>
      applyNotes('note.unpitched', setNotesUnpitched(notes, selectedNoteIds, !areAllUnpitched)),
    correctOctave: (direction: 1 | -1) =>
      applyNotes('note.octave', correctNoteOctaves(notes, selectedNoteIds, direction)),
    removeSelection: () => applyNotes('note.remove', removeNotes(notes, selectedNoteIds)),
  };
}
