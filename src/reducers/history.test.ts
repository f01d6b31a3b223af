import fc from 'fast-check';
import { createNote, createProjectWithClips } from '../../test/support/builders';
import { createTrack } from '../model/project';
import { reduceHistory, type HistoryState, type ProjectRecipe } from './history';
import { setClipNotes } from './notes';

function createState(): HistoryState {
  return { project: createProjectWithClips(), appliedSeq: 0, lastSeq: 0, unsavedEntries: [] };
}

function applyEdit(state: HistoryState, recipe: ProjectRecipe) {
  return reduceHistory(state, { type: 'edit', label: 'test', recipe, timestamp: 1 });
}

/** Passes the entry through JSON, as storage does. */
function applyStep(state: HistoryState, type: 'undo' | 'redo') {
  const entry = state.unsavedEntries[type === 'undo' ? state.appliedSeq - 1 : state.appliedSeq];
  return reduceHistory(state, { type, entry: JSON.parse(JSON.stringify(entry)), timestamp: 2 });
}

const recipeArbitrary = fc.oneof(
  fc.string().map<ProjectRecipe>(name => draft => {
    draft.tracks.splice(1, 0, createTrack({ name, colorIndex: 1 }));
  }),
  fc.nat(3).map<ProjectRecipe>(index => draft => {
    draft.tracks.splice(index + 1, 1);
  }),
  fc.integer({ min: -60, max: 6 }).map<ProjectRecipe>(volumeDb => draft => {
    draft.tracks[draft.tracks.length - 1].volumeDb = volumeDb;
  }),
  fc.array(fc.nat(100), { maxLength: 3 }).map<ProjectRecipe>(offsets => draft => {
    const notes = offsets.map(pitchOffsetCents => createNote({ pitchOffsetCents }));
    setClipNotes(draft, draft.tracks[0].clips[0].id, notes);
  }),
);

test('undoing any sequence of edits restores the baseline, and redoing it restores the result', () => {
  const property = fc.property(fc.array(recipeArbitrary, { maxLength: 20 }), recipes => {
    const baseline = createState();
    const edited = recipes.reduce(applyEdit, baseline);

    let state = edited;
    while (state.appliedSeq > 0) state = applyStep(state, 'undo');
    expect(state.project.tracks).toEqual(baseline.project.tracks);
    while (state.appliedSeq < state.lastSeq) state = applyStep(state, 'redo');
    expect(state.project.tracks).toEqual(edited.project.tracks);
  });
  fc.assert(property, { seed: 1 });
});

test('an edit after an undo clears the redo tail', () => {
  const first = applyEdit(createState(), draft => (draft.tracks[0].pan = 1));
  const second = applyEdit(first, draft => (draft.tracks[0].pan = -1));
  const undone = applyStep(applyStep(second, 'undo'), 'undo');

  const state = applyEdit(undone, draft => (draft.tracks[0].mute = true));

  expect(state).toMatchObject({ appliedSeq: 1, lastSeq: 1, unsavedEntries: [{ seq: 1 }] });
});

test('a recipe that changes nothing makes no entry', () => {
  const state = createState();

  expect(applyEdit(state, draft => (draft.tracks[0].pan = 0))).toBe(state);
});

test('metadata set after an edit survives its undo', () => {
  const edited = applyEdit(createState(), draft => (draft.tracks[0].pan = 1));
  const inMixMode = reduceHistory(edited, { type: 'setMetadata', metadata: { mode: 'mix' } });

  expect(applyStep(inMixMode, 'undo').project.mode).toBe('mix');
});

test('the patch of a note edit holds only the changed note', () => {
  const notes = [createNote(), createNote(), createNote()];
  const initial = createState();
  const clipId = initial.project.tracks[0].clips[0].id;
  const withNotes = applyEdit(initial, draft => setClipNotes(draft, clipId, notes));
  const changedNote = { ...notes[1], volumeDb: -3 };

  const state = applyEdit(withNotes, draft =>
    setClipNotes(draft, clipId, [notes[0], changedNote, notes[2]]),
  );

  expect(state.unsavedEntries[1].patch.map(patch => patch.value)).toEqual([changedNote]);
});
