import { startRuntime } from '../../../test/support/startRuntime';
import { Recorder } from './Recorder';

const OPTIONS = { inputId: '', monitoringEnabled: false };

async function createRecorder() {
  const { services, workspace } = await startRuntime({ engineKind: 'fake' });
  const openInput = jest.spyOn(services.engine, 'openInput').mockResolvedValue();
  const recorder = new Recorder(services, await workspace.createProject('Song'));

  function loseDevice() {
    const [, listener] = openInput.mock.calls[0];
    listener({ phase: 'devicelost', elapsedSec: 0, peakLevel: 0, pitchMidi: 0 });
  }
  const waitForCommands = () => new Promise(resolve => setImmediate(resolve));
  return { audioSession: services.audioSession, recorder, openInput, loseDevice, waitForCommands };
}

test('a denied permission is not requested again', async () => {
  const { audioSession, recorder } = await createRecorder();
  audioSession.isMicrophoneAllowed = false;
  const requestPermission = jest.spyOn(audioSession, 'requestMicrophonePermission');
  await recorder.openInput(OPTIONS);

  await recorder.openInput(OPTIONS);

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('a permission that is granted after a denial opens the input', async () => {
  const { audioSession, recorder } = await createRecorder();
  audioSession.isMicrophoneAllowed = false;
  await recorder.openInput(OPTIONS);
  audioSession.isMicrophoneAllowed = true;

  await recorder.openInput(OPTIONS);

  expect(recorder.store.getState().status.name).toBe('ready');
});

test('a device loss without a take reopens the input', async () => {
  const { recorder, openInput, loseDevice, waitForCommands } = await createRecorder();
  await recorder.openInput(OPTIONS);

  loseDevice();
  await waitForCommands();

  expect(openInput).toHaveBeenCalledTimes(2);
});

test('a device loss during stopRecorder leaves the input closed', async () => {
  const { recorder, openInput, loseDevice, waitForCommands } = await createRecorder();
  await recorder.openInput(OPTIONS);

  recorder.stopRecorder('user');
  loseDevice();
  await waitForCommands();

  expect(openInput).toHaveBeenCalledTimes(1);
});
