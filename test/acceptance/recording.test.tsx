import { act, screen, waitFor } from '@testing-library/react-native';
import { seedDemoProject } from '../../dev/driver/sampleData';
import { createSingingInput } from '../../dev/driver/singingInput';
import type { NodeServices } from '../../dev/host/createNodeServices';
import { getAssetPath } from '../../src/services/storage/assetFiles';
import { readSamples } from '../support/audioFiles';
import { launchApp, openSampleProject, pressControl } from '../support/launchApp';
import { measureRmsDb } from '../support/measurements';

async function openRecordingScreen(
  configureServices?: (services: NodeServices) => void,
  amplitude?: number,
) {
  const app = await launchApp({ seedData: seedDemoProject, configureServices });
  app.deviceClock.readInput = createSingingInput(amplitude);
  await openSampleProject();
  await pressControl('Record');
  return app;
}

async function recordTwoSeconds() {
  await pressControl('Off', 'radio');
  await pressControl('Start recording');
  await screen.findByText(/^0:0[2-9]\.\d$/);
}

test('check 11: a denied microphone shows the settings link and creates no track', async () => {
  const { services, readSavedProject } = await openRecordingScreen(({ audioSession }) => {
    audioSession.isMicrophoneAllowed = false;
  });

  await pressControl('Open Settings');

  expect(screen.getByText("Pitchloom can't use the microphone")).toBeOnTheScreen();
  expect(services.device.settingsOpenCount).toBe(1);
  expect((await readSavedProject()).tracks).toHaveLength(2);
});

test("a take lands on a new track with the microphone's audio", async () => {
  const { services, readSavedProject } = await openRecordingScreen();
  await recordTwoSeconds();

  await pressControl('Stop recording');

  await screen.findByRole('button', { name: /^Take 1, / });
  const { tracks, assets } = await readSavedProject();
  expect(tracks[2]).toMatchObject({ kind: 'recording', clips: [{ startSec: 0 }] });
  const samples = readSamples(getAssetPath(services, assets[tracks[2].clips[0].assetId].fileUri));
  expect(measureRmsDb(samples)).toBeCloseTo(-16.8, 0);
});

test('an interruption ends and keeps the take', async () => {
  const { services, readSavedProject } = await openRecordingScreen();
  await recordTwoSeconds();

  await act(async () => services.audioSession.interruptions.emit());

  await screen.findByText('Recording was interrupted');
  expect((await readSavedProject()).tracks[2].clips[0].outSec).toBeGreaterThan(1.9);
});

test('a take that ended with the process is recovered at the next launch', async () => {
  const { dataDirectory, forceQuit } = await openRecordingScreen();
  await recordTwoSeconds();
  forceQuit();

  const { readSavedProject } = await launchApp({ dataDirectory });

  await screen.findByRole('button', { name: /^Take 1, / });
  expect((await readSavedProject()).tracks[2].clips[0].outSec).toBeGreaterThan(1);
});

test('a clipping input shows a warning', async () => {
  await openRecordingScreen(undefined, 2);

  expect(await screen.findByText(/^Too loud/)).toBeOnTheScreen();
});

test('Bluetooth output defaults to the built-in microphone with monitoring off', async () => {
  await openRecordingScreen(({ audioSession: { routes } }) => {
    routes.outputKind = 'bluetooth';
    routes.inputs.push({ id: '7', kind: 'bluetooth', name: 'Earbuds' });
  });

  expect(await screen.findByText('Phone microphone')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Hear myself' })).not.toBeChecked();
});

test('monitoring over Bluetooth shows the latency warning', async () => {
  await openRecordingScreen(({ audioSession }) => (audioSession.routes.outputKind = 'bluetooth'));

  await pressControl('Hear myself', 'switch');

  expect(await screen.findByText(/^Wireless earphones delay/)).toBeOnTheScreen();
});

test('going back during a take adds it before the Editor appears', async () => {
  const { readSavedProject } = await openRecordingScreen();
  await recordTwoSeconds();

  await pressControl('Back');

  await screen.findByRole('button', { name: 'Edit notes' });
  expect((await readSavedProject()).tracks[2].clips[0].outSec).toBeGreaterThan(1.9);
});

test('going back during the count-in creates no track', async () => {
  const { readSavedProject } = await openRecordingScreen();
  await pressControl('2 bars', 'radio');
  await pressControl('Start recording');
  await screen.findByText('Get ready');

  await pressControl('Back');

  await screen.findByRole('button', { name: 'Edit notes' });
  expect((await readSavedProject()).tracks).toHaveLength(2);
});

test('a stop during the count-in opens the microphone again', async () => {
  const { services } = await openRecordingScreen();
  await pressControl('2 bars', 'radio');
  await pressControl('Start recording');
  await screen.findByText('Get ready');
  const openInput = jest.spyOn(services.engine, 'openInput');

  await pressControl('Stop recording');

  await waitFor(() => expect(openInput).toHaveBeenCalled());
});

test('a take that could not be added is recovered on the return to the Editor', async () => {
  const { services } = await openRecordingScreen();
  await recordTwoSeconds();
  jest.spyOn(services.engine, 'probeAudio').mockRejectedValueOnce(new Error('read failed'));
  await pressControl('Stop recording');
  await screen.findByRole('button', { name: 'Retry' });

  await pressControl('Back');

  expect(await screen.findByRole('button', { name: /^Take 1, / })).toBeOnTheScreen();
});

test('the count-in is kept for the next take', async () => {
  await openRecordingScreen();
  await pressControl('Off', 'radio');
  await pressControl('Back');

  await pressControl('Record');

  expect(await screen.findByRole('radio', { name: 'Off' })).toBeChecked();
});
