import Sqlite from 'better-sqlite3';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createNodeDatabase } from '../../dev/host/createNodeDatabase';
import type { Project } from '../../src/model/project';
import { ProjectSession } from '../../src/services/project/ProjectSession';
import { prepareDatabase } from '../../src/services/storage/migrations';
import { loadProject } from '../../src/services/storage/projectReader';
import { createNote, createProjectWithClips } from '../support/builders';
import { createTemporaryDirectory } from '../support/temporaryDirectory';

/** Every dump holds the same project: five applied edits and one that was undone. */
const DUMP_NAMES = readdirSync(__dirname).filter(name => name.endsWith('.sql'));

async function openDump(dumpName: string): Promise<ProjectSession> {
  const databasePath = path.join(createTemporaryDirectory(), 'pitchloom.sqlite');
  new Sqlite(databasePath).exec(readFileSync(path.join(__dirname, dumpName), 'utf8')).close();
  const database = createNodeDatabase(databasePath);
  await prepareDatabase(database);
  return new ProjectSession(database, await loadProject(database, 'song'));
}

function listFieldNames(project: Project) {
  const [track] = project.tracks;
  const [clip] = track.clips;
  const note = clip.noteMap.notes?.[0] ?? createNote();
  const records = [
    project,
    project.globalFx,
    project.assets[clip.assetId],
    track,
    clip,
    clip.noteMap,
    note,
  ];
  return records.map(record => Object.keys(record).sort());
}

describe.each(DUMP_NAMES)('%s', dumpName => {
  test('opens with its edits', async () => {
    const editedClip = {
      effects: [{ type: 'reverb' }],
      noteMap: { notes: [{ pitchOffsetCents: 100 }] },
    };

    expect((await openDump(dumpName)).getProject()).toMatchObject({
      title: "Canción 'uno'",
      contextOverrides: { key: { tonic: 9, scale: 'minor' } },
      tracks: [
        {
          clips: [
            { ...editedClip, outSec: 4 },
            { ...editedClip, inSec: 4 },
          ],
        },
        { name: 'Harmony' },
      ],
    });
  });

  test('has every field of the current model', async () => {
    const project = (await openDump(dumpName)).getProject();

    expect(listFieldNames(project)).toEqual(listFieldNames(createProjectWithClips()));
  });

  test('undoes to the import state and redoes its whole history', async () => {
    const session = await openDump(dumpName);
    const { tracks } = session.getProject();

    for (let step = 0; step < 5; step++) await session.undoEdit();
    expect(session.getProject().tracks).toMatchObject([
      { clips: [{ outSec: 10, effects: [], noteMap: { notes: null } }] },
    ]);
    for (let step = 0; step < 6; step++) await session.redoEdit();
    expect(session.getProject()).toMatchObject({ tracks, globalFx: { tempoPct: 150 } });
    await session.autoSaver.saveNow();
  });
});
