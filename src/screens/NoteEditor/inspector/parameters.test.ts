import { createMelody, createNoteClip } from '../../../../test/support/music';
import { createBoxes } from '../../../../test/support/noteViewport';
import { createFormatters } from '../../../i18n/formatters';
import type { Note } from '../../../model/note';
import { getSliderRange, listParameterNames, PARAMETERS, type Parameter } from './parameters';

const clip = createNoteClip(false);

function selectAll(notes: Note[]) {
  const selectedNoteIds = new Set(notes.map(note => note.id));
  return { clip, notes, selectedNoteIds, selectedBoxes: createBoxes(notes) };
}

test.each([
  ['pitch', '+100¢'],
  ['vibrato', '110%'],
  ['volume', '+1.0\u00a0dB'],
  ['sibilants', '+1.0\u00a0dB'],
  ['timing', '+10\u00a0ms'],
  ['length', '109%'],
  ['drift', '110%'],
  ['formant', '+50¢'],
  ['transition', '119%'],
] as const)('one step up of %s reads back as %s', (name, expected) => {
  const { neutralValue, buttonStep, setValue, getValue, formatValue }: Parameter = PARAMETERS[name];

  const [box] = createBoxes(setValue(neutralValue + buttonStep, selectAll(createMelody('C4'))));

  expect(formatValue(getValue(box, clip), createFormatters('en'))).toBe(expected);
});

test('a pitch change of several notes keeps the differences between their offsets', () => {
  const notes = createMelody('C4 D4').map((note, index) => ({
    ...note,
    pitchOffsetCents: 30 * index,
  }));

  const edited = PARAMETERS.pitch.setValue(100, selectAll(notes));

  expect(edited.map(note => note.pitchOffsetCents)).toEqual([100, 130]);
});

test('Chords mode offers only what applies to an instrument note', () => {
  expect(listParameterNames(true, false)).toEqual(['pitch', 'volume', 'timing', 'length']);
});

test.each([
  [0, { min: -100, max: 100 }],
  [330, { min: 200, max: 400 }],
  [2400, { min: 2300, max: 2400 }],
])(
  'at %d cents the pitch slider covers a semitone on each side, within the limit',
  (cents, expected) => {
    expect(getSliderRange(PARAMETERS.pitch, cents)).toEqual(expected);
  },
);
