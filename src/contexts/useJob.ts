import { useCallback, useEffect, useRef, useState } from 'react';
import { logFailure } from '../services/diagnosticLog';
import type { JobOptions } from '../services/engine/engineJob';
import { useKeepAwake } from './useKeepAwake';

export type JobState<Result> =
  | { status: 'idle' }
  | { status: 'running'; progress: number }
  | { status: 'done'; result: Result }
  | { status: 'failed'; error: unknown };

export const INTERRUPTED_JOB_STATE = {
  status: 'failed',
  error: new Error('The process ended during the job'),
} as const;

export interface Job<Result> {
  state: JobState<Result>;
  /** Resolves to the result, or to undefined after a failure or cancellation. */
  startJob(run: (options: Required<JobOptions>) => Promise<Result>): Promise<Result | undefined>;
  /** Cancels a running job and returns to `idle`. */
  resetJob(): void;
}

/** Tracks one long operation at a time. The screen stays on, and unmounting cancels it. */
export function useJob<Result>(
  operation: string,
  initialState: JobState<Result> = { status: 'idle' },
): Job<Result> {
  const [state, setState] = useState(initialState);
  const activeController = useRef<AbortController | null>(null);
  useKeepAwake(state.status === 'running');
  useEffect(() => () => activeController.current?.abort(), []);

  const resetJob = useCallback(() => {
    activeController.current?.abort();
    setState({ status: 'idle' });
  }, []);

  const startJob = useCallback<Job<Result>['startJob']>(
    async run => {
      activeController.current?.abort();
      const controller = new AbortController();
      activeController.current = controller;
      const { signal } = controller;
      const onProgress = (progress: number) =>
        setState(current =>
          current.status === 'running' && !signal.aborted ? { ...current, progress } : current,
        );
      setState({ status: 'running', progress: 0 });
      try {
        const result = await run({ signal, onProgress });
        if (signal.aborted) return undefined;
        setState({ status: 'done', result });
        return result;
      } catch (error) {
        if (signal.aborted) return undefined;
        logFailure(operation, error);
        setState({ status: 'failed', error });
        return undefined;
      }
    },
    [operation],
  );

  return { state, startJob, resetJob };
}
