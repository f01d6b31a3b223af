import { DEMO_VOCAL_PATH, seedProject } from '../../../dev/driver/sampleData';
import { createMediaFile, readSamples } from '../../../test/support/audioFiles';
import { measureRmsDb, subtractSamples } from '../../../test/support/measurements';
import { renderWav } from '../../../test/support/renderWav';
import { startRuntime } from '../../../test/support/startRuntime';
import type { Note } from '../../model/note';
import type { Project } from '../../model/project';
import { trimClip } from '../../reducers/clips';
import { addEffect } from '../../reducers/effects';
import { setClipNotes } from '../../reducers/notes';
import { separateClip } from './separateClip';

const VOCAL_PATH = createMediaFile('Vocal.wav', `amovie=${DEMO_VOCAL_PATH},atrim=0:4`);
const TRACK_NAMES = { vocals: 'Vocals', backing: 'Backing' };

type ClipRecipe = (draft: Project, clipId: string, notes: Note[]) => void;

const raiseNotes: ClipRecipe = (draft, clipId, notes) =>
  setClipNotes(
    draft,
    clipId,
    notes.map(note => ({ ...note, pitchOffsetCents: 200 })),
  );

const trimAndRaiseNotes: ClipRecipe = (draft, clipId, notes) => {
  trimClip(draft, clipId, 'start', 1);
  raiseNotes(draft, clipId, notes);
};

test.each<[string, ClipRecipe]>([
  ['an echo', (draft, clipId) => addEffect(draft, clipId, 'echo')],
  ['note edits', raiseNotes],
  ['a trim and note edits', trimAndRaiseNotes],
])('the stems of a clip with %s together sound like that clip', async (_name, recipe) => {
  const runtime = await startRuntime();
  const { session, analyses } = await seedProject(runtime, [VOCAL_PATH]);
  const [clip] = session.getProject().tracks[0].clips;
  const analysis = await analyses.requestAnalysis(clip, false);
  session.applyEdit('test', draft => recipe(draft, clip.id, analysis!.notes));
  const renderSamples = async () =>
    readSamples(await renderWav(runtime.services, session.getProject()));
  const source = await renderSamples();

  const job = { clipId: clip.id, karaokeEnabled: false };
  await separateClip(runtime.services, session, job, { trackNames: TRACK_NAMES });

  const errorDb = measureRmsDb(subtractSamples(source, await renderSamples()));
  expect(errorDb - measureRmsDb(source)).toBeLessThan(-35);
});
