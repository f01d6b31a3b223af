import { copyFile } from 'node:fs/promises';
import { createMediaFile } from '../../../test/support/audioFiles';
import { startRuntime } from '../../../test/support/startRuntime';
import { createAssetLocation } from '../storage/assetFiles';
import { saveJobRecord } from '../storage/jobRecords';
import { listProjects } from '../storage/projectCatalogue';
import { Recorder } from './Recorder';
import { loadUnfinishedTake, recoverTake } from './takes';

const TAKE_PATH = createMediaFile('Take.wav', 'sine=440:d=1');

/** Opens an empty project whose first take is on disk and not in the project. */
async function startWithUnfinishedTake() {
  const runtime = await startRuntime();
  const { services } = runtime;
  const openProject = await runtime.workspace.createUntitledProject('Untitled');
  const { session } = openProject;
  const projectId = session.getProject().id;
  const { id: assetId, fileUri, path } = createAssetLocation(services);
  const take = { assetId, fileUri, startSec: 0, trackName: 'Take 1' };
  const markUnfinished = () =>
    saveJobRecord(services.database, projectId, 'recording', { status: 'running', data: take });
  await copyFile(TAKE_PATH, path);
  await markUnfinished();
  return { ...runtime, openProject, session, projectId, take, markUnfinished };
}

test("an empty project's first take can be undone", async () => {
  const { services, session } = await startWithUnfinishedTake();
  await recoverTake(services, session);

  await session.undoEdit();

  expect(session.store.getState()).toMatchObject({ project: { tracks: [] }, lastSeq: 1 });
});

test('a take that is already in the project is not recovered again', async () => {
  const { services, session, markUnfinished } = await startWithUnfinishedTake();
  await recoverTake(services, session);
  await markUnfinished();

  expect(await recoverTake(services, session)).toBe(false);
  expect(session.getProject().tracks).toHaveLength(1);
});

test('an untitled project with an unfinished take is kept when it closes', async () => {
  const { services, workspace } = await startWithUnfinishedTake();

  await workspace.closeProject();

  expect(await listProjects(services.database)).toHaveLength(1);
});

test('a new take does not replace the record of a take that could not be stored', async () => {
  const { services, openProject, session, projectId, take } = await startWithUnfinishedTake();
  services.database.executeTransaction = () => Promise.reject(new Error('disk full'));
  const recorder = new Recorder(services, openProject);
  await recorder.openInput({ inputId: '', monitoringEnabled: false });

  await recorder.startTake({
    startSec: 0,
    trackName: 'Take 2',
    countInBars: 0,
    latencyOffsetSec: 0,
  });

  expect(await loadUnfinishedTake(services.database, projectId)).toEqual(take);
  await session.autoSaver.discardChanges();
});
