import { convertBeatToSec, MELODY } from '../../scripts/demo/score';
import { createAnalysis } from '../../src/model/analysis';
import type { Project } from '../../src/model/project';
import { getPitchClass } from '../../src/music/pitch';
import { readSamples, SAMPLE_RATE } from '../support/audioFiles';
import { moveSlider, pressControl } from '../support/launchApp';
import { measureToneDb, measureToneMidi, sliceSamples } from '../support/measurements';
import { parsePitch } from '../support/music';
import { launchNoteEditor } from '../support/noteEditor';
import { renderWav } from '../support/renderWav';

/** Two notes of the first phrase that are sung in tune and have no vibrato, and a later one. */
const [, C4_NOTE, D4_NOTE] = MELODY;
const LATER_NOTE = MELODY[MELODY.length - 4];

function mutePiano(draft: Project) {
  draft.tracks[1].mute = true;
}

/** Returns the steady part of a sung note. */
function sliceVowel(samples: Float32Array, { startBeat }: (typeof MELODY)[number]) {
  const startSec = convertBeatToSec(startBeat);
  return sliceSamples(samples, startSec + 0.08, startSec + 0.24);
}

function measurePitchDb(samples: Float32Array, midi: number): number {
  return measureToneDb(samples, 440 * 2 ** ((midi - 69) / 12));
}

test('check 5: a +4 harmony of the selected notes sounds 400 cents above the original', async () => {
  const app = await launchNoteEditor('Lead vocal', mutePiano);
  await pressControl('More');
  await pressControl('Phrase');
  await pressControl('Harmony');
  await pressControl('Semitones', 'radio');
  await moveSlider('Human feel', 0);
  await pressControl('Add 1 voice');

  const project = await app.readSavedProject();
  const mix = readSamples(await renderWav(app.services, project));

  expect(project.tracks.map(track => track.name)).toEqual(['Lead vocal', 'Harmony · +4', 'Piano']);
  const vowel = sliceVowel(mix, D4_NOTE);
  const leadMidi = measureToneMidi(vowel, D4_NOTE.midi);
  const voiceMidi = measureToneMidi(vowel, D4_NOTE.midi + 4);
  expect(Math.abs(100 * (voiceMidi - leadMidi) - 400)).toBeLessThan(5);
  expect(measurePitchDb(vowel, voiceMidi)).toBeGreaterThan(measurePitchDb(vowel, leadMidi) - 15);
  const unselected = sliceVowel(mix, LATER_NOTE);
  expect(measurePitchDb(unselected, LATER_NOTE.midi + 4)).toBeLessThan(
    measurePitchDb(unselected, LATER_NOTE.midi) - 25,
  );
});

test('two in-key voices sing notes of A minor on both sides of the lead', async () => {
  const app = await launchNoteEditor('Lead vocal', mutePiano);
  await pressControl('Harmony');
  await pressControl('4th down');
  await moveSlider('Stereo width', 0);
  await pressControl('Add 2 voices');

  const mix = readSamples(await renderWav(app.services, await app.readSavedProject()));

  for (const [note, names] of [
    [C4_NOTE, ['G3', 'C4', 'E4']],
    [D4_NOTE, ['A3', 'D4', 'F4']],
  ] as const) {
    const vowel = sliceVowel(mix, note);
    for (const midi of names.map(parsePitch)) {
      expect(Math.abs(measureToneMidi(vowel, midi) - midi)).toBeLessThan(0.2);
      expect(measurePitchDb(vowel, midi)).toBeGreaterThan(measurePitchDb(vowel, note.midi) - 15);
    }
  }
});

test('after F major is changed to F minor, an analysis of the export finds A♭ and no A', async () => {
  const app = await launchNoteEditor('Piano');
  await pressControl('Chord: F major');
  await pressControl('F minor');
  await pressControl('Change to F minor');

  const exportPath = await renderWav(app.services, await app.readSavedProject());
  const filters = { interferenceFilterEnabled: false, humFilterEnabled: false };
  const input = { path: exportPath, sampleRate: SAMPLE_RATE, ...filters };
  const { notes } = createAnalysis(
    await app.services.engine.analyseClip('analysis', input, true, () => {}),
  );

  const secondBarPitchClasses = notes
    .filter(({ startSec, lengthSec }) => {
      const middleSec = startSec + lengthSec / 2;
      return middleSec > convertBeatToSec(4) && middleSec < convertBeatToSec(8);
    })
    .map(note => getPitchClass(Math.round(note.detectedMidi)));
  expect(secondBarPitchClasses).toContain(getPitchClass(parsePitch('Ab')));
  expect(secondBarPitchClasses).not.toContain(getPitchClass(parsePitch('A')));
});
