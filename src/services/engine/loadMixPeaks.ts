import type { TimeRange } from '@pitchloom/audio-engine';
import type { Project } from '../../model/project';
import type { Services } from '../interfaces/Services';
import { createMix } from './createMix';

/** Estimates the peak amplitudes of the audible clips in equal divisions of `range`. */
export async function loadMixPeaks(
  { engine, files }: Pick<Services, 'engine' | 'files'>,
  project: Project,
  range: TimeRange,
  peakCount: number,
): Promise<number[]> {
  const divisionSec = (range.endSec - range.startSec) / peakCount;
  const getIndex = (sec: number) => Math.round((sec - range.startSec) / divisionSec);
  const powers = new Array<number>(peakCount).fill(0);
  const tracks = createMix(project, files.documentDirectory).tracks.filter(
    track => track.isAudible,
  );
  for (const { clips, volumeDb } of tracks) {
    for (const { input, startSec, inSec, outSec, gainDb } of clips) {
      const firstIndex = Math.max(0, getIndex(startSec));
      const count = Math.min(peakCount, getIndex(startSec + outSec - inSec)) - firstIndex;
      if (count <= 0) continue;
      const assetSec = Math.max(0, inSec + range.startSec + firstIndex * divisionSec - startSec);
      const assetRange = { startSec: assetSec, endSec: assetSec + count * divisionSec };
      const powerGain = 10 ** ((volumeDb + gainDb) / 10);
      new Float32Array(await engine.getPeaks(input, assetRange, count)).forEach((peak, index) => {
        powers[firstIndex + index] += powerGain * peak ** 2;
      });
    }
  }
  return powers.map(Math.sqrt);
}
