import type { AudioInfo } from '@pitchloom/audio-engine';
import type { AudioAsset } from '../../model/asset';
import { MAX_IMPORT_BYTE_COUNT } from '../../model/limits';
import { chooseProjectSampleRate } from '../../model/project';
import { AppError } from '../AppError';
import { runEngineJob, type JobOptions } from '../engine/engineJob';
import type { IncomingFile } from '../interfaces/ImportSources';
import type { Services } from '../interfaces/Services';
import { createAssetLocation, deleteAssetFiles } from '../storage/assetFiles';
import { computeDecodedByteCount, requireFreeSpace } from '../storage/freeSpace';
import { decodeAsset } from './decodeAsset';

type ImportServices = Pick<Services, 'database' | 'engine' | 'files'>;

export interface ImportOptions extends JobOptions {
  /** The rate of the project that will receive the asset, if that is known. */
  sampleRate?: number;
}

async function inspectFile({ engine, files }: ImportServices, path: string): Promise<AudioInfo> {
  if (!path) throw new AppError('unreadable', 'The incoming file could not be copied');
  const byteCount = await files.getByteCount(path);
  if (byteCount > MAX_IMPORT_BYTE_COUNT) {
    throw new AppError('too-large', `byteCount ${byteCount} exceeds ${MAX_IMPORT_BYTE_COUNT}`);
  }
  return engine.probeAudio(path);
}

/**
 * The pipeline of every import route. It keeps only the audio of a video. `file` is consumed
 * whatever the outcome, and a failure leaves no file behind.
 */
export async function importFile(
  services: ImportServices,
  file: IncomingFile,
  options: ImportOptions = {},
): Promise<AudioAsset> {
  const { engine, files } = services;
  const { id, fileUri, path } = createAssetLocation(services);
  try {
    const info = await inspectFile(services, file.path);
    const sampleRate = options.sampleRate ?? chooseProjectSampleRate(info.sampleRate);
    await requireFreeSpace(
      files,
      computeDecodedByteCount(info.durationSec, info.channelCount, sampleRate),
    );
    const extractionShare = info.hasVideo ? 0.3 : 0;
    if (info.hasVideo) {
      await runEngineJob(engine, options.signal, jobId =>
        engine.extractAudio(jobId, file.path, path, fraction =>
          options.onProgress?.(fraction * extractionShare),
        ),
      );
    } else {
      await files.moveFile(file.path, path);
    }
    const fields = { id, fileUri, source: file.source, originalName: file.name };
    return await decodeAsset(services, fields, sampleRate, {
      signal: options.signal,
      onProgress: fraction =>
        options.onProgress?.(extractionShare + fraction * (1 - extractionShare)),
    });
  } catch (error) {
    await deleteAssetFiles(services, fileUri);
    throw error;
  } finally {
    if (file.path) await files.deletePath(file.path);
  }
}
