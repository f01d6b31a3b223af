import { createStore } from 'zustand/vanilla';
import { createAnalysis, type Analysis } from '../../model/analysis';
import type { Clip } from '../../model/project';
import { getErrorCode } from '../AppError';
import { logFailure } from '../diagnosticLog';
import { createClipInput } from '../engine/createMix';
import { runEngineJob } from '../engine/engineJob';
import type { Services } from '../interfaces/Services';
import type { ProjectSession } from './ProjectSession';

export type AnalysisState =
  | { status: 'pending' }
  | { status: 'analysing'; progress: number }
  | { status: 'ready'; analysis: Analysis }
  | { status: 'failed' };

interface RunningAnalysis {
  controller: AbortController;
  result: Promise<Analysis | undefined>;
}

const PENDING: AnalysisState = { status: 'pending' };

function createKey(assetId: string, polyphonic: boolean): string {
  return `${assetId}:${polyphonic ? 'polyphonic' : 'monophonic'}`;
}

/** The analyses of the open project's assets, one per asset and mode. */
export class AnalysisStore {
  readonly store = createStore<Record<string, AnalysisState>>(() => ({}));

  private readonly runningByKey = new Map<string, RunningAnalysis>();

  constructor(
    private readonly services: Pick<Services, 'engine' | 'files'>,
    private readonly session: ProjectSession,
  ) {}

  getAnalysisState(assetId: string, polyphonic: boolean): AnalysisState {
    return this.store.getState()[createKey(assetId, polyphonic)] ?? PENDING;
  }

  getReadyAnalysis(assetId: string, polyphonic: boolean): Analysis | undefined {
    const state = this.getAnalysisState(assetId, polyphonic);
    return state.status === 'ready' ? state.analysis : undefined;
  }

  /** Starts or joins the analysis, or retries it. Resolves to undefined if it does not finish. */
  async requestAnalysis(clip: Clip, polyphonic: boolean): Promise<Analysis | undefined> {
    const state = this.getAnalysisState(clip.assetId, polyphonic);
    if (state.status === 'ready') return state.analysis;
    const key = createKey(clip.assetId, polyphonic);
    let running = this.runningByKey.get(key);
    if (!running) {
      const controller = new AbortController();
      running = { controller, result: this.runAnalysis(clip, polyphonic, controller.signal) };
      this.runningByKey.set(key, running);
    }
    return running.result;
  }

  cancelAnalysis(assetId: string, polyphonic: boolean): void {
    this.runningByKey.get(createKey(assetId, polyphonic))?.controller.abort();
  }

  close(): void {
    this.runningByKey.forEach(({ controller }) => controller.abort());
  }

  private async runAnalysis(clip: Clip, polyphonic: boolean, signal: AbortSignal) {
    const { engine, files } = this.services;
    const key = createKey(clip.assetId, polyphonic);
    const setState = (state: AnalysisState) => this.store.setState({ [key]: state });
    const handleProgress = (progress: number) => {
      if (this.runningByKey.has(key)) setState({ status: 'analysing', progress });
    };
    const input = createClipInput(this.session.getProject(), clip, files.documentDirectory);
    setState({ status: 'analysing', progress: 0 });
    try {
      const analysis = createAnalysis(
        await runEngineJob(engine, signal, jobId =>
          engine.analyseClip(jobId, input, polyphonic, handleProgress),
        ),
      );
      setState({ status: 'ready', analysis });
      return analysis;
    } catch (error) {
      const wasCancelled = getErrorCode(error) === 'cancelled';
      if (!wasCancelled) logFailure('analyseClip', error);
      setState(wasCancelled ? PENDING : { status: 'failed' });
      return undefined;
    } finally {
      this.runningByKey.delete(key);
    }
  }
}
