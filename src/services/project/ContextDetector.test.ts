import {
  DEMO_PIANO_PATH,
  DEMO_VOCAL_PATH,
  seedDemoProject,
  seedProject,
} from '../../../dev/driver/sampleData';
import { parseKey } from '../../../test/support/music';
import { startRuntime } from '../../../test/support/startRuntime';
import { getAccompanimentTrack } from './ContextDetector';

const A_MINOR = parseKey('A minor');

test("detects the demo song's key, reference, tempo and downbeat without a history entry", async () => {
  const { session, contextDetector } = await seedDemoProject(await startRuntime());

  await contextDetector.updateContext();

  expect(session.getProject().detectedContext).toEqual({
    key: A_MINOR,
    referenceHz: 440,
    bpm: expect.closeTo(92, 0),
    gridOffsetSec: expect.closeTo(0.25, 1),
  });
  expect(session.store.getState().lastSeq).toBe(0);
});

test('takes the key from a vocal when there is no accompaniment', async () => {
  const { session, contextDetector } = await seedProject(await startRuntime(), [DEMO_VOCAL_PATH]);

  await contextDetector.updateContext();

  expect(session.getProject().detectedContext.key).toEqual(A_MINOR);
});

test('recognises an imported piano as the accompaniment', async () => {
  const paths = [DEMO_VOCAL_PATH, DEMO_PIANO_PATH];
  const { session, analyses, contextDetector } = await seedProject(await startRuntime(), paths);

  await contextDetector.updateContext();

  const project = session.getProject();
  expect(getAccompanimentTrack(project, analyses)).toBe(project.tracks[1]);
});

test('moves the downbeat with the accompaniment', async () => {
  const { session, contextDetector } = await seedDemoProject(await startRuntime());
  await contextDetector.updateContext();

  session.applyEdit('clip.move', draft => (draft.tracks[1].clips[0].startSec = 1));
  await contextDetector.updateContext();

  expect(session.getProject().detectedContext.gridOffsetSec).toBeCloseTo(1.25, 1);
});

test('keeps the key when the tempo detection fails', async () => {
  const runtime = await startRuntime();
  const { session, contextDetector } = await seedDemoProject(runtime);
  jest.spyOn(runtime.services.engine, 'detectTempo').mockRejectedValue(new Error('[io]'));

  await contextDetector.updateContext();

  expect(session.getProject().detectedContext).toEqual({ key: A_MINOR, referenceHz: 440 });
});

test('stores nothing after the project is closed', async () => {
  const runtime = await startRuntime();
  const { session, contextDetector } = await seedDemoProject(runtime);

  await Promise.all([contextDetector.updateContext(), runtime.workspace.closeProject()]);

  expect(session.getProject().detectedContext).toEqual({});
});
