import { createAsset, createNote, createProjectWithClips } from '../../test/support/builders';
import type { Clip, Project } from '../model/project';
import { listClips } from '../model/projectQueries';
import {
  cropClip,
  deleteClip,
  duplicateClip,
  moveClip,
  moveClipToTrack,
  restoreClipLength,
  setClipFade,
  splitClip,
  trimClip,
} from './clips';
import { MIN_CLIP_SEC } from './clipTiming';
import { runRecipe, type ProjectRecipe } from './history';

const CLIP_ID = 'clip';

/** The first track plays seconds 2 to 8 of a 10 s asset from project time 5. The second is empty. */
function createSong(fields: Partial<Clip> = {}): Project {
  const project = createProjectWithClips([createAsset(), createAsset()]);
  Object.assign(
    project.tracks[0].clips[0],
    { id: CLIP_ID, startSec: 5, inSec: 2, outSec: 8 },
    fields,
  );
  project.tracks[1].clips = [];
  return project;
}

function editClips(recipe: ProjectRecipe, fields?: Partial<Clip>): Clip[] {
  return listClips(runRecipe(createSong(fields), recipe)[0]);
}

test('moveClip stops at time 0', () => {
  expect(editClips(draft => moveClip(draft, CLIP_ID, -3))).toMatchObject([
    { startSec: 0, inSec: 2 },
  ]);
});

test('moveClipToTrack leaves the first track empty', () => {
  const [{ tracks }] = runRecipe(createSong(), draft =>
    moveClipToTrack(draft, CLIP_ID, draft.tracks[1].id),
  );

  expect(tracks).toMatchObject([{ clips: [] }, { clips: [{ id: CLIP_ID, startSec: 5 }] }]);
});

test('a move to the same time and track makes no patch', () => {
  const [, patches] = runRecipe(createSong(), draft => {
    moveClip(draft, CLIP_ID, 5);
    moveClipToTrack(draft, CLIP_ID, draft.tracks[0].id);
  });

  expect(patches).toEqual([]);
});

test.each([
  ['start', 6, { startSec: 6, inSec: 3, outSec: 8 }],
  ['start', 0, { startSec: 3, inSec: 0, outSec: 8 }],
  ['end', 9, { startSec: 5, inSec: 2, outSec: 6 }],
  ['end', 99, { startSec: 5, inSec: 2, outSec: 10 }],
] as const)('trimClip of the %s towards %d s stays within the asset', (edge, timeSec, expected) => {
  expect(editClips(draft => trimClip(draft, CLIP_ID, edge, timeSec))).toMatchObject([expected]);
});

test('trimClip does not extend the start before time 0', () => {
  const clips = editClips(draft => trimClip(draft, CLIP_ID, 'start', -5), { startSec: 1 });

  expect(clips).toMatchObject([{ startSec: 0, inSec: 1 }]);
});

test.each([
  ['start', 99],
  ['end', 0],
] as const)('trimClip of the %s past the other edge leaves the minimum length', (edge, timeSec) => {
  const [clip] = editClips(draft => trimClip(draft, CLIP_ID, edge, timeSec));

  expect(clip.outSec - clip.inSec).toBeCloseTo(MIN_CLIP_SEC);
});

test('trimClip shortens both fades in proportion when they no longer fit', () => {
  const clips = editClips(draft => trimClip(draft, CLIP_ID, 'end', 7), {
    fadeInSec: 1,
    fadeOutSec: 3,
  });

  expect(clips).toMatchObject([{ fadeInSec: 0.5, fadeOutSec: 1.5 }]);
});

test('cropClip keeps the part inside the range and does not extend the clip', () => {
  const clips = editClips(draft => cropClip(draft, CLIP_ID, 7, 20));

  expect(clips).toMatchObject([{ startSec: 7, inSec: 4, outSec: 8 }]);
});

test('cropClip to a range outside the clip changes nothing', () => {
  expect(runRecipe(createSong(), draft => cropClip(draft, CLIP_ID, 0, 4))[1]).toEqual([]);
});

test('restoreClipLength keeps the audio at its position', () => {
  const clips = editClips(draft => restoreClipLength(draft, CLIP_ID));

  expect(clips).toMatchObject([{ startSec: 3, inSec: 0, outSec: 10 }]);
});

test('splitClip makes two contiguous clips with the fades at the outer edges', () => {
  const clips = editClips(draft => splitClip(draft, CLIP_ID, 7, 'second'), {
    fadeInSec: 1,
    fadeOutSec: 2,
  });

  expect(clips).toMatchObject([
    { id: CLIP_ID, startSec: 5, inSec: 2, outSec: 4, fadeInSec: 1, fadeOutSec: 0 },
    { id: 'second', startSec: 7, inSec: 4, outSec: 8, fadeInSec: 0, fadeOutSec: 2 },
  ]);
});

test.each([4, 5, 11, 12])(
  'splitClip at %d s, which is not inside the clip, changes nothing',
  timeSec => {
    expect(editClips(draft => splitClip(draft, CLIP_ID, timeSec, 'second'))).toHaveLength(1);
  },
);

test('duplicateClip places the copy after the clips that are in its way', () => {
  const clips = editClips(draft => {
    splitClip(draft, CLIP_ID, 7, 'second');
    duplicateClip(draft, CLIP_ID, 'copy');
  });

  expect(clips[2]).toMatchObject({ id: 'copy', startSec: 11, inSec: 2, outSec: 4 });
});

test('deleteClip removes only that clip', () => {
  const clips = editClips(draft => {
    duplicateClip(draft, CLIP_ID, 'copy');
    deleteClip(draft, CLIP_ID);
  });

  expect(clips).toMatchObject([{ id: 'copy' }]);
});

test('setClipFade shortens the opposite fade where they would overlap', () => {
  const clips = editClips(draft => setClipFade(draft, CLIP_ID, 'fadeInSec', 4), { fadeOutSec: 5 });

  expect(clips).toMatchObject([{ fadeInSec: 4, fadeOutSec: 2 }]);
});

test.each<[string, ProjectRecipe]>([
  ['moveClip', draft => moveClip(draft, CLIP_ID, 1)],
  ['moveClipToTrack', draft => moveClipToTrack(draft, CLIP_ID, draft.tracks[1].id)],
  ['trimClip', draft => trimClip(draft, CLIP_ID, 'start', 9)],
  ['cropClip', draft => cropClip(draft, CLIP_ID, 9, 10)],
  ['splitClip', draft => splitClip(draft, CLIP_ID, 7, 'second')],
  ['duplicateClip', draft => duplicateClip(draft, CLIP_ID, 'copy')],
])('%s keeps the note edits', (_name, recipe) => {
  const notes = [createNote({ startSec: 3, pitchOffsetCents: 100 })];
  const noteMap = { polyphonic: false, silencesGaps: false, notes };

  const noteMaps = editClips(recipe, { noteMap }).map(clip => clip.noteMap);

  expect(new Set(noteMaps)).toEqual(new Set([noteMap]));
});
