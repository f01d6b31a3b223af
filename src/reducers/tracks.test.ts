import { createAsset, createProjectWithClips } from '../../test/support/builders';
import { runRecipe, type ProjectRecipe } from './history';
import { chooseTrackName, deleteTrack, moveTrack } from './tracks';

function editThreeTracks(recipe: ProjectRecipe) {
  return runRecipe(
    createProjectWithClips([createAsset(), createAsset(), createAsset()]),
    recipe,
  )[0];
}

test.each([
  [0, ['Track 2', 'Track 1', 'Track 3']],
  [2, ['Track 1', 'Track 3', 'Track 2']],
  [-4, ['Track 2', 'Track 1', 'Track 3']],
  [9, ['Track 1', 'Track 3', 'Track 2']],
])('moveTrack of the middle track towards index %d', (targetIndex, expectedNames) => {
  const { tracks } = editThreeTracks(draft => moveTrack(draft, draft.tracks[1].id, targetIndex));

  expect(tracks.map(track => track.name)).toEqual(expectedNames);
});

test('deleteTrack keeps the order and colours of the other tracks', () => {
  const { tracks } = editThreeTracks(draft => deleteTrack(draft, draft.tracks[1].id));

  expect(tracks.map(track => track.colorIndex)).toEqual([0, 2]);
});

test('chooseTrackName skips a name that is in use', () => {
  const project = editThreeTracks(draft => deleteTrack(draft, draft.tracks[0].id));

  expect(chooseTrackName(project, number => `Track ${number}`)).toBe('Track 4');
});
