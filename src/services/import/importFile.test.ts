import { readdirSync, truncateSync } from 'node:fs';
import { createIncomingFile } from '../../../dev/driver/sampleData';
import { createMediaFile } from '../../../test/support/audioFiles';
import { startRuntime } from '../../../test/support/startRuntime';
import { MAX_IMPORT_BYTE_COUNT } from '../../model/limits';
import type { Services } from '../interfaces/Services';
import { importFile } from './importFile';

const TONE_PATH = createMediaFile('Tone.wav', 'sine=440:d=2');

function listStoredFiles({ files }: Services): string[] {
  return [files.documentDirectory, files.cacheDirectory]
    .flatMap(directory => readdirSync(directory, { recursive: true, withFileTypes: true }))
    .filter(entry => entry.isFile())
    .map(entry => entry.name);
}

test.each([
  ['unreadable', () => 'package.json'],
  ['no-audio', () => createMediaFile('Silent.mp4', 'color=size=64x64:d=1')],
  ['too-long', () => createMediaFile('Long.flac', 'anullsrc=r=100:cl=mono:d=7300')],
])('a file that fails with %s leaves nothing behind', async (code, createSource) => {
  const { services } = await startRuntime();
  const file = await createIncomingFile(services, createSource());

  await expect(importFile(services, file)).rejects.toMatchObject({
    message: expect.stringContaining(`[${code}]`),
  });
  expect(listStoredFiles(services)).toEqual([]);
});

test('a file over the size limit is refused', async () => {
  const { services } = await startRuntime();
  const file = await createIncomingFile(services, TONE_PATH);
  truncateSync(file.path, MAX_IMPORT_BYTE_COUNT + 1);

  await expect(importFile(services, file)).rejects.toThrow('[too-large]');
});

test('a cancelled import leaves nothing behind', async () => {
  const { services } = await startRuntime();
  const file = await createIncomingFile(services, TONE_PATH);

  await expect(importFile(services, file, { signal: AbortSignal.abort() })).rejects.toThrow(
    '[cancelled]',
  );
  expect(listStoredFiles(services)).toEqual([]);
});

test('a video whose audio track is silence imports', async () => {
  const { services } = await startRuntime();
  const videoPath = createMediaFile('Quiet.mov', 'color=size=64x64:d=2', 'anullsrc=d=2');

  const asset = await importFile(services, await createIncomingFile(services, videoPath));

  expect(asset.durationSec).toBeCloseTo(2, 0.9);
});
