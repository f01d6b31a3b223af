import type { Mix, TimeRange, TransportUpdate } from '@pitchloom/audio-engine';
import { createStore } from 'zustand/vanilla';
import type { ClipTiming, LoopState, Project } from '../../model/project';
import { getClipEndSec, getProjectDurationSec } from '../../model/projectQueries';
import { createMix } from '../engine/createMix';
import type { Services } from '../interfaces/Services';
import type { Unsubscribe } from '../interfaces/Unsubscribe';
import { getVisibleProject, type ProjectSession } from './ProjectSession';

/** Changes what is heard without changing the project, as for a comparison or a solo. */
export type MixTransform = (mix: Mix) => Mix;

export interface PlaybackState extends TransportUpdate, LoopState {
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
  /** Where the playhead returns if the current playback reaches the end of the project. */
  private returnSec: number | null = null;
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
    const { loopRange, isLoopEnabled } = session.getProject();
    this.setLoop(loopRange, isLoopEnabled);
    this.loadMix();
    this.seek(0);
  }

  async play(): Promise<void> {
    const { positionSec, loopRange, isLoopEnabled } = this.store.getState();
    const loop = isLoopEnabled ? loopRange : null;
    const endSec = loop?.endSec ?? getProjectDurationSec(this.getProject());
    const startSec = loop?.startSec ?? 0;
    if (positionSec < startSec || positionSec > endSec - RESTART_MARGIN_SEC) this.seek(startSec);
    this.returnSec = this.store.getState().positionSec;
    await this.services.engine.startPlayback().catch(error => this.reportFailure(error));
  }

  /** Plays from the playhead if it is on the clip, and otherwise from the clip's start. */
  playClip(clip: ClipTiming): Promise<void> {
    const { positionSec } = this.store.getState();
    if (positionSec < clip.startSec || positionSec >= getClipEndSec(clip)) this.seek(clip.startSec);
    return this.play();
  }

  pause(): void {
    if (this.isClosed) return;
    this.returnSec = null;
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
    if (this.isClosed) return;
    const clampedSec = Math.max(0, positionSec);
    if (this.returnSec !== null) this.returnSec = clampedSec;
    this.services.engine.seekPlayback(clampedSec);
    this.store.setState({ positionSec: clampedSec });
  }

  /** Sets a loop that is not stored, as for a preview. */
  setLoop(loopRange: TimeRange | null, isLoopEnabled: boolean): void {
    if (this.isClosed) return;
    this.services.engine.setLoop(isLoopEnabled && loopRange ? loopRange : undefined);
    this.store.setState({ loopRange, isLoopEnabled });
  }

  /** Sets the loop and stores it with the project. */
  setProjectLoop(loopRange: TimeRange | null, isLoopEnabled: boolean): void {
    this.setLoop(loopRange, isLoopEnabled);
    this.session.setMetadata({ loopRange, isLoopEnabled });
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

  /** Later commands, as from a screen that unmounts late, do not reach the next project. */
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
    const wasPlaying = this.store.getState().isPlaying;
    if (update.isPlaying !== wasPlaying) this.services.audioSession.setAudioFocus(update.isPlaying);
    this.store.setState(update);
    if (wasPlaying && !update.isPlaying) this.returnFromEnd(update.positionSec);
  }

  /** A playhead left at the end would put the next take after the song. */
  private returnFromEnd(positionSec: number): void {
    const { returnSec } = this;
    const endSec = getProjectDurationSec(this.getProject());
    if (returnSec === null || positionSec < endSec - RESTART_MARGIN_SEC) return;
    this.returnSec = null;
    this.seek(returnSec);
  }

  private reportFailure(error: unknown): void {
    this.store.setState({ failure: { error } });
  }
}

function isMixChanged(project: Project, previous: Project): boolean {
  return project.tracks !== previous.tracks || project.globalFx !== previous.globalFx;
}
