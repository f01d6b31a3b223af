import fc from 'fast-check';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { createNodeDatabase } from '../../dev/host/createNodeDatabase';
import { prepareDatabase } from '../../src/services/storage/migrations';
import { loadProject } from '../../src/services/storage/projectReader';
import { saveProject } from '../../src/services/storage/projectWriter';
import { createProjectWithClips } from '../support/builders';
import { createTemporaryDirectory } from '../support/temporaryDirectory';

async function killWriterAfter(databasePath: string, delayMs: number) {
  const scriptPath = path.join(__dirname, 'saveContinuously.ts');
  const writer = spawn(process.execPath, ['--import', 'tsx', scriptPath, databasePath]);
  await once(writer.stdout, 'data');
  await sleep(delayMs);
  writer.kill('SIGKILL');
  await once(writer, 'exit');
}

test('killing the process at random points leaves a readable project that matches its history', async () => {
  const databasePath = path.join(createTemporaryDirectory(), 'pitchloom.sqlite');
  const project = createProjectWithClips();
  const setUpDatabase = createNodeDatabase(databasePath);
  await prepareDatabase(setUpDatabase);
  await saveProject(
    setUpDatabase,
    { project, appliedSeq: 0, lastSeq: 0, unsavedEntries: [] },
    undefined,
  );
  setUpDatabase.close();

  for (const delayMs of fc.sample(fc.nat(120), { seed: 1, numRuns: 10 })) {
    await killWriterAfter(databasePath, delayMs);

    const database = createNodeDatabase(databasePath);
    const { project: stored, appliedSeq, lastSeq } = await loadProject(database, project.id);
    database.close();
    const [track] = stored.tracks;
    const storedSeqs = [Number(track.name), Number(track.clips[0].noteMap.notes![199].id), lastSeq];
    expect(storedSeqs).toEqual([appliedSeq, appliedSeq, appliedSeq]);
  }
});
