import { createId } from '../../model/id';
import { AppError } from '../AppError';
import type { AudioEngine } from '../interfaces/AudioEngine';

export interface JobOptions {
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/**
 * Calls `startJob` with a new job id and cancels that job when `signal` aborts. A cancelled job
 * rejects with the error code `cancelled`.
 */
export async function runEngineJob<Result>(
  engine: AudioEngine,
  signal: AbortSignal | undefined,
  startJob: (jobId: string) => Promise<Result>,
): Promise<Result> {
  if (signal?.aborted) throw new AppError('cancelled', 'The job was cancelled before it started');
  const jobId = createId();
  const cancelJob = () => engine.cancelJob(jobId);
  signal?.addEventListener('abort', cancelJob);
  try {
    return await startJob(jobId);
  } finally {
    signal?.removeEventListener('abort', cancelJob);
  }
}
