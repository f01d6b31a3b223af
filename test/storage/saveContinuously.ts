/** Edits and saves one project without pause, until it is killed. Argument: the database path. */
import { createNodeDatabase } from '../../dev/host/createNodeDatabase';
import { setClipNotes } from '../../src/reducers/notes';
import { ProjectSession } from '../../src/services/project/ProjectSession';
import { prepareDatabase } from '../../src/services/storage/migrations';
import { listProjects } from '../../src/services/storage/projectCatalogue';
import { loadProject } from '../../src/services/storage/projectReader';
import { createNote } from '../support/builders';

const MAX_EDIT_COUNT = 10000;

async function saveContinuously() {
  const database = createNodeDatabase(process.argv[2]);
  await prepareDatabase(database);
  const [{ id }] = await listProjects(database);
  const session = new ProjectSession(database, await loadProject(database, id));
  for (let count = 0; count < MAX_EDIT_COUNT; count++) {
    const seq = session.store.getState().appliedSeq + 1;
    session.applyEdit('test', draft => {
      const [track] = draft.tracks;
      track.name = String(seq);
      setClipNotes(
        draft,
        track.clips[0].id,
        Array.from({ length: 200 }, () => createNote({ id: String(seq) })),
      );
    });
    await session.autoSaver.saveNow();
    if (count === 0) console.log('saving');
  }
}

saveContinuously();
