import { seedProject } from '../../../dev/driver/sampleData';
import { createMediaFile } from '../../../test/support/audioFiles';
import { startRuntime } from '../../../test/support/startRuntime';
import { waitUntil } from '../../../test/support/waitUntil';

const TONE_PATH = createMediaFile('Tone.wav', 'sine=440:d=1');
const LOOP = { startSec: 0.25, endSec: 0.75 };

test('playback that reaches the end returns to where it started', async () => {
  const { playback } = await seedProject(await startRuntime(), [TONE_PATH]);
  let lastPlayedSec = 0;
  playback.store.subscribe(({ isPlaying, positionSec }) => {
    if (isPlaying) lastPlayedSec = positionSec;
  });
  playback.seek(0.25);

  await playback.play();
  await waitUntil(() => lastPlayedSec > 0.25 && !playback.store.getState().isPlaying);

  expect(playback.store.getState().positionSec).toBeCloseTo(0.25);
});

test.each([
  ['setProjectLoop', { loopRange: LOOP, isLoopEnabled: true }],
  ['setLoop', { loopRange: null, isLoopEnabled: false }],
] as const)('after %s, the project reopens with %j', async (method, expectedState) => {
  const runtime = await startRuntime();
  const { playback, session } = await seedProject(runtime, [TONE_PATH]);

  playback[method](LOOP, true);

  const reopened = await runtime.workspace.openProject(session.getProject().id);
  expect(reopened.playback.store.getState()).toMatchObject(expectedState);
});

test("a closed project's playback leaves the engine's loop alone", async () => {
  const runtime = await startRuntime();
  const { playback } = await seedProject(runtime, [TONE_PATH]);
  await runtime.workspace.createProject('Next');
  const setLoop = jest.spyOn(runtime.services.engine, 'setLoop');

  playback.setLoop(LOOP, true);

  expect(setLoop).not.toHaveBeenCalled();
});
