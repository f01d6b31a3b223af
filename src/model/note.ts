/** The values that an edit sets. `NEUTRAL_NOTE_EDITS` leaves the sound unchanged. */
export interface NoteEdits {
  pitchOffsetCents: number;
  timeOffsetSec: number;
  /** Scales the length and keeps the start in place. */
  lengthScale: number;
  vibratoPct: number;
  driftPct: number;
  formantCents: number;
  volumeDb: number;
  sibilantDb: number;
  /** Speed of the glide from a connected previous note; 100 is as sung. */
  transitionSpeedPct: number;
  isMuted: boolean;
  /** Set by a direct pitch edit. Tune skips such a note unless it is selected. */
  isTunedManually: boolean;
}

/** Times are seconds in the asset, before edits. The curves are in the asset's `Analysis`. */
export interface Note extends NoteEdits {
  id: string;
  /** Vowel onset of a sung note, or attack of an instrument note. */
  startSec: number;
  lengthSec: number;
  /** Length of the consonant or breath before `startSec` that moves with the note. */
  leadInSec: number;
  /** Length of the consonant or release after the note's end that moves with the note. */
  tailSec: number;
  /** Fractional MIDI centre pitch with A4 = 440 Hz. It includes `octaveCorrection`. */
  detectedMidi: number;
  /** Octaves by which the user corrected the detection. It changes the display only. */
  octaveCorrection: number;
  /** True for a sound that the user marked as having no pitch. Tune and harmony skip it. */
  isUnpitched: boolean;
}

export interface NoteMap {
  polyphonic: boolean;
  /**
   * In order of `startSec`. Null until the first edit, while the clip shows the notes of its
   * asset's analysis; a finished analysis therefore never changes the project.
   */
  notes: Note[] | null;
  /** True for a harmony voice, where audio outside the unmuted notes is silent. */
  silencesGaps: boolean;
}

export const NEUTRAL_NOTE_EDITS: NoteEdits = {
  pitchOffsetCents: 0,
  timeOffsetSec: 0,
  lengthScale: 1,
  vibratoPct: 100,
  driftPct: 100,
  formantCents: 0,
  volumeDb: 0,
  sibilantDb: 0,
  transitionSpeedPct: 100,
  isMuted: false,
  isTunedManually: false,
};

export const NOTE_EDIT_RANGES = {
  pitchOffsetCents: { min: -2400, max: 2400 },
  lengthScale: { min: 0.25, max: 4 },
  vibratoPct: { min: 0, max: 200 },
  driftPct: { min: 0, max: 200 },
  formantCents: { min: -600, max: 600 },
  volumeDb: { min: -24, max: 12 },
  sibilantDb: { min: -24, max: 6 },
  transitionSpeedPct: { min: 25, max: 400 },
} as const;

/** Returns the fractional MIDI centre pitch that sounds after the note's edits. */
export function getEditedMidi(note: Note): number {
  return note.detectedMidi + note.pitchOffsetCents / 100;
}

const EDIT_FIELDS = Object.keys(NEUTRAL_NOTE_EDITS) as (keyof NoteEdits)[];

export function isNoteEdited(note: Note): boolean {
  return EDIT_FIELDS.some(field => note[field] !== NEUTRAL_NOTE_EDITS[field]);
}
