import type { Mix, TimeRange, TransportUpdate } from '@pitchloom/audio-engine';
import { createStore } from 'zustand/vanilla';
import type { Project } from '../../model/project';
import { getProjectDurationSec } from '../../model/projectQueries';
import { createMix } from '../engine/createMix';
import type { Services } from '../interfaces/Services';
import type { Unsubscribe } from '../interfaces/Unsubscribe';
import { getVisibleProject, type ProjectSession } from './ProjectSession';

/** Changes what is heard without changing the project, as for a comparison or a solo. */
export type MixTransform = (mix: Mix) => Mix;

export interface PlaybackState extends TransportUpdate {
  /** The loop region. It is kept while looping is off. */
  loopRange: TimeRange | null;
  isLoopEnabled: boolean;
  /** The most recent failure to load or play. Each failure is a new object. */
  failure: { error: unknown } | null;
}

/** A start this close to the end of the project plays from the beginning. */
const RESTART_MARGIN_SEC = 0.05;

/** Keeps the engine's mix equal to the session's visible project, and drives the transport. */
export class Playback {
  readonly store = createStore<PlaybackState>(() => ({
    isPlaying: false,
    positionSec: 0,
    trackLevels: [],
    loopRange: null,
    isLoopEnabled: false,
    failure: null,
  }));

  private readonly transforms = new Set<MixTransform>();
  private readonly subscriptions: Unsubscribe[];
  private lastLoad = Promise.resolve();
  private isClosed = false;

  constructor(
    private readonly services: Pick<Services, 'audioSession' | 'device' | 'engine' | 'files'>,
    private readonly session: ProjectSession,
  ) {
    const { audioSession, device, engine } = services;
    engine.setTransportListener(update => this.handleUpdate(update));
    this.subscriptions = [
      session.store.subscribe((state, previous) => {
        if (isMixChanged(getVisibleProject(state), getVisibleProject(previous))) this.loadMix();
      }),
      audioSession.addInterruptionListener(() => this.pause()),
      device.addForegroundListener(isForeground => !isForeground && this.pause()),
    ];
    engine.setLoop(undefined);
    this.loadMix();
    this.seek(0);
  }

  async play(): Promise<void> {
    const { positionSec, loopRange, isLoopEnabled } = this.store.getState();
    const loop = isLoopEnabled ? loopRange : null;
    const endSec = loop?.endSec ?? getProjectDurationSec(this.getProject());
    const startSec = loop?.startSec ?? 0;
    if (positionSec < startSec || positionSec > endSec - RESTART_MARGIN_SEC) this.seek(startSec);
    await this.services.engine.startPlayback().catch(error => this.reportFailure(error));
  }

  pause(): void {
    this.services.engine.pausePlayback();
    this.services.engine.stopAudition();
  }

  /** Pauses and returns to the start of the loop, or of the project. */
  stop(): void {
    const { loopRange, isLoopEnabled } = this.store.getState();
    this.pause();
    this.seek(isLoopEnabled && loopRange ? loopRange.startSec : 0);
  }

  seek(positionSec: number): void {
    const clampedSec = Math.max(0, positionSec);
    this.services.engine.seekPlayback(clampedSec);
    this.store.setState({ positionSec: clampedSec });
  }

  setLoop(loopRange: TimeRange | null, isLoopEnabled: boolean): void {
    this.services.engine.setLoop(isLoopEnabled && loopRange ? loopRange : undefined);
    this.store.setState({ loopRange, isLoopEnabled });
  }

  addMixTransform(transform: MixTransform): Unsubscribe {
    this.transforms.add(transform);
    this.loadMix();
    return () => {
      this.transforms.delete(transform);
      this.loadMix();
    };
  }

  /** Resolves when the engine holds the current mix. */
  waitUntilLoaded(): Promise<void> {
    return this.lastLoad;
  }

  close(): void {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.pause();
    this.services.audioSession.setAudioFocus(false);
    this.addMixTransform(mix => ({ ...mix, tracks: [] }));
    this.isClosed = true;
  }

  private getProject(): Project {
    return getVisibleProject(this.session.store.getState());
  }

  private loadMix(): void {
    if (this.isClosed) return;
    const { engine, files } = this.services;
    let mix = createMix(this.getProject(), files.documentDirectory);
    for (const transform of this.transforms) mix = transform(mix);
    this.lastLoad = engine.loadProject(mix).catch(error => this.reportFailure(error));
  }

  private handleUpdate(update: TransportUpdate): void {
    if (this.isClosed) return;
    if (update.isPlaying !== this.store.getState().isPlaying) {
      this.services.audioSession.setAudioFocus(update.isPlaying);
    }
    this.store.setState(update);
  }

  private reportFailure(error: unknown): void {
    this.store.setState({ failure: { error } });
  }
}

function isMixChanged(project: Project, previous: Project): boolean {
  return project.tracks !== previous.tracks || project.globalFx !== previous.globalFx;
}
