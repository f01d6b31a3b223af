import type { AudioAsset } from '../../model/asset';
import { createClip } from '../../model/project';
import { appendTrack } from '../../reducers/appendTrack';
import { AppError, getErrorCode } from '../AppError';
import { decodeAsset } from '../import/decodeAsset';
import type { Services } from '../interfaces/Services';
import type { ProjectSession } from '../project/ProjectSession';
import { deleteAssetFiles, getAssetPath } from '../storage/assetFiles';
import { loadJobRecord, saveJobRecord, type JobData } from '../storage/jobRecords';

export type Take = JobData['recording'];

type TakeServices = Pick<Services, 'database' | 'engine' | 'files'>;

/** A shorter take is a double tap on the record button. */
const MIN_TAKE_SEC = 0.2;

/** Resolves to undefined if the take's file is missing or holds no usable audio. */
async function describeTake(
  services: TakeServices,
  take: Take,
  sampleRate: number,
): Promise<AudioAsset | undefined> {
  const fields = {
    id: take.assetId,
    fileUri: take.fileUri,
    source: 'recording',
    originalName: take.trackName,
  } as const;
  try {
    const { durationSec } = await services.engine.probeAudio(getAssetPath(services, take.fileUri));
    return durationSec < MIN_TAKE_SEC ? undefined : await decodeAsset(services, fields, sampleRate);
  } catch (error) {
    if (getErrorCode(error) === 'unreadable') return undefined;
    throw error;
  }
}

/**
 * Adds a finished take on a new track and returns its duration, or 0 if it is empty. The job record
 * protects the file until the project is stored, so a take that fails here is recovered later.
 */
export async function addTakeToProject(
  services: TakeServices,
  session: ProjectSession,
  take: Take,
): Promise<number> {
  const { id: projectId, sampleRate } = session.getProject();
  const asset = await describeTake(services, take, sampleRate);
  const isAlreadyAdded = take.assetId in session.getProject().assets;
  if (!asset && !isAlreadyAdded) await deleteAssetFiles(services, take.fileUri);
  if (asset && !isAlreadyAdded) {
    const clips = [createClip(asset, { startSec: take.startSec })];
    session.addAudio('track.record', [asset], draft =>
      appendTrack(draft, { name: take.trackName, kind: 'recording', clips }),
    );
  }
  if (await session.autoSaver.saveNow()) {
    await saveJobRecord(services.database, projectId, 'recording', { status: 'done', data: take });
  }
  return asset?.durationSec ?? 0;
}

/** Returns the take that was started and is not known to be stored with its project, if any. */
export async function loadUnfinishedTake(
  database: Services['database'],
  projectId: string,
): Promise<Take | undefined> {
  const record = await loadJobRecord(database, projectId, 'recording');
  return record?.status === 'done' ? undefined : record?.data;
}

/** Adds a take that a crash or a failure kept out of the project. Resolves to true if there was one. */
export async function recoverTake(
  services: TakeServices,
  session: ProjectSession,
): Promise<boolean> {
  const take = await loadUnfinishedTake(services.database, session.getProject().id);
  if (!take) return false;
  const wasMissing = !(take.assetId in session.getProject().assets);
  return (await addTakeToProject(services, session, take)) > 0 && wasMissing;
}

/** Call before a new take, whose job record replaces the one that protects the previous take. */
export async function requireStoredTake(services: TakeServices, session: ProjectSession) {
  const projectId = session.getProject().id;
  const take = await loadUnfinishedTake(services.database, projectId);
  if (!take) return;
  await addTakeToProject(services, session, take);
  if (await loadUnfinishedTake(services.database, projectId)) {
    throw new AppError('storage-full', `The take with assetId ${take.assetId} is not stored`);
  }
}
