import type { SeparationProgress } from '@pitchloom/audio-engine';
import type { AudioAsset } from '../../model/asset';
import { createId } from '../../model/id';
import { createClip, type Clip } from '../../model/project';
import { getAsset, getClip } from '../../model/projectQueries';
import { appendTrack, canAddTracks } from '../../reducers/appendTrack';
import { AppError } from '../AppError';
import { createClipInput } from '../engine/createMix';
import { runEngineJob } from '../engine/engineJob';
import { decodeAsset } from '../import/decodeAsset';
import type { Services } from '../interfaces/Services';
import type { ProjectSession } from '../project/ProjectSession';
import { createAssetLocation, deleteAssetFiles } from '../storage/assetFiles';
import { computeDecodedByteCount, requireFreeSpace } from '../storage/freeSpace';
import { runRecordedJob, type JobData } from '../storage/jobRecords';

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
  const { channels } = getAsset(project, clip.assetId);
  const byteCount = computeDecodedByteCount(clip.outSec - clip.inSec, channels, project.sampleRate);
  await requireFreeSpace(files, REQUIRED_SIZE_RATIO * byteCount);

  const locations = {
    vocals: createAssetLocation(services),
    backing: createAssetLocation(services),
  };
  const request = {
    input: createClipInput(project, clip, files.documentDirectory),
    range: { startSec: clip.inSec, endSec: clip.outSec },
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
    await runEngineJob(engine, signal, jobId =>
      engine.separateVocals(jobId, request, progress => onProgress?.(progress)),
    );
    const stems = { vocals: await decodeStem('vocals'), backing: await decodeStem('backing') };
    if (signal?.aborted) throw new AppError('cancelled', 'The separation was cancelled');
    return stems;
  } catch (error) {
    await Promise.all(STEM_KINDS.map(kind => deleteAssetFiles(services, locations[kind].fileUri)));
    throw error;
  }
}

/** The stems keep the source's position, level and fades, so the mix sounds as before. */
function createStemClip(
  asset: AudioAsset,
  { startSec, gainDb, fadeInSec, fadeOutSec }: Clip,
): Clip {
  return createClip(asset, { startSec, gainDb, fadeInSec, fadeOutSec });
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
  const assets = await runRecordedJob(
    services.database,
    project.id,
    { kind: 'separation', data: job },
    () => createStemAssets(services, session, job, options),
  );
  const trackIds = { vocals: createId(), backing: createId() };
  session.addAudio('clip.separate', Object.values(assets), draft => {
    const { track, clip } = getClip(draft, job.clipId);
    clip.mute = true;
    for (const kind of STEM_KINDS) {
      appendTrack(draft, {
        id: trackIds[kind],
        name: options.trackNames[kind],
        kind,
        volumeDb: track.volumeDb,
        pan: track.pan,
        solo: track.solo,
        mute: kind === 'vocals' && job.karaokeEnabled,
        clips: [createStemClip(assets[kind], clip)],
      });
    }
  });
  await session.autoSaver.saveNow();
  return trackIds;
}
