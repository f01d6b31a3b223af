import type { AudioAsset } from '../../model/asset';
import { createClip } from '../../model/project';
import { appendTrack } from '../../reducers/appendTrack';
import { getErrorCode } from '../AppError';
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
  if (!asset) {
    await deleteAssetFiles(services, take.fileUri);
  } else if (!session.getProject().assets[asset.id]) {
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

/** Adds a take that a crash or a failure kept out of the project. Resolves to true if there was one. */
export async function recoverTake(
  services: TakeServices,
  session: ProjectSession,
): Promise<boolean> {
  const record = await loadJobRecord(services.database, session.getProject().id, 'recording');
  if (!record || record.status === 'done') return false;
  return (await addTakeToProject(services, session, record.data)) > 0;
}
