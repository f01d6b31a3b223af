import { screen, waitFor } from '@testing-library/react-native';
import { DEMO_PIANO_PATH, DEMO_VOCAL_PATH, seedProject } from '../../dev/driver/sampleData';
import { getDirectories } from '../../src/services/storage/directories';
import { createMediaFile, readSamples } from '../support/audioFiles';
import { launchApp, openSampleProject, pressControl } from '../support/launchApp';
import { measureRmsDb, subtractSamples } from '../support/measurements';
import { renderWav } from '../support/renderWav';

type App = Awaited<ReturnType<typeof launchApp>>;

const VOCAL_SOURCE = `amovie=${DEMO_VOCAL_PATH},pan=stereo|c0=c0|c1=c0`;
const SONG_SOURCE = `${VOCAL_SOURCE}[vocal];amovie=${DEMO_PIANO_PATH}[piano];[vocal][piano]amix`;

async function openSeparationSheet(): Promise<App> {
  const songPath = createMediaFile('Song.wav', SONG_SOURCE);
  const app = await launchApp({ seedData: runtime => seedProject(runtime, [songPath]) });
  await openSampleProject();
  await pressControl('Separate');
  await screen.findByText('Separate vocals');
  return app;
}

async function separateSong() {
  await pressControl('Separate');
  await screen.findByText('Two tracks added');
}

async function renderSavedProject({ services, readSavedProject }: App): Promise<Float32Array> {
  return readSamples(await renderWav(services, await readSavedProject()));
}

/** Returns the least-squares gain of `part` in `mix`, in decibels. */
function measurePartGainDb(mix: Float32Array, part: Float32Array): number {
  const correlate = (left: Float32Array) =>
    part.reduce((sum, sample, index) => sum + sample * (left[index] ?? 0), 0);
  return 20 * Math.log10(Math.abs(correlate(mix) / correlate(part)));
}

test('check 6: separation adds Vocals and Backing, and muting Vocals leaves the backing', async () => {
  const app = await openSeparationSheet();
  const song = await renderSavedProject(app);

  await separateSong();
  await pressControl('Hear Vocals', 'switch');

  const { tracks } = await app.readSavedProject();
  expect(tracks.map(track => track.name)).toEqual(['Song', 'Vocals', 'Backing']);
  const backing = await renderSavedProject(app);
  const measureChangeDb = (partPath: string) => {
    const part = readSamples(partPath);
    return measurePartGainDb(backing, part) - measurePartGainDb(song, part);
  };
  expect(measureChangeDb(DEMO_VOCAL_PATH)).toBeLessThan(-12);
  expect(measureChangeDb(DEMO_PIANO_PATH)).toBeGreaterThan(-4);
});

test('both stems together sound like the source', async () => {
  const app = await openSeparationSheet();
  const song = await renderSavedProject(app);

  await separateSong();

  expect(measureRmsDb(subtractSamples(await renderSavedProject(app), song))).toBeLessThan(-100);
});

test('Karaoke mutes the vocals', async () => {
  const { readSavedProject } = await openSeparationSheet();

  await pressControl('Karaoke', 'switch');
  await separateSong();

  expect((await readSavedProject()).tracks.map(track => track.mute)).toEqual([false, true, false]);
});

test('Karaoke leaves the backing selected', async () => {
  await openSeparationSheet();
  await pressControl('Karaoke', 'switch');
  await separateSong();

  await pressControl('Done');

  expect(await screen.findByRole('button', { name: /^Backing, / })).toBeSelected();
});

test('one undo removes both stems and unmutes the source', async () => {
  const { readSavedProject } = await openSeparationSheet();
  const { tracks } = await readSavedProject();
  await separateSong();

  await pressControl('Done');
  await pressControl('Undo');

  expect((await readSavedProject()).tracks).toEqual(tracks);
});

test('low storage blocks the job and names the space that it needs', async () => {
  const { services } = await openSeparationSheet();
  services.files.getFreeByteCount = async () => 5e6;

  await pressControl('Separate');

  expect(await screen.findByText(/^This needs 21\.2.MB and 5\.0.MB is free/)).toBeOnTheScreen();
});

test('Cancel leaves no file and no track, even as the engine finishes', async () => {
  const { services, readSavedProject } = await openSeparationSheet();
  const { separateVocals } = services.engine;
  const engineCall = new Promise<void>(resolve => {
    services.engine.separateVocals = async (...args) => {
      await separateVocals(...args);
      await new Promise<void>(finishCall => {
        services.engine.cancelJob = () => finishCall();
        resolve();
      });
    };
  });
  await pressControl('Separate');
  await engineCall;

  await pressControl('Cancel');

  const { assets } = getDirectories(services.files);
  await waitFor(async () => expect(await services.files.listFiles(assets)).toHaveLength(1));
  expect((await readSavedProject()).tracks).toHaveLength(1);
});
