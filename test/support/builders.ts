import type { AudioAsset } from '../../src/model/asset';
import { createId } from '../../src/model/id';
import { NEUTRAL_NOTE_EDITS, type Note } from '../../src/model/note';
import { createClip, createProject, createTrack, type Project } from '../../src/model/project';

export function createNote(fields: Partial<Note> = {}): Note {
  return {
    id: createId(),
    startSec: 1,
    lengthSec: 0.5,
    leadInSec: 0,
    tailSec: 0,
    detectedMidi: 60,
    octaveCorrection: 0,
    isUnpitched: false,
    ...NEUTRAL_NOTE_EDITS,
    ...fields,
  };
}

export function createAsset(fields: Partial<AudioAsset> = {}): AudioAsset {
  const id = createId();
  return {
    id,
    fileUri: `assets/${id}`,
    source: 'file',
    durationSec: 10,
    channels: 1,
    sampleRate: 44100,
    originalName: 'Take.wav',
    overviewPeaks: [0.2, 0.8, 0.5, 0.1],
    ...fields,
  };
}

/** Returns a project with one track and one clip per asset. */
export function createProjectWithClips(assets: AudioAsset[] = [createAsset()]): Project {
  return {
    ...createProject('Song'),
    sampleRate: 44100,
    assets: Object.fromEntries(assets.map(asset => [asset.id, asset])),
    tracks: assets.map((asset, index) =>
      createTrack({ name: `Track ${index + 1}`, colorIndex: index, clips: [createClip(asset)] }),
    ),
  };
}
