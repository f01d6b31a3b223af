import type { SeparationProgress } from '@pitchloom/audio-engine';
import type { AudioAsset } from '../../model/asset';
import { createId } from '../../model/id';
import { createClip, type Clip } from '../../model/project';
import { getAsset, getClip } from '../../model/projectQueries';
import { appendTrack, canAddTracks } from '../../reducers/appendTrack';
import { updateClip } from '../../reducers/clips';
import { AppError } from '../AppError';
import { runEngineJob } from '../engine/engineJob';
import { decodeAsset } from '../import/decodeAsset';
import type { Services } from '../interfaces/Services';
import type { ProjectSession } from '../project/ProjectSession';
import { createAssetLocation, deleteAssetFiles } from '../storage/assetFiles';
import { computeDecodedByteCount, requireFreeSpace } from '../storage/freeSpace';
import { runRecordedJob, type JobData } from '../storage/jobRecords';
import { hasNoteEdits, withSeparationSource } from './separationSource';

export const STEM_KINDS = ['vocals', 'backing'] as const;

export type Stems<Value> = Record<(typeof STEM_KINDS)[number], Value>;

export interface SeparationOptions {
  trackNames: Stems<string>;
  signal?: AbortSignal;
  onProgress?: (progress: SeparationProgress) => void;
}

type SeparationServices = Pick<Services, 'database' | 'engine' | 'files'>;

/** Each of the two stems is stored as a file and again in the PCM cache. */
const REQUIRED_SIZE_RATIO = 4;

async function createStemAssets(
  services: SeparationServices,
  session: ProjectSession,
  { clipId, karaokeEnabled }: JobData['separation'],
  { trackNames, signal, onProgress }: SeparationOptions,
): Promise<Stems<AudioAsset>> {
  const { engine, files } = services;
  const project = session.getProject();
  const { clip } = getClip(project, clipId);
  // A render is always stereo.
  const channels = hasNoteEdits(clip) ? 2 : getAsset(project, clip.assetId).channels;
  const byteCount = computeDecodedByteCount(clip.outSec - clip.inSec, channels, project.sampleRate);
  await requireFreeSpace(files, REQUIRED_SIZE_RATIO * byteCount);

  const locations = {
    vocals: createAssetLocation(services),
    backing: createAssetLocation(services),
  };
  const request = {
    vocalsPath: locations.vocals.path,
    backingPath: locations.backing.path,
    karaokeEnabled,
  };
  const decodeStem = (kind: keyof Stems<unknown>) =>
    decodeAsset(
      services,
      { ...locations[kind], source: 'separation', originalName: trackNames[kind] },
      project.sampleRate,
      { signal },
    );
  try {
    await withSeparationSource(services, project, clip, signal, source =>
      runEngineJob(engine, signal, jobId =>
        engine.separateVocals(jobId, { ...source, ...request }, progress => onProgress?.(progress)),
      ),
    );
    const stems = { vocals: await decodeStem('vocals'), backing: await decodeStem('backing') };
    if (signal?.aborted) throw new AppError('cancelled', 'The separation was cancelled');
    return stems;
  } catch (error) {
    await Promise.all(STEM_KINDS.map(kind => deleteAssetFiles(services, locations[kind].fileUri)));
    throw error;
  }
}

/** The stems keep the source's position, level, fades and effects, so the mix sounds as before. */
function createStemClip(asset: AudioAsset, source: Clip): Clip {
  const { startSec, gainDb, fadeInSec, fadeOutSec, effects } = source;
  return createClip(asset, { startSec, gainDb, fadeInSec, fadeOutSec, effects });
}

function addStemTracks(
  session: ProjectSession,
  { clipId, karaokeEnabled }: JobData['separation'],
  assets: Stems<AudioAsset>,
  trackNames: Stems<string>,
): Stems<string> {
  const project = session.getProject();
  const { track, clip } = getClip(project, clipId);
  const trackIds = { vocals: createId(), backing: createId() };
  session.addAudio('clip.separate', Object.values(assets), draft => {
    updateClip(draft, clipId, { mute: true });
    for (const kind of STEM_KINDS) {
      appendTrack(draft, {
        id: trackIds[kind],
        name: trackNames[kind],
        kind,
        volumeDb: track.volumeDb,
        pan: track.pan,
        solo: track.solo,
        mute: kind === 'vocals' && karaokeEnabled,
        clips: [createStemClip(assets[kind], clip)],
      });
    }
  });
  return trackIds;
}

/** Adds both stems as tracks and mutes the source clip, in one edit. Returns the tracks' ids. */
export async function separateClip(
  services: SeparationServices,
  session: ProjectSession,
  job: JobData['separation'],
  options: SeparationOptions,
): Promise<Stems<string>> {
  const project = session.getProject();
  if (!canAddTracks(project, STEM_KINDS.length)) {
    throw new AppError('too-many-tracks', 'The project has no room for two stems');
  }
  const record = { kind: 'separation', data: job } as const;
  return runRecordedJob(services.database, project.id, record, async () => {
    const assets = await createStemAssets(services, session, job, options);
    const trackIds = addStemTracks(session, job, assets, options.trackNames);
    await session.autoSaver.saveNow();
    return trackIds;
  });
}
