import type { TempoEstimate } from '@pitchloom/audio-engine';
import type { Analysis } from '../../model/analysis';
import { DEFAULT_MUSICAL_CONTEXT } from '../../model/musicalContext';
import type { Clip, Project, Track } from '../../model/project';
import { convertAssetToProjectSec, getAsset } from '../../model/projectQueries';
import { detectKey } from '../../music/keyDetection';
import { findMinimum } from '../../music/search';
import { findAccompanimentTrack, listActiveClips, listSourceTracks } from '../../music/trackRoles';
import { detectReferenceHz } from '../../music/tuningReference';
import {
  areContextsEqual,
  mergeDetectedContext,
  type ContextValues,
} from '../../reducers/musicalContext';
import { getErrorCode } from '../AppError';
import { logFailure } from '../diagnosticLog';
import { createClipInput } from '../engine/createMix';
import { runEngineJob } from '../engine/engineJob';
import type { Services } from '../interfaces/Services';
import type { AnalysisStore } from './AnalysisStore';
import type { ProjectSession } from './ProjectSession';

/** Longer audio is analysed only when the user opens its notes, which spares the battery. */
const MAX_BACKGROUND_ASSET_SEC = 15 * 60;
const MIN_TEMPO_CONFIDENCE = 0.5;

/** Returns a string that changes whenever the detection could give another result. */
export function describeDetectionInputs(project: Project, analyses: AnalysisStore): string {
  const describeClip = (clip: Clip) => {
    const { assetId, startSec, inSec, outSec, noteMap } = clip;
    const isAnalysed = analyses.getReadyAnalysis(assetId, noteMap.polyphonic) !== undefined;
    return [assetId, startSec, inSec, outSec, noteMap.polyphonic, isAnalysed];
  };
  return listSourceTracks(project)
    .map(track => [track.kind, listActiveClips(track).map(describeClip)])
    .join();
}

/** Returns the accompaniment as far as the finished analyses tell. */
export function getAccompanimentTrack(project: Project, analyses: AnalysisStore) {
  return findAccompanimentTrack(
    project,
    clip => analyses.getReadyAnalysis(clip.assetId, false)?.isLikelyPolyphonic === true,
  );
}

function findLongestClip(track: Track): Clip {
  return findMinimum(listActiveClips(track), clip => clip.inSec - clip.outSec);
}

/** Detects the open project's key, tuning reference and tempo in the background. */
export class ContextDetector {
  private readonly controller = new AbortController();
  private readonly temposByAssetId = new Map<string, TempoEstimate>();
  private detectedInputs = '';
  private lastDetection = Promise.resolve();

  constructor(
    private readonly services: Pick<Services, 'engine' | 'files'>,
    private readonly session: ProjectSession,
    private readonly analyses: AnalysisStore,
  ) {}

  /** Resolves when `detectedContext` is up to date. A failure leaves the previous values. */
  updateContext(): Promise<void> {
    this.lastDetection = this.lastDetection
      .then(() => this.detectContext())
      .catch(error => {
        if (getErrorCode(error) !== 'cancelled') logFailure('detectContext', error);
      });
    return this.lastDetection;
  }

  close(): void {
    this.controller.abort();
  }

  private async detectContext(): Promise<void> {
    const project = this.session.getProject();
    const inputs = describeDetectionInputs(project, this.analyses);
    if (inputs === this.detectedInputs) return;
    this.detectedInputs = inputs;

    const accompaniment = await this.findAccompaniment(project);
    const tracks = listSourceTracks(project);
    const track = accompaniment ?? tracks.find(({ kind }) => kind === 'vocals') ?? tracks[0];
    if (!track) return;
    const polyphonic = accompaniment !== undefined;
    const clip = findLongestClip(track);
    const analysis = await this.analyseClip(clip, polyphonic);
    if (!analysis) return;

    const notes = analysis.notes.filter(
      note => note.startSec + note.lengthSec > clip.inSec && note.startSec < clip.outSec,
    );
    const referenceHz = polyphonic ? detectReferenceHz(notes) : DEFAULT_MUSICAL_CONTEXT.referenceHz;
    this.storeDetection({ key: detectKey(notes), referenceHz });
    this.storeDetection(await this.detectGrid(clip));
    // The chord lane covers every clip of the accompaniment.
    for (const other of polyphonic ? listActiveClips(track) : [])
      await this.analyseClip(other, true);
  }

  /** Analyses one track after another until one of them turns out to be polyphonic. */
  private async findAccompaniment(project: Project): Promise<Track | undefined> {
    for (const track of listSourceTracks(project)) {
      if (getAccompanimentTrack(project, this.analyses)) break;
      if (track.kind !== 'vocals') await this.analyseClip(findLongestClip(track), false);
    }
    return getAccompanimentTrack(project, this.analyses);
  }

  /** A failed analysis is left for the user to retry in the Note Editor. */
  private async analyseClip(clip: Clip, polyphonic: boolean): Promise<Analysis | undefined> {
    const { durationSec } = getAsset(this.session.getProject(), clip.assetId);
    const { status } = this.analyses.getAnalysisState(clip.assetId, polyphonic);
    const isTooLong = status === 'pending' && durationSec > MAX_BACKGROUND_ASSET_SEC;
    if (this.controller.signal.aborted || status === 'failed' || isTooLong) return undefined;
    return this.analyses.requestAnalysis(clip, polyphonic);
  }

  private async detectGrid(clip: Clip): Promise<ContextValues> {
    const { engine, files } = this.services;
    const input = createClipInput(this.session.getProject(), clip, files.documentDirectory);
    const tempo =
      this.temposByAssetId.get(clip.assetId) ??
      (await runEngineJob(engine, this.controller.signal, id => engine.detectTempo(id, input)));
    this.temposByAssetId.set(clip.assetId, tempo);
    if (tempo.confidence < MIN_TEMPO_CONFIDENCE) return {};
    return { bpm: tempo.bpm, gridOffsetSec: convertAssetToProjectSec(clip, tempo.downbeatSec) };
  }

  private storeDetection(detection: ContextValues): void {
    if (this.controller.signal.aborted) return;
    const project = this.session.getProject();
    const detectedContext = mergeDetectedContext(project, detection);
    if (!areContextsEqual(detectedContext, project.detectedContext)) {
      this.session.setMetadata({ detectedContext });
    }
  }
}
