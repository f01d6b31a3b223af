import type { ChordEdits } from '@pitchloom/audio-engine';
import type { Note } from '../../model/note';

/**
 * Packs every note in list order, so an index into `notes` is also a `soloNoteIndex`. Unedited notes
 * are included because the engine needs them to tell a note's partials from its neighbours'.
 *
 * Each note is seven float64 values, which `unpackChordNotes` in the engine reads: `startSec`,
 * `lengthSec`, recorded MIDI pitch, `pitchOffsetCents`, `timeOffsetSec`, `lengthScale`, linear gain.
 */
export function createChordEdits(notes: readonly Note[], silencesGaps: boolean): ChordEdits {
  const values = notes.flatMap(note => [
    note.startSec,
    note.lengthSec,
    note.detectedMidi - 12 * note.octaveCorrection,
    note.pitchOffsetCents,
    note.timeOffsetSec,
    note.lengthScale,
    note.isMuted ? 0 : 10 ** (note.volumeDb / 20),
  ]);
  return { notes: Float64Array.from(values).buffer, silencesGaps };
}
