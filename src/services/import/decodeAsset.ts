import type { AudioAsset } from '../../model/asset';
import { getDefaultFilters } from '../../model/project';
import { createAssetInput } from '../engine/createMix';
import { runEngineJob, type JobOptions } from '../engine/engineJob';
import type { Services } from '../interfaces/Services';

const OVERVIEW_PEAK_COUNT = 256;

/** Decodes a file in the asset directory into the cache at `sampleRate`, and describes it. */
export async function decodeAsset(
  { engine, files }: Pick<Services, 'engine' | 'files'>,
  fields: Pick<AudioAsset, 'id' | 'fileUri' | 'source' | 'originalName'>,
  sampleRate: number,
  { signal, onProgress }: JobOptions = {},
): Promise<AudioAsset> {
  const input = createAssetInput(
    fields,
    sampleRate,
    getDefaultFilters(fields),
    files.documentDirectory,
  );
  const info = await runEngineJob(engine, signal, jobId =>
    engine.importAudio(jobId, input, fraction => onProgress?.(fraction)),
  );
  const range = { startSec: 0, endSec: info.durationSec };
  const peaks = new Float32Array(await engine.getPeaks(input, range, OVERVIEW_PEAK_COUNT));
  return {
    id: fields.id,
    fileUri: fields.fileUri,
    source: fields.source,
    originalName: fields.originalName,
    durationSec: info.durationSec,
    channels: info.channelCount,
    sampleRate: info.sampleRate,
    overviewPeaks: Array.from(peaks, peak => Number(peak.toPrecision(2))),
  };
}
