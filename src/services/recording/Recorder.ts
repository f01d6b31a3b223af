import type { InputOptions, InputUpdate } from '@pitchloom/audio-engine';
import { createStore } from 'zustand/vanilla';
import { getMusicalContext } from '../../model/project';
import { canAddTracks } from '../../reducers/appendTrack';
import { AppError } from '../AppError';
import { logFailure } from '../diagnosticLog';
import type { Services } from '../interfaces/Services';
import type { OpenProject } from '../project/Workspace';
import { createAssetLocation } from '../storage/assetFiles';
import { computeDecodedByteCount, requireFreeSpace } from '../storage/freeSpace';
import { saveJobRecord } from '../storage/jobRecords';
import { addTakeToProject, requireStoredTake, type Take } from './takes';

export type StopReason = 'user' | 'interruption' | 'storageFull';

export type RecorderStatus =
  | { name: 'closed' | 'denied' | 'ready' | 'starting' | 'recording' | 'saving' }
  | { name: 'stopped'; reason: StopReason; takeSec: number }
  | { name: 'failed'; error: unknown };

type MicrophoneOptions = Omit<InputOptions, 'sampleRate'>;

export interface TakeOptions {
  startSec: number;
  trackName: string;
  countInBars: number;
  latencyOffsetSec: number;
}

/** A take does not start unless this much of it would fit. */
const MIN_FREE_SEC = 120;
const SILENT_INPUT: InputUpdate = { phase: 'ready', elapsedSec: 0, peakLevel: 0, pitchMidi: 0 };

/** The microphone and the current take. Commands run one at a time, in the order of the calls. */
export class Recorder {
  readonly store = createStore<{ status: RecorderStatus; input: InputUpdate }>(() => ({
    status: { name: 'closed' },
    input: SILENT_INPUT,
  }));

  private take: Take | null = null;
  private options: MicrophoneOptions | null = null;
  private hasRequestedPermission = false;
  private lastCommand = Promise.resolve();

  constructor(
    private readonly services: Services,
    private readonly openProject: OpenProject,
  ) {}

  /** The first call asks for permission. During a take, only `monitoringEnabled` may change. */
  openInput(options: MicrophoneOptions): Promise<void> {
    return this.queueCommand(async () => {
      if (await this.obtainPermission()) await this.connectInput(options);
      else this.setStatus({ name: 'denied' });
    });
  }

  startTake({ startSec, trackName, countInBars, latencyOffsetSec }: TakeOptions): Promise<void> {
    const { audioSession, database, engine, files } = this.services;
    const { session, playback } = this.openProject;
    return this.queueCommand(async () => {
      if (this.store.getState().status.name !== 'ready') return;
      this.setStatus({ name: 'starting' });
      await requireStoredTake(this.services, session);
      const project = session.getProject();
      if (!canAddTracks(project)) throw new AppError('too-many-tracks', 'No room for a new track');
      await requireFreeSpace(files, computeDecodedByteCount(MIN_FREE_SEC, 1, project.sampleRate));
      const { id: assetId, fileUri, path: outputPath } = createAssetLocation(this.services);
      const take = { assetId, fileUri, startSec, trackName };
      await saveJobRecord(database, project.id, 'recording', { status: 'running', data: take });
      await playback.waitUntilLoaded();
      const { bpm, beatsPerBar } = getMusicalContext(project);
      const countInBeats = countInBars * beatsPerBar;
      const options = { outputPath, startSec, countInBeats, beatsPerBar, bpm, latencyOffsetSec };
      audioSession.setAudioFocus(true);
      await engine.startRecording(options).catch(error => {
        audioSession.setAudioFocus(false);
        throw error;
      });
      this.take = take;
      this.setStatus({ name: 'recording' });
    });
  }

  /** Ends and keeps any take, and releases the microphone. */
  stopRecorder(reason: StopReason): Promise<void> {
    const { audioSession, engine } = this.services;
    const { session, playback } = this.openProject;
    return this.queueCommand(async () => {
      const { take } = this;
      this.take = null;
      if (take) {
        this.setStatus({ name: 'saving' });
        await engine.stopRecording().catch(error => logFailure('stopRecording', error));
        audioSession.setAudioFocus(false);
        playback.seek(take.startSec);
      }
      engine.closeInput();
      this.store.setState({ input: SILENT_INPUT });
      await audioSession.selectInput(null).catch(error => logFailure('selectInput', error));
      if (take) {
        const takeSec = await addTakeToProject(this.services, session, take);
        this.setStatus({ name: 'stopped', reason, takeSec });
      } else if (this.store.getState().status.name === 'ready') {
        this.setStatus({ name: 'closed' });
      }
    });
  }

  /**
   * Requests only once. On Android each request, even one that shows no dialog, moves the app to
   * the background and back, and the screen opens the input on every return.
   */
  private obtainPermission(): Promise<boolean> {
    const { audioSession } = this.services;
    if (this.hasRequestedPermission) return audioSession.hasMicrophonePermission();
    this.hasRequestedPermission = true;
    return audioSession.requestMicrophonePermission();
  }

  private async connectInput(options: MicrophoneOptions): Promise<void> {
    const { audioSession, engine } = this.services;
    const { sampleRate } = this.openProject.session.getProject();
    this.options = options;
    if (!this.take) await audioSession.selectInput(options.inputId);
    await engine.openInput({ ...options, sampleRate }, update => this.handleInput(update));
    if (!this.take) this.setStatus({ name: 'ready' });
  }

  private handleInput(input: InputUpdate): void {
    const isNewPhase = input.phase !== this.store.getState().input.phase;
    this.store.setState({ input });
    if (isNewPhase && input.phase === 'storagefull') this.stopRecorder('storageFull');
    if (isNewPhase && input.phase === 'devicelost') this.handleDeviceLoss();
  }

  /** A route change, such as plugging in earphones, ends a take but only reopens an idle input. */
  private handleDeviceLoss(): void {
    const isIdle = () => this.store.getState().status.name === 'ready';
    if (!isIdle()) {
      this.stopRecorder('interruption');
      return;
    }
    this.queueCommand(async () => {
      if (isIdle() && this.options) await this.connectInput(this.options);
    });
  }

  private setStatus(status: RecorderStatus): void {
    this.store.setState({ status });
  }

  private queueCommand(command: () => Promise<void>): Promise<void> {
    this.lastCommand = this.lastCommand.then(command).catch(error => {
      logFailure('recorder', error);
      this.setStatus({ name: 'failed', error });
    });
    return this.lastCommand;
  }
}
