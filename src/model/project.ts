import type { TimeRange } from '@pitchloom/audio-engine';
import type { AudioAsset } from './asset';
import { DEFAULT_GLOBAL_FX, type ClipEffect, type GlobalFx } from './effects';
import { createId } from './id';
import { DEFAULT_MUSICAL_CONTEXT, type ChordSegment, type MusicalContext } from './musicalContext';
import type { NoteMap } from './note';

export interface Clip {
  id: string;
  assetId: string;
  /** Position in the project. */
  startSec: number;
  /** `inSec` and `outSec` select a range of the asset after its note edits. */
  inSec: number;
  outSec: number;
  gainDb: number;
  fadeInSec: number;
  fadeOutSec: number;
  mute: boolean;
  interferenceFilterEnabled: boolean;
  humFilterEnabled: boolean;
  effects: ClipEffect[];
  noteMap: NoteMap;
  /** Chord names that the user corrected, in asset seconds. They replace the detected names. */
  chordCorrections: ChordSegment[];
}

export type ClipTiming = Pick<Clip, 'startSec' | 'inSec' | 'outSec'>;

export type TrackKind = 'audio' | 'vocals' | 'backing' | 'recording' | 'harmony';

export interface Track {
  id: string;
  name: string;
  kind: TrackKind;
  /** Index into the theme's track colours, modulo their count. */
  colorIndex: number;
  volumeDb: number;
  /** -1 is left and 1 is right. */
  pan: number;
  mute: boolean;
  solo: boolean;
  clips: Clip[];
}

export type EditorMode = 'splice' | 'mix';

export interface LoopState {
  /** The loop region. It is kept while looping is off. */
  loopRange: TimeRange | null;
  isLoopEnabled: boolean;
}

/** The fields that change without a history entry. No patch refers to them. */
export interface ProjectMetadata extends LoopState {
  title: string;
  /** The title that the app gave a project that was created empty. */
  defaultTitle: string | null;
  /** Milliseconds since the Unix epoch. */
  updatedAt: number;
  /** 44,100 when the first asset has that rate, otherwise 48,000. */
  sampleRate: number;
  mode: EditorMode;
  /** True until an export succeeds, and again after the next edit. */
  isDraft: boolean;
  detectedContext: Partial<MusicalContext>;
  /** Every asset that the clips or the history refer to, by id. */
  assets: Record<string, AudioAsset>;
}

export interface Project extends ProjectMetadata {
  id: string;
  createdAt: number;
  /** In display order. */
  tracks: Track[];
  globalFx: GlobalFx;
  contextOverrides: Partial<MusicalContext>;
}

export function createProject(title: string): Project {
  const now = Date.now();
  return {
    id: createId(),
    title,
    defaultTitle: null,
    createdAt: now,
    updatedAt: now,
    sampleRate: 48000,
    mode: 'splice',
    isDraft: true,
    loopRange: null,
    isLoopEnabled: false,
    detectedContext: {},
    assets: {},
    tracks: [],
    globalFx: DEFAULT_GLOBAL_FX,
    contextOverrides: {},
  };
}

export function createTrack(fields: Pick<Track, 'name' | 'colorIndex'> & Partial<Track>): Track {
  return {
    id: createId(),
    kind: 'audio',
    volumeDb: 0,
    pan: 0,
    mute: false,
    solo: false,
    clips: [],
    ...fields,
  };
}

/** Stems come from audio that has already passed through the interference filter. */
export function getDefaultFilters({ source }: Pick<AudioAsset, 'source'>) {
  return { interferenceFilterEnabled: source !== 'separation', humFilterEnabled: false };
}

/** Returns a clip that plays the whole of `asset`. */
export function createClip(asset: AudioAsset, fields: Partial<Clip> = {}): Clip {
  return {
    id: createId(),
    assetId: asset.id,
    startSec: 0,
    inSec: 0,
    outSec: asset.durationSec,
    gainDb: 0,
    fadeInSec: 0,
    fadeOutSec: 0,
    mute: false,
    ...getDefaultFilters(asset),
    effects: [],
    noteMap: { polyphonic: false, notes: null, silencesGaps: false },
    chordCorrections: [],
    ...fields,
  };
}

export function getMusicalContext(project: Project): MusicalContext {
  return { ...DEFAULT_MUSICAL_CONTEXT, ...project.detectedContext, ...project.contextOverrides };
}

export function chooseProjectSampleRate(firstAssetSampleRate: number): number {
  return firstAssetSampleRate === 44100 ? 44100 : 48000;
}
