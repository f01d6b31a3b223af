import { AppError } from '../AppError';
import type { FileSystem } from '../interfaces/FileSystem';

export class StorageFullError extends AppError {
  constructor(
    readonly requiredByteCount: number,
    readonly freeByteCount: number,
  ) {
    super('storage-full', `${requiredByteCount} bytes are required and ${freeByteCount} are free`);
  }
}

/** Returns the size of audio as float32 PCM, in at most two channels. */
export function computeDecodedByteCount(
  durationSec: number,
  channelCount: number,
  sampleRate: number,
): number {
  const bytesPerFrame = Math.min(channelCount, 2) * Float32Array.BYTES_PER_ELEMENT;
  return Math.ceil(durationSec * sampleRate) * bytesPerFrame;
}

export async function requireFreeSpace(files: FileSystem, requiredByteCount: number) {
  const freeByteCount = await files.getFreeByteCount();
  if (freeByteCount < requiredByteCount) {
    throw new StorageFullError(requiredByteCount, freeByteCount);
  }
}
