import { createIncomingFile, seedProject } from '../../../dev/driver/sampleData';
import { createMediaFile, readSamples, SAMPLE_RATE } from '../../../test/support/audioFiles';
import { measureToneMidi, sliceSamples } from '../../../test/support/measurements';
import { renderWav } from '../../../test/support/renderWav';
import { startRuntime } from '../../../test/support/startRuntime';
import { addAssetToProject } from './addAssetToProject';
import { importFile } from './importFile';

const VERSE_PATH = createMediaFile('Verse.wav', 'sine=220:d=1:r=44100');
const CHORUS_PATH = createMediaFile('Chorus.wav', 'sine=440:d=2:r=48000');

async function importAsset({ services }: Awaited<ReturnType<typeof startRuntime>>, path: string) {
  return importFile(services, await createIncomingFile(services, path));
}

test('an untitled project takes the name of its first import', async () => {
  const runtime = await startRuntime();
  const { session } = await runtime.workspace.createUntitledProject('Untitled');

  await addAssetToProject(session, await importAsset(runtime, VERSE_PATH));
  await addAssetToProject(session, await importAsset(runtime, CHORUS_PATH));

  expect(session.getProject().title).toBe('Verse');
});

test('a clip that would cover another on its track starts after it', async () => {
  const runtime = await startRuntime();
  const { session } = await seedProject(runtime, [VERSE_PATH]);
  const position = { trackId: session.getProject().tracks[0].id, startSec: 0.5 };

  await addAssetToProject(session, await importAsset(runtime, CHORUS_PATH), position);

  expect(session.getProject().tracks[0].clips.map(clip => clip.startSec)).toEqual([0, 1]);
});

test('a 48 kHz file keeps its length and pitch in a 44.1 kHz project', async () => {
  const runtime = await startRuntime();
  const { session } = await seedProject(runtime, [VERSE_PATH, CHORUS_PATH]);

  const samples = readSamples(await renderWav(runtime.services, session.getProject()));

  expect(samples.length / SAMPLE_RATE).toBeCloseTo(2, 2);
  expect(measureToneMidi(sliceSamples(samples, 1.1, 1.9), 69)).toBeCloseTo(69, 2);
});
