import type { Formatters } from '../../../i18n/formatters';
import type { NumberRange } from '../../../model/limits';
import { NEUTRAL_NOTE_EDITS, NOTE_EDIT_RANGES, type Note } from '../../../model/note';
import type { Clip } from '../../../model/project';
import { convertProjectToAssetSec } from '../../../model/projectQueries';
import { transposeNotes } from '../../../reducers/notePitch';
import { applyNoteEdits } from '../../../reducers/notes';
import { moveNotes, scaleNoteLengths } from '../../../reducers/noteTiming';
import type { NoteBox } from '../canvas/noteBoxes';

export interface ParameterSubject {
  clip: Clip;
  notes: readonly Note[];
  selectedNoteIds: ReadonlySet<string>;
  /** The first one supplies the value that is shown. */
  selectedBoxes: readonly NoteBox[];
}

/** One value of a note that the inspector edits, in the unit that its slider uses. */
export interface Parameter {
  range: NumberRange;
  neutralValue: number;
  sliderStep: number;
  buttonStep: number;
  /** When set, the slider is a fine control that covers this much on each side of the value. */
  sliderSpan?: number;
  getValue: (box: NoteBox, clip: Clip) => number;
  /** Returns the clip's whole note list with `value` set. */
  setValue: (value: number, subject: ParameterSubject) => Note[];
  formatValue: (value: number, formatters: Formatters) => string;
}

const MAX_MOVE_MS = 10000;

const formatPercent: Parameter['formatValue'] = (value, formatters) =>
  formatters.formatPercent(value);
const formatCents: Parameter['formatValue'] = (value, formatters) => formatters.formatCents(value);
const formatDecibels: Parameter['formatValue'] = (value, formatters) =>
  formatters.formatDecibels(value);

/** A ratio is edited in octaves, which puts 100% in the middle of the slider. */
function createRatioScale({ min, max }: NumberRange, neutralRatio: number) {
  return {
    range: { min: Math.log2(min / neutralRatio), max: Math.log2(max / neutralRatio) },
    neutralValue: 0,
    sliderStep: 1 / 32,
    buttonStep: 1 / 8,
    formatValue: (value: number, formatters: Formatters) =>
      formatters.formatPercent(100 * 2 ** value),
  };
}

function createFieldParameter(
  field: keyof typeof NOTE_EDIT_RANGES,
  sliderStep: number,
  buttonStep: number,
  formatValue: Parameter['formatValue'],
): Parameter {
  return {
    range: NOTE_EDIT_RANGES[field],
    neutralValue: NEUTRAL_NOTE_EDITS[field],
    sliderStep,
    buttonStep,
    getValue: box => box.note[field],
    setValue: (value, { notes, selectedNoteIds }) =>
      applyNoteEdits(notes, selectedNoteIds, { [field]: value }),
    formatValue,
  };
}

function getMoveMs({ note, startSec }: NoteBox, clip: Clip): number {
  return 1000 * (convertProjectToAssetSec(clip, startSec) - note.startSec);
}

/** Pitch and timing move every selected note by the same amount; the others set one value on all. */
export const PARAMETERS = {
  pitch: {
    ...createFieldParameter('pitchOffsetCents', 1, 100, formatCents),
    sliderSpan: 100,
    setValue: (value, { notes, selectedNoteIds, selectedBoxes }) =>
      transposeNotes(notes, selectedNoteIds, value - selectedBoxes[0].note.pitchOffsetCents),
  },
  vibrato: createFieldParameter('vibratoPct', 1, 10, formatPercent),
  volume: createFieldParameter('volumeDb', 0.5, 1, formatDecibels),
  sibilants: createFieldParameter('sibilantDb', 0.5, 1, formatDecibels),
  timing: {
    range: { min: -MAX_MOVE_MS, max: MAX_MOVE_MS },
    neutralValue: 0,
    sliderStep: 2,
    buttonStep: 10,
    sliderSpan: 200,
    getValue: getMoveMs,
    setValue: (value, { clip, notes, selectedNoteIds, selectedBoxes }) =>
      moveNotes(notes, selectedNoteIds, (value - getMoveMs(selectedBoxes[0], clip)) / 1000, clip),
    formatValue: (value, formatters) => `${formatters.formatSigned(value)}\u00a0ms`,
  },
  length: {
    ...createRatioScale(NOTE_EDIT_RANGES.lengthScale, 1),
    getValue: ({ note, startSec, endSec }) => Math.log2((endSec - startSec) / note.lengthSec),
    setValue: (value, { clip, notes, selectedNoteIds }) =>
      scaleNoteLengths(notes, selectedNoteIds, 2 ** value, clip),
  },
  drift: createFieldParameter('driftPct', 1, 10, formatPercent),
  formant: createFieldParameter('formantCents', 10, 50, formatCents),
  transition: {
    ...createRatioScale(NOTE_EDIT_RANGES.transitionSpeedPct, 100),
    buttonStep: 1 / 4,
    getValue: box => Math.log2(box.note.transitionSpeedPct / 100),
    setValue: (value, { notes, selectedNoteIds }) =>
      applyNoteEdits(notes, selectedNoteIds, { transitionSpeedPct: 100 * 2 ** value }),
  },
} satisfies Record<string, Parameter>;

export type ParameterName = keyof typeof PARAMETERS;

const CHORD_NOTE_PARAMETERS: ParameterName[] = ['pitch', 'volume', 'timing', 'length'];
const UNPITCHED_PARAMETERS: ParameterName[] = ['volume', 'sibilants', 'timing', 'length'];

/** Returns the parameters that have an effect on the selected notes. */
export function listParameterNames(polyphonic: boolean, isUnpitched: boolean): ParameterName[] {
  if (polyphonic) return CHORD_NOTE_PARAMETERS;
  return isUnpitched ? UNPITCHED_PARAMETERS : (Object.keys(PARAMETERS) as ParameterName[]);
}

/** Returns whether two values differ by less than the slider can show. */
export function areValuesEqual({ sliderStep }: Parameter, left: number, right: number): boolean {
  return Math.abs(left - right) < sliderStep / 2;
}

/** A fine slider is centred on the multiple of its span that is nearest to `value`. */
export function getSliderRange({ range, sliderSpan }: Parameter, value: number): NumberRange {
  if (sliderSpan === undefined) return range;
  const centre = sliderSpan * Math.round(value / sliderSpan);
  return {
    min: Math.max(centre - sliderSpan, range.min),
    max: Math.min(centre + sliderSpan, range.max),
  };
}
