import type { Project, Track } from './project';
import {
  convertProjectToAssetSec,
  getAsset,
  getClipEndSec,
  getProjectDurationSec,
} from './projectQueries';

const THUMBNAIL_PEAK_COUNT = 64;
const MAX_THUMBNAIL_BAR_COUNT = 3;

/** The extent of a track's clips, as fractions of the project's duration. */
export interface TrackBar {
  colorIndex: number;
  start: number;
  end: number;
}

/** What a Library row draws: the first track as a waveform and the next ones as bars. */
export interface ProjectThumbnail {
  durationSec: number;
  trackCount: number;
  colorIndex: number;
  peaks: number[];
  bars: TrackBar[];
}

export interface ProjectSummary {
  id: string;
  title: string;
  updatedAt: number;
  isDraft: boolean;
  isUnreadable: boolean;
  thumbnail: ProjectThumbnail;
}

/** Returns the approximate peak amplitudes of `tracks` over the project's duration. */
export function computeOverviewPeaks(project: Project, tracks: Track[], peakCount: number) {
  const durationSec = getProjectDurationSec(project);
  const peaks = new Array<number>(peakCount).fill(0);
  for (const clip of tracks.flatMap(track => track.clips)) {
    const { overviewPeaks, durationSec: assetSec } = getAsset(project, clip.assetId);
    peaks.forEach((peak, index) => {
      const projectSec = ((index + 0.5) / peakCount) * durationSec;
      if (projectSec < clip.startSec || projectSec >= getClipEndSec(clip)) return;
      const fraction = convertProjectToAssetSec(clip, projectSec) / assetSec;
      const clipPeak = overviewPeaks[Math.floor(fraction * overviewPeaks.length)] ?? 0;
      peaks[index] = Math.max(peak, clipPeak);
    });
  }
  return peaks;
}

export function createThumbnail(project: Project): ProjectThumbnail {
  const durationSec = getProjectDurationSec(project);
  const [firstTrack, ...otherTracks] = project.tracks.filter(track => track.clips.length > 0);
  return {
    durationSec,
    trackCount: project.tracks.length,
    colorIndex: firstTrack?.colorIndex ?? 0,
    peaks: firstTrack ? computeOverviewPeaks(project, [firstTrack], THUMBNAIL_PEAK_COUNT) : [],
    bars: otherTracks.slice(0, MAX_THUMBNAIL_BAR_COUNT).map(({ colorIndex, clips }) => ({
      colorIndex,
      start: Math.min(...clips.map(clip => clip.startSec)) / durationSec,
      end: Math.max(...clips.map(getClipEndSec)) / durationSec,
    })),
  };
}
