import { DEMO_VOCAL_PATH, seedProject } from '../../dev/driver/sampleData';
import { getNoteIds } from '../../src/music/noteRanges';
import { setClipFade, splitClip } from '../../src/reducers/clips';
import { addEffect } from '../../src/reducers/effects';
import { applyNoteEdits, setClipNotes } from '../../src/reducers/notes';
import { moveNotes } from '../../src/reducers/noteTiming';
import { readSamples } from '../support/audioFiles';
import { measureRmsDb, subtractSamples } from '../support/measurements';
import { renderWav } from '../support/renderWav';
import { startRuntime } from '../support/startRuntime';

test('splitting a tuned clip inside a note, a fade and a reverb leaves the WAV unchanged', async () => {
  const runtime = await startRuntime();
  const { session, analyses } = await seedProject(runtime, [DEMO_VOCAL_PATH]);
  const [clip] = session.getProject().tracks[0].clips;
  const notes = (await analyses.requestAnalysis(clip, false))?.notes ?? [];
  const editedNote = notes[3];
  async function renderSamples() {
    return readSamples(await renderWav(runtime.services, session.getProject()));
  }
  session.applyEdit('clip.sound', draft => {
    addEffect(draft, clip.id, 'reverb');
    setClipFade(draft, clip.id, 'fadeInSec', editedNote.startSec + 2);
  });
  const untunedSamples = await renderSamples();
  const tunedNotes = applyNoteEdits(notes, getNoteIds(notes), { pitchOffsetCents: 130 });
  session.applyEdit('notes.edit', draft =>
    setClipNotes(draft, clip.id, moveNotes(tunedNotes, getNoteIds([editedNote]), 0.04, clip)),
  );
  const tunedSamples = await renderSamples();

  const cutSec = editedNote.startSec + editedNote.lengthSec / 2;
  session.applyEdit('clip.split', draft => splitClip(draft, clip.id, cutSec, 'second'));
  const splitSamples = await renderSamples();

  expect(session.getProject().tracks[0].clips).toHaveLength(2);
  expect(measureRmsDb(subtractSamples(tunedSamples, untunedSamples))).toBeGreaterThan(-40);
  expect(splitSamples).toHaveLength(tunedSamples.length);
  expect(splitSamples.findIndex((sample, index) => sample !== tunedSamples[index])).toBe(-1);
});
