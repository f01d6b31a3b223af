import fs from 'node:fs';
import path from 'node:path';
import type { Mix, NativeAudioEngine, TransportUpdate } from '@pitchloom/audio-engine';
import { produce } from 'immer';
import { createAnalysis } from '../../src/model/analysis';
import type { Project } from '../../src/model/project';
import { splitClip } from '../../src/reducers/clips';
import { applyNoteEdits, setClipNotes } from '../../src/reducers/notes';
import { createMix } from '../../src/services/engine/createMix';
import { createMediaFile, readSamples, SAMPLE_RATE } from '../../test/support/audioFiles';
import { createAsset, createProjectWithClips } from '../../test/support/builders';
import { measureToneMidi, sliceSamples } from '../../test/support/measurements';
import { createTemporaryDirectory } from '../../test/support/temporaryDirectory';
import { loadEngineAddon } from './loadEngineAddon';

const TONE_MIDI = 57;
const addon = loadEngineAddon();
const tonePath = createMediaFile(
  'tone.wav',
  'aevalsrc=0.2*sin(2*PI*220*t)+0.1*sin(2*PI*440*t):d=2',
);
const project = createProjectWithClips([createAsset({ fileUri: 'tone.wav', durationSec: 2 })]);
const clipId = project.tracks[0].clips[0].id;
const plainMix = createProjectMix(project);
const { input } = plainMix.tracks[0].clips[0];

let engine: NativeAudioEngine;
let outputDirectory: string;

beforeEach(() => {
  engine = addon.createEngine();
  engine.setDirectories(createTemporaryDirectory(), createTemporaryDirectory());
  outputDirectory = createTemporaryDirectory();
});

afterEach(() => engine.dispose());

function ignoreProgress(): void {}

function createProjectMix(source: Project): Mix {
  return createMix(source, path.dirname(tonePath));
}

async function renderMix(mix: Mix, renderingEngine = engine): Promise<Float32Array> {
  const outputPath = path.join(outputDirectory, 'output.wav');
  const options = { outputPath, format: 'wav', sampleRate: SAMPLE_RATE, bitrateKbps: 0 } as const;
  await renderingEngine.renderProject('render', mix, options, ignoreProgress);
  return readSamples(outputPath);
}

/** The tone starts after ten hours of silence, so a render of it outlasts any test. */
function createLongMix(): Mix {
  return produce(plainMix, draft => {
    draft.tracks[0].clips[0].startSec = 36000;
    draft.tempoPct = 50;
  });
}

async function createTunedProject(): Promise<Project> {
  const { notes } = createAnalysis(await engine.analyseClip('a', input, false, ignoreProgress));
  const noteIds = new Set(notes.map(note => note.id));
  const tunedNotes = applyNoteEdits(notes, noteIds, { pitchOffsetCents: 100 });
  return produce(project, draft => setClipNotes(draft, clipId, tunedNotes));
}

function waitForUpdate(matches: (update: TransportUpdate) => boolean): Promise<TransportUpdate> {
  return new Promise(resolve =>
    engine.setTransportListener(update => matches(update) && resolve(update)),
  );
}

test('cancelJob right after the start rejects the job and leaves no file', async () => {
  const rendering = renderMix(createLongMix());

  engine.cancelJob('render');

  await expect(rendering).rejects.toThrow('[cancelled]');
  expect(fs.readdirSync(outputDirectory)).toEqual([]);
});

test('dispose cancels running jobs', async () => {
  const disposedEngine = addon.createEngine();
  disposedEngine.setDirectories(createTemporaryDirectory(), createTemporaryDirectory());
  const rendering = renderMix(createLongMix(), disposedEngine);

  disposedEngine.dispose();

  await expect(rendering).rejects.toThrow('[cancelled]');
});

test('short calls finish while more long jobs run than there are threads', async () => {
  const renderings = Promise.allSettled(
    Array.from({ length: 12 }, () => renderMix(createLongMix())),
  );

  const peaks = await engine.getPeaks(input, { startSec: 0, endSec: 2 }, 8);
  await engine.loadProject(plainMix);
  engine.cancelJob('render');

  expect(new Float32Array(peaks)).toHaveLength(8);
  expect((await renderings).map(result => result.status)).toEqual(Array(12).fill('rejected'));
});

test('progress rises to the end of a job', async () => {
  const fractions: number[] = [];

  await engine.importAudio('import', input, fraction => fractions.push(fraction));
  await new Promise(setImmediate);

  expect(fractions).toEqual([...fractions].sort());
  expect(fractions.at(-1)).toBeGreaterThan(0.9);
});

test('edit buffers are copied before the call returns', async () => {
  const mix = createProjectMix(await createTunedProject());

  const rendering = renderMix(mix);
  new Float64Array(mix.tracks[0].clips[0].voiceEdits!.controlPoints).fill(0);

  const samples = sliceSamples(await rendering, 0.5, 1.5);
  expect(measureToneMidi(samples, TONE_MIDI + 0.5)).toBeCloseTo(TONE_MIDI + 1, 1);
});

test('splitting a tuned clip leaves the render unchanged', async () => {
  const tunedProject = await createTunedProject();
  const splitProject = produce(tunedProject, draft => splitClip(draft, clipId, 0.905, 'second'));

  const actual = await renderMix(createProjectMix(splitProject));

  expect(splitProject.tracks[0].clips).toHaveLength(2);
  expect(actual).toEqual(await renderMix(createProjectMix(tunedProject)));
});

test('load, seek and start take effect in call order without being awaited', async () => {
  const expected = await renderMix(plainMix);

  engine.loadProject({ ...plainMix, tracks: [] });
  engine.loadProject(plainMix);
  engine.seekPlayback(1.001);
  await engine.startPlayback();

  const lastLeftSample = addon.processDeviceAudio(1000).at(-2);
  expect(lastLeftSample).toBeCloseTo(sliceSamples(expected, 1.001, 2)[999], 6);
});

test('a pause does not stop a start that follows it', async () => {
  engine.loadProject(plainMix);
  engine.startPlayback();
  engine.pausePlayback();
  engine.startPlayback();
  const update = waitForUpdate(({ positionSec }) => positionSec === 0.5);

  engine.seekPlayback(0.5);

  expect((await update).isPlaying).toBe(true);
});

test('a number that is not finite throws at the call and names its field', () => {
  expect(() => engine.loadProject({ ...plainMix, tempoPct: NaN })).toThrow('tempoPct');
});
