import { fireEvent, screen } from '@testing-library/react-native';
import path from 'node:path';
import { seedProject } from '../../dev/driver/sampleData';
import type { NodeServices } from '../../dev/host/createNodeServices';
import { saveJobRecord } from '../../src/services/storage/jobRecords';
import { createMediaFile, probeFile, readSamples, SAMPLE_RATE } from '../support/audioFiles';
import { launchApp, moveSlider, openSampleProject, pressControl } from '../support/launchApp';
import { measureRmsDb, measureToneMidi, sliceSamples } from '../support/measurements';

const A4_MIDI = 69;

async function openToneProject(
  lengthSec = 3,
  configureServices?: (services: NodeServices) => void,
) {
  const tonePath = createMediaFile('Tone.wav', `sine=440:d=${lengthSec}`);
  const app = await launchApp({
    seedData: runtime => seedProject(runtime, [tonePath]),
    configureServices,
  });
  await openSampleProject();
  return app;
}

/** Starts on the Export screen and returns the path of the shared file. */
async function exportAndShare(services: NodeServices, format: string): Promise<string> {
  await pressControl(format, 'radio');
  await pressControl('Export');
  await pressControl('Share');
  return services.sharing.sharedFiles[0].path;
}

async function openRingtoneScreen(configureServices?: (services: NodeServices) => void) {
  const app = await openToneProject(40, configureServices);
  await pressControl('More');
  await pressControl('Make a ringtone');
  return app;
}

test('check 9: a WAV exported at 150% tempo is two-thirds as long, at the same pitch', async () => {
  const { services } = await openToneProject();
  await pressControl('Effects');
  await pressControl('Whole mix', 'radio');
  await moveSlider('Speed', 150);
  await pressControl('Done');
  await pressControl('Export');

  const samples = readSamples(await exportAndShare(services, 'WAV'));

  expect(samples.length / SAMPLE_RATE).toBeCloseTo(2, 3);
  expect(measureToneMidi(sliceSamples(samples, 0.5, 1.5), A4_MIDI)).toBeCloseTo(A4_MIDI, 1.4);
});

test.each([
  ['M4A', 'aac', '.m4a'],
  ['AAC', 'aac', '.aac'],
  ['ALAC', 'alac', '.m4a'],
  ['MP3', 'mp3', '.mp3'],
  ['FLAC', 'flac', '.flac'],
  ['WAV', 'pcm_s24le', '.wav'],
])('check 10: an independent decoder plays the %s export', async (format, codec, extension) => {
  const { services } = await openToneProject();
  await pressControl('Export');

  const filePath = await exportAndShare(services, format);

  expect([probeFile(filePath).codec_name, path.extname(filePath)]).toEqual([codec, extension]);
  const tone = sliceSamples(readSamples(filePath), 1, 2);
  expect(measureToneMidi(tone, A4_MIDI)).toBeCloseTo(A4_MIDI, 2);
});

test('a typed file name with separators and its extension names one file', async () => {
  const { services } = await openToneProject();
  await pressControl('Export');
  fireEvent.changeText(await screen.findByLabelText('File name'), '../AC/DC live.WAV');

  expect(path.basename(await exportAndShare(services, 'WAV'))).toBe('AC DC live.wav');
});

test('an export ends the draft status', async () => {
  const { services, readSavedProject } = await openToneProject();
  await pressControl('Export');

  await exportAndShare(services, 'MP3');

  expect((await readSavedProject()).isDraft).toBe(false);
});

test('an export that ended with the process is offered again with its settings', async () => {
  const { services } = await launchApp({
    async seedData(runtime) {
      const { session } = await seedProject(runtime, [createMediaFile('Tone.wav', 'sine=440:d=1')]);
      await saveJobRecord(runtime.services.database, session.getProject().id, 'export', {
        status: 'running',
        data: { format: 'flac', sampleRate: 48000, bitrateKbps: 256, fileName: 'Master' },
      });
    },
  });
  await openSampleProject();

  await pressControl('Retry');

  expect(await screen.findByText('Master.flac')).toBeOnTheScreen();
  await pressControl('Share');
  expect(probeFile(services.sharing.sharedFiles[0].path).sample_rate).toBe('48000');
});

test('a ringtone lasts under 30 s and fades out', async () => {
  const { services } = await openRingtoneScreen();

  await pressControl('Set as ringtone');
  await screen.findByText('Allow Pitchloom to change your ringtone');

  const samples = readSamples(services.ringtones.addedRingtones[0].path);
  expect(samples.length / SAMPLE_RATE).toBeGreaterThan(29.8);
  expect(samples.length / SAMPLE_RATE).toBeLessThan(30);
  const levelAt = (sec: number) => measureRmsDb(sliceSamples(samples, sec, sec + 0.1));
  expect(levelAt(29.7) - levelAt(15)).toBeLessThan(-15);
});

test('Android sets the ringtone once the permission is granted', async () => {
  const { services } = await openRingtoneScreen();

  await pressControl('Set as ringtone');
  await pressControl('Continue');

  expect(await screen.findByText('Ringtone set')).toBeOnTheScreen();
  expect(services.ringtones.defaultUri).toBe('content://ringtones/1');
});

test('Android keeps the ringtone and shows the steps when the permission is refused', async () => {
  const { services } = await openRingtoneScreen(
    ({ ringtones }) => (ringtones.willGrantPermission = false),
  );

  await pressControl('Set as ringtone');
  await pressControl('Continue');

  expect(await screen.findByText('Tap Phone ringtone.')).toBeOnTheScreen();
  expect(services.ringtones).toMatchObject({
    defaultUri: null,
    addedRingtones: [expect.anything()],
  });
});

test.each([
  [18, /^In GarageBand/],
  [26, /Use as Ringtone/],
])('iOS %i shows its own steps', async (systemVersion, expectedStep) => {
  await openRingtoneScreen(({ device, ringtones }) => {
    Object.assign(device, { system: 'ios', systemVersion });
    ringtones.isSupported = false;
  });

  await pressControl('Create ringtone');

  expect(await screen.findByText(expectedStep)).toBeOnTheScreen();
});
