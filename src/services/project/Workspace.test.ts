import fc from 'fast-check';
import { seedProject } from '../../../dev/driver/sampleData';
import { createMediaFile, readSamples } from '../../../test/support/audioFiles';
import { createNote } from '../../../test/support/builders';
import { measureToneDb } from '../../../test/support/measurements';
import { renderWav } from '../../../test/support/renderWav';
import { startRuntime } from '../../../test/support/startRuntime';
import { createId } from '../../model/id';
import { appendTrack } from '../../reducers/appendTrack';
import type { ProjectRecipe } from '../../reducers/history';
import { setClipNotes } from '../../reducers/notes';
import { getDirectories } from '../storage/directories';
import { duplicateProject, listProjects } from '../storage/projectCatalogue';
import { loadProject } from '../storage/projectReader';
import type { ProjectSession } from './ProjectSession';

const TONE_PATH = createMediaFile('Tone.wav', 'sine=440:d=1');

async function startWithProject() {
  const runtime = await startRuntime();
  const { session } = await seedProject(runtime, [TONE_PATH]);
  const listAssetFiles = () =>
    runtime.services.files.listFiles(getDirectories(runtime.services.files).assets);
  return { ...runtime, session, projectId: session.getProject().id, listAssetFiles };
}

function relaunch({ dataDirectory, endProcess }: Awaited<ReturnType<typeof startRuntime>>) {
  endProcess();
  return startRuntime({ dataDirectory });
}

const recipeArbitrary = fc
  .tuple(fc.nat(5), fc.nat(100))
  .map<ProjectRecipe>(([kind, value]) => draft => {
    const track = draft.tracks[value % draft.tracks.length];
    const [clip] = track.clips;
    if (kind === 0) appendTrack(draft, { name: `Track ${value}` });
    if (kind === 1) draft.tracks.reverse();
    if (kind === 2 && draft.tracks.length > 1) draft.tracks.pop();
    if (kind === 3 && clip)
      draft.tracks[0].clips.push({ ...track.clips.shift()!, startSec: value });
    if (kind === 4 && clip)
      track.clips.push({ ...JSON.parse(JSON.stringify(clip)), id: createId() });
    if (kind === 5 && clip) setClipNotes(draft, clip.id, [createNote({ pitchOffsetCents: value })]);
  });

test('any sequence of edits, undos and saves is stored whole and undoes to the import state', async () => {
  const runtime = await startRuntime();
  const stepArbitrary = fc.oneof(
    { weight: 3, arbitrary: recipeArbitrary },
    fc.constantFrom('undo', 'redo', 'save'),
  );
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
    async steps => {
      const { session } = await seedProject(runtime, [TONE_PATH]);
      const imported = session.getProject();
      for (const step of steps) {
        if (typeof step === 'function') session.applyEdit('test', step);
        else if (step === 'save') await session.autoSaver.saveNow();
        else await (step === 'undo' ? session.undoEdit() : session.redoEdit());
      }
      await runtime.workspace.closeProject();

      const { session: reopened } = await runtime.workspace.openProject(imported.id);
      expect(reopened.getProject()).toEqual(session.getProject());
      await Promise.all(steps.map(() => reopened.undoEdit()));
      expect(reopened.getProject().tracks).toEqual(imported.tracks);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 40 });
});

test('a deleted track plays again after a relaunch and an undo', async () => {
  const first = await startWithProject();
  first.session.applyEdit('track.delete', draft => draft.tracks.pop());
  await first.workspace.closeProject();
  await first.services.files.deletePath(getDirectories(first.services.files).pcmCache);

  const { services, workspace } = await relaunch(first);
  const { session } = await workspace.openProject(first.projectId);
  await session.undoEdit();

  const path = await renderWav(services, session.getProject());
  expect(measureToneDb(readSamples(path), 440)).toBeCloseTo(-18.06, 1);
});

test('a shared asset is deleted with the last project that uses it', async () => {
  const { services, workspace, projectId, listAssetFiles } = await startWithProject();
  await duplicateProject(services.database, projectId, 'Copy');

  await workspace.deleteProject(projectId);
  expect(await listAssetFiles()).toHaveLength(1);
  await workspace.deleteProject((await listProjects(services.database))[0].id);
  expect(await listAssetFiles()).toHaveLength(0);
});

test('a duplicate has the edits and no history', async () => {
  const { services, session, projectId } = await startWithProject();
  session.applyEdit('track.pan', draft => (draft.tracks[0].pan = 1));
  await session.autoSaver.saveNow();

  await duplicateProject(services.database, projectId, 'Copy');

  const copy = (await listProjects(services.database)).find(project => project.title === 'Copy')!;
  expect(await loadProject(services.database, copy.id)).toMatchObject({
    project: { tracks: [{ pan: 1 }] },
    lastSeq: 0,
  });
});

test('backgrounding saves at once', async () => {
  const { services, session, projectId } = await startWithProject();
  session.applyEdit('track.pan', draft => (draft.tracks[0].pan = 1));

  services.device.foregroundChanges.emit(false);
  await new Promise(setImmediate);

  expect((await loadProject(services.database, projectId)).project.tracks[0].pan).toBe(1);
});

test('an edit whose write fails survives closing and reopening the project', async () => {
  const { services, workspace, session, projectId } = await startWithProject();
  services.database.executeTransaction = () => Promise.reject(new Error('disk full'));
  session.applyEdit('track.pan', draft => (draft.tracks[0].pan = 1));

  expect(await workspace.closeProject()).toBe(false);

  expect((await workspace.openProject(projectId)).session.getProject().tracks[0].pan).toBe(1);
  await session.autoSaver.discardChanges();
});

test('a recovered project that ends the process again before any edit is not reopened', async () => {
  const recovered = await relaunch(await startWithProject());
  expect(recovered.workspace.getOpenProject()).not.toBeNull();

  expect((await relaunch(recovered)).workspace.getOpenProject()).toBeNull();
});

test('an unreadable open project does not stop the launch, and keeps its row and audio', async () => {
  const first = await startWithProject();
  await first.services.database.executeQuery("UPDATE clips SET data = '{'");

  const { services, workspace } = await relaunch(first);

  expect(workspace.getOpenProject()).toBeNull();
  expect(await listProjects(services.database)).toMatchObject([{ isUnreadable: true }]);
  expect(await first.listAssetFiles()).toHaveLength(1);
});

test('a launch deletes an asset file that no project names', async () => {
  const first = await startWithProject();
  const { files } = first.services;
  await files.appendBytes(`${getDirectories(files).assets}/orphan`, new ArrayBuffer(8));

  await relaunch(first);

  expect((await first.listAssetFiles()).map(file => file.name)).toEqual(
    Object.keys(first.session.getProject().assets),
  );
});

describe('closing an untitled project', () => {
  async function closeUntitledProject(editSession: (session: ProjectSession) => void) {
    const { services, workspace } = await startRuntime({ engineKind: 'fake' });
    editSession((await workspace.createUntitledProject('Untitled')).session);
    await workspace.closeProject();
    return listProjects(services.database);
  }

  test('discards it if it is untouched', async () => {
    expect(await closeUntitledProject(() => {})).toEqual([]);
  });

  test('keeps it after a rename', async () => {
    const projects = await closeUntitledProject(session => session.setMetadata({ title: 'Idea' }));

    expect(projects).toHaveLength(1);
  });

  test('keeps it after an edit', async () => {
    const projects = await closeUntitledProject(session =>
      session.applyEdit('track.add', draft => appendTrack(draft, { name: 'Bass' })),
    );

    expect(projects).toHaveLength(1);
  });
});
