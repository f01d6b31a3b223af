import { createNote, createProjectWithClips } from '../../test/support/builders';
import { parseKey } from '../../test/support/music';
import type { Note } from '../model/note';
import type { Project } from '../model/project';
import { runRecipe } from './history';
import { mergeDetectedContext, setContextOverrides, type ContextValues } from './musicalContext';

const FROM_VOCAL = { key: parseKey('A minor'), referenceHz: 440, bpm: 90, gridOffsetSec: 0 };
const FROM_PIANO = { key: parseKey('C major'), referenceHz: 442, bpm: 92, gridOffsetSec: 0.25 };

function createEditedProject(detectedContext: ContextValues, edits: Partial<Note> = {}): Project {
  const project = { ...createProjectWithClips(), detectedContext };
  project.tracks[0].clips[0].noteMap.notes = [createNote(edits)];
  return project;
}

describe('mergeDetectedContext', () => {
  test('replaces everything before the first edit', () => {
    expect(mergeDetectedContext(createEditedProject(FROM_VOCAL), FROM_PIANO)).toEqual(FROM_PIANO);
  });

  test('keeps the key and the reference once a note is tuned', () => {
    const project = createEditedProject(FROM_VOCAL, { pitchOffsetCents: 20 });

    const merged = mergeDetectedContext(project, FROM_PIANO);

    expect(merged).toEqual({ ...FROM_PIANO, key: FROM_VOCAL.key, referenceHz: 440 });
  });

  test('keeps the grid once a note is moved', () => {
    const project = createEditedProject(FROM_VOCAL, { timeOffsetSec: 0.1 });

    const merged = mergeDetectedContext(project, FROM_PIANO);

    expect(merged).toEqual({ ...FROM_PIANO, bpm: 90, gridOffsetSec: 0 });
  });

  test('sets the first key although a note was tuned while it was being detected', () => {
    const project = createEditedProject({}, { pitchOffsetCents: 20 });

    expect(mergeDetectedContext(project, FROM_PIANO).key).toEqual(FROM_PIANO.key);
  });
});

describe('setContextOverrides', () => {
  test('removes the override when the detected value is chosen again', () => {
    const project = { ...createEditedProject(FROM_VOCAL), contextOverrides: FROM_PIANO };

    const [result] = runRecipe(project, draft =>
      setContextOverrides(draft, { key: parseKey('A minor') }),
    );

    expect(Object.keys(result.contextOverrides)).toEqual(['referenceHz', 'bpm', 'gridOffsetSec']);
  });

  test('makes no patch when nothing changes', () => {
    const [, patch] = runRecipe(createEditedProject(FROM_VOCAL), draft =>
      setContextOverrides(draft, { bpm: 90 }),
    );

    expect(patch).toEqual([]);
  });
});
