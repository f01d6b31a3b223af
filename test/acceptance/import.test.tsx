import { act, screen, waitFor } from '@testing-library/react-native';
import { createIncomingFile, seedDemoProject } from '../../dev/driver/sampleData';
import { getDirectories } from '../../src/services/storage/directories';
import { createMediaFile } from '../support/audioFiles';
import { launchApp, openSampleProject, pressControl } from '../support/launchApp';

const TONE = 'sine=440:d=2';
const PICTURE = 'color=size=64x64:d=2';

function findClip(trackName: string) {
  return screen.findByRole('button', { name: new RegExp(`^${trackName}, `) });
}

test('check 1: a fresh install shows the empty Library with New Project and Import', async () => {
  await launchApp();

  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New Project' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Import' })).toBeEnabled();
});

test('check 2: an MP3 picked in an empty project becomes a track with one clip and a waveform', async () => {
  const { services, readSavedProject } = await launchApp();
  services.importSources.pickedFile = await createIncomingFile(
    services,
    createMediaFile('Verse.mp3', TONE),
  );

  await pressControl('New Project');
  await pressControl('Import audio');
  await pressControl('Files');

  expect(await findClip('Verse')).toBeOnTheScreen();
  const { tracks, assets } = await readSavedProject();
  expect(tracks).toMatchObject([{ name: 'Verse', clips: [{ inSec: 0, outSec: 2 }] }]);
  // FFmpeg's sine source has an amplitude of 1/8.
  expect(assets[tracks[0].clips[0].assetId].overviewPeaks[128]).toBeCloseTo(0.125, 1);
});

test("check 3: a video's audio becomes a clip", async () => {
  const { services, readSavedProject } = await launchApp();
  const videoPath = createMediaFile('Concert.mp4', PICTURE, TONE);
  services.importSources.pickedFile = await createIncomingFile(services, videoPath, 'video');

  await pressControl('Import');
  await pressControl('From video');
  await pressControl('New project');

  expect(await findClip('Concert')).toBeOnTheScreen();
  const [asset] = Object.values((await readSavedProject()).assets);
  expect(asset).toMatchObject({ source: 'video', durationSec: expect.closeTo(2, 0.9) });
});

test('check 3: a video without an audio track is refused', async () => {
  const { services } = await launchApp();
  const videoPath = createMediaFile('Timelapse.mp4', PICTURE);
  services.importSources.pickedFile = await createIncomingFile(services, videoPath, 'video');

  await pressControl('Import');
  await pressControl('From video');

  expect(await screen.findByText('No audio in this video')).toBeOnTheScreen();
});

test('a file that is not audio is refused', async () => {
  const { services } = await launchApp();
  services.importSources.pickedFile = await createIncomingFile(services, 'package.json');

  await pressControl('Import');
  await pressControl('Files');

  expect(await screen.findByText("This file can't be read")).toBeOnTheScreen();
});

test('the clipboard route is disabled without copied audio', async () => {
  await launchApp();

  await pressControl('Import');

  expect(await screen.findByRole('button', { name: 'Clipboard' })).toBeDisabled();
});

test('copied audio is imported from the clipboard', async () => {
  const { services } = await launchApp();
  services.importSources.clipboardFile = await createIncomingFile(
    services,
    createMediaFile('Idea.wav', TONE),
    'clipboard',
  );

  await pressControl('Import');
  await pressControl('Clipboard');
  await pressControl('New project');

  expect(await findClip('Idea')).toBeOnTheScreen();
});

test('a file that launches the app through open-in is pre-filled and imported', async () => {
  const path = createMediaFile('Memo.m4a', TONE);
  await launchApp({
    configureServices({ importSources }) {
      importSources.launchFile = { path, name: 'Memo.m4a', source: 'open-in' };
    },
  });

  await pressControl('Import this file');
  await pressControl('New project');

  expect(await findClip('Memo')).toBeOnTheScreen();
});

test('a file shared to the running app is added to the current project', async () => {
  const { services, readSavedProject } = await launchApp({ seedData: seedDemoProject });
  await openSampleProject();
  await findClip('Piano');
  const file = await createIncomingFile(services, createMediaFile('Bass.flac', TONE), 'share');

  await act(async () => services.importSources.incomingFiles.emit(file));
  await pressControl('Import this file');
  await pressControl('Add to current project');

  await findClip('Bass');
  const { tracks } = await readSavedProject();
  expect(tracks.map(track => track.name)).toEqual(['Lead vocal', 'Piano', 'Bass']);
});

test('closing the destination choice deletes the imported audio', async () => {
  const { services } = await launchApp();
  services.importSources.pickedFile = await createIncomingFile(
    services,
    createMediaFile('Verse.wav', TONE),
  );
  await pressControl('Import');
  await pressControl('Files');
  await screen.findByText('Your audio is ready');

  await pressControl('Close');

  await waitFor(async () =>
    expect(await services.files.listFiles(getDirectories(services.files).assets)).toEqual([]),
  );
});

test('the demo song opens with a vocal and a piano track', async () => {
  await launchApp();

  await pressControl('Try the demo song');

  expect(await findClip('Lead vocal')).toBeOnTheScreen();
  expect(await findClip('Piano')).toBeOnTheScreen();
});

test('in the Library, an import can join the project that was edited last', async () => {
  const { services, readSavedProject } = await launchApp({ seedData: seedDemoProject });
  const path = createMediaFile('Bass.wav', TONE);
  services.importSources.pickedFile = await createIncomingFile(services, path);

  await pressControl('Import');
  await pressControl('Files');
  await pressControl('Add to current project');

  await findClip('Bass');
  expect((await readSavedProject()).tracks).toHaveLength(3);
});

test('files that arrive together are imported one after the other', async () => {
  const { services, readSavedProject } = await launchApp();
  for (const name of ['Drums.wav', 'Bass.wav']) {
    const file = await createIncomingFile(services, createMediaFile(name, TONE), 'open-in');
    await act(async () => services.importSources.incomingFiles.emit(file));
  }

  await pressControl('Import this file');
  await pressControl('New project');
  await pressControl('Import this file');
  await pressControl('Add to current project');

  await findClip('Bass');
  expect((await readSavedProject()).tracks.map(track => track.name)).toEqual(['Drums', 'Bass']);
});
