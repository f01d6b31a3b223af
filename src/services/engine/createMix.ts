import type { AudioInput, Mix, MixClip } from '@pitchloom/audio-engine';
import type { AudioAsset } from '../../model/asset';
import { isNoteEdited, type NoteMap } from '../../model/note';
import type { Clip, Project } from '../../model/project';
import { getAsset, isTrackAudible } from '../../model/projectQueries';
import { createChordEdits } from './chordEdits';
import { createVoiceEdits } from './voiceEdits';

type PackedEdits = Pick<MixClip, 'voiceEdits' | 'chordEdits'>;
type FilterOptions = Pick<Clip, 'interferenceFilterEnabled' | 'humFilterEnabled'>;

/** Note maps are immutable, so an edit packs only the clip that it changed. */
const packedEditsByNoteMap = new WeakMap<NoteMap, PackedEdits>();

function packNoteEdits({ notes, polyphonic, silencesGaps }: NoteMap): PackedEdits {
  if (!notes) return {};
  if (polyphonic) return { chordEdits: createChordEdits(notes, silencesGaps) };
  if (!silencesGaps && !notes.some(isNoteEdited)) return {};
  return { voiceEdits: createVoiceEdits(notes, silencesGaps) };
}

function getPackedEdits(noteMap: NoteMap): PackedEdits {
  const edits = packedEditsByNoteMap.get(noteMap) ?? packNoteEdits(noteMap);
  packedEditsByNoteMap.set(noteMap, edits);
  return edits;
}

export function createAssetInput(
  asset: Pick<AudioAsset, 'fileUri'>,
  sampleRate: number,
  { interferenceFilterEnabled, humFilterEnabled }: FilterOptions,
  documentDirectory: string,
): AudioInput {
  const path = `${documentDirectory}/${asset.fileUri}`;
  return { path, sampleRate, interferenceFilterEnabled, humFilterEnabled };
}

export function createClipInput(
  project: Project,
  clip: Clip,
  documentDirectory: string,
): AudioInput {
  const asset = getAsset(project, clip.assetId);
  return createAssetInput(asset, project.sampleRate, clip, documentDirectory);
}

export function createMixClip(project: Project, clip: Clip, documentDirectory: string): MixClip {
  const { id, startSec, inSec, outSec, gainDb, fadeInSec, fadeOutSec, effects } = clip;
  return {
    id,
    input: createClipInput(project, clip, documentDirectory),
    startSec,
    inSec,
    outSec,
    gainDb,
    fadeInSec,
    fadeOutSec,
    effects,
    ...getPackedEdits(clip.noteMap),
  };
}

/** Returns what the engine needs to play or export `project`. */
export function createMix(project: Project, documentDirectory: string): Mix {
  return {
    sampleRate: project.sampleRate,
    tracks: project.tracks.map(track => ({
      id: track.id,
      volumeDb: track.volumeDb,
      pan: track.pan,
      isAudible: isTrackAudible(project, track),
      clips: track.clips
        .filter(clip => !clip.mute)
        .map(clip => createMixClip(project, clip, documentDirectory)),
    })),
    ...project.globalFx,
  };
}
