import path from 'node:path';
import type { AudioInput, ExportFormat } from '@pitchloom/audio-engine';
import { createAnalysis, type Analysis } from '../../src/model/analysis';
import type { AudioAsset } from '../../src/model/asset';
import { createId } from '../../src/model/id';
import type { Note } from '../../src/model/note';
import {
  chooseProjectSampleRate,
  createClip,
  createProject,
  createTrack,
  type Clip,
  type Project,
} from '../../src/model/project';
import { setClipNotes } from '../../src/reducers/notes';
import { createAssetInput, createClipInput, createMix } from '../../src/services/engine/createMix';
import type { AudioEngine } from '../../src/services/interfaces/AudioEngine';
import type { JobOptions } from './jobs';

const NO_FILTERS = { interferenceFilterEnabled: false, humFilterEnabled: false };
const DEFAULT_BITRATE_KBPS = 256;

function ignoreProgress(): void {}

/** A project with one clip that plays the whole of one file. */
export class ClipProject {
  private constructor(
    private readonly engine: AudioEngine,
    private readonly project: Project,
    private readonly clip: Clip,
    private readonly directory: string,
    private readonly outputSampleRate: number,
  ) {}

  static async importFile(engine: AudioEngine, options: JobOptions): Promise<ClipProject> {
    const { inputPath, polyphonic = false, sampleRate = 44100, tempoPct = 100 } = options;
    const { dir: directory, base: fileUri } = path.parse(path.resolve(inputPath));
    const projectRate = chooseProjectSampleRate((await engine.probeAudio(inputPath)).sampleRate);
    const input = createAssetInput({ fileUri }, projectRate, NO_FILTERS, directory);
    const info = await engine.importAudio(createId(), input, ignoreProgress);

    const asset: AudioAsset = {
      id: createId(),
      fileUri,
      source: 'file',
      durationSec: info.durationSec,
      channels: info.channelCount,
      sampleRate: info.sampleRate,
      originalName: fileUri,
      overviewPeaks: [],
    };
    const clip = createClip(asset, NO_FILTERS);
    clip.noteMap.polyphonic = polyphonic;
    const project = createProject(fileUri);
    project.sampleRate = projectRate;
    project.assets[asset.id] = asset;
    project.tracks.push(createTrack({ name: fileUri, colorIndex: 0, clips: [clip] }));
    project.globalFx = { ...project.globalFx, tempoPct };
    return new ClipProject(engine, project, clip, directory, sampleRate);
  }

  async analyseClip(): Promise<Analysis> {
    const { polyphonic } = this.clip.noteMap;
    return createAnalysis(
      await this.engine.analyseClip(createId(), this.getInput(), polyphonic, ignoreProgress),
    );
  }

  setNotes(notes: readonly Note[]): void {
    setClipNotes(this.project, this.clip.id, notes);
  }

  async separateVocals(vocalsPath: string, backingPath: string): Promise<void> {
    const range = { startSec: this.clip.inSec, endSec: this.clip.outSec };
    await this.engine.separateVocals(
      createId(),
      { input: this.getInput(), range, vocalsPath, backingPath, karaokeEnabled: false },
      ignoreProgress,
    );
  }

  async exportFile(
    outputPath: string,
    format: ExportFormat,
    bitrateKbps = DEFAULT_BITRATE_KBPS,
  ): Promise<void> {
    await this.engine.renderProject(
      createId(),
      createMix(this.project, this.directory),
      { outputPath, format, sampleRate: this.outputSampleRate, bitrateKbps },
      ignoreProgress,
    );
  }

  private getInput(): AudioInput {
    return createClipInput(this.project, this.clip, this.directory);
  }
}
