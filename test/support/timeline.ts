import type { Clip } from '../../src/model/project';
import { createScene } from '../../src/screens/Editor/timeline/scene';
import type { Viewport } from '../../src/screens/Editor/timeline/viewport';
import { createAsset, createProjectWithClips } from './builders';

/** Time 0 is at x = 16, and the clips of the first track span y = 44 to 112. */
export function createViewport(fields: Partial<Viewport> = {}): Viewport {
  return {
    width: 400,
    height: 480,
    scrollX: 0,
    scrollY: 0,
    pointsPerSec: 20,
    trackHeight: 120,
    ...fields,
  };
}

/** Returns a scene at 120 BPM with one track, and one asset of `assetSec`, per entry of `clips`. */
export function createSceneWithClips(clips: Partial<Clip>[], assetSec = 10) {
  const project = createProjectWithClips(clips.map(() => createAsset({ durationSec: assetSec })));
  clips.forEach((fields, index) => Object.assign(project.tracks[index].clips[0], fields));
  return createScene(project);
}
