import type { TimeRange } from '@pitchloom/audio-engine';
import type { Chord, ChordSegment, MusicalContext } from '../model/musicalContext';
import type { Note } from '../model/note';
import type { Clip } from '../model/project';
import { convertAssetToProjectSec, convertProjectToAssetSec } from '../model/projectQueries';
import { areChordsEqual, findSegmentAt } from './chords';
import { detectClipChords } from './clipChords';
import { findFirstIndex } from './search';

/** What remains of a chord next to a correction is dropped when it is too short to tap or hear. */
const MIN_SEGMENT_SEC = 0.15;

/** A chord in project time. */
export interface LaneChord extends ChordSegment {
  /** The clip whose notes the chord was named from. */
  clipId: string;
  isCorrected: boolean;
  /** The chord that an open panel would change this one to. */
  previewChord?: Chord;
}

/** Identifies a chord of the lane across renders. */
export function getSegmentKey({ clipId, startSec, chord }: LaneChord): string {
  return [clipId, startSec, chord.root, chord.quality].join();
}

function limitSegment<Segment extends TimeRange>(
  segment: Segment,
  startSec: number,
  endSec: number,
): Segment[] {
  const limited = {
    ...segment,
    startSec: Math.max(segment.startSec, startSec),
    endSec: Math.min(segment.endSec, endSec),
  };
  return limited.endSec - limited.startSec >= MIN_SEGMENT_SEC ? [limited] : [];
}

/** Returns the parts of `segments` outside `ranges`. Both lists are ordered and free of overlaps. */
export function subtractRanges<Segment extends TimeRange>(
  segments: readonly Segment[],
  ranges: readonly TimeRange[],
): Segment[] {
  return segments.flatMap(segment => {
    const parts: Segment[] = [];
    let startSec = segment.startSec;
    let index = findFirstIndex(ranges, range => range.endSec > segment.startSec);
    for (; index < ranges.length && ranges[index].startSec < segment.endSec; index++) {
      parts.push(...limitSegment(segment, startSec, ranges[index].startSec));
      startSec = ranges[index].endSec;
    }
    return [...parts, ...limitSegment(segment, startSec, segment.endSec)];
  });
}

/** Returns `upper` with the parts of `lower` that it leaves uncovered, in time order. */
export function overlaySegments<Segment extends TimeRange>(
  lower: readonly Segment[],
  upper: readonly Segment[],
): Segment[] {
  return [...subtractRanges(lower, upper), ...upper].sort((a, b) => a.startSec - b.startSec);
}

/** Returns the clip's `detectedChords` with its corrections on top, in project time. */
export function createClipLane(clip: Clip, detectedChords: readonly ChordSegment[]): LaneChord[] {
  const segments = overlaySegments(
    detectedChords.map(segment => ({ ...segment, isCorrected: false })),
    clip.chordCorrections.map(segment => ({ ...segment, isCorrected: true })),
  );
  return segments
    .flatMap(segment => limitSegment(segment, clip.inSec, clip.outSec))
    .map(segment => ({
      ...segment,
      clipId: clip.id,
      startSec: convertAssetToProjectSec(clip, segment.startSec),
      endSec: convertAssetToProjectSec(clip, segment.endSec),
    }));
}

/** `notesByAssetId` holds the notes of each finished polyphonic analysis. */
export function createTrackLane(
  clips: readonly Clip[],
  notesByAssetId: Record<string, readonly Note[] | undefined>,
  context: MusicalContext,
): LaneChord[] {
  return clips.reduce<LaneChord[]>((lane, clip) => {
    const editedNotes = clip.noteMap.polyphonic ? clip.noteMap.notes : null;
    const notes = editedNotes ?? notesByAssetId[clip.assetId];
    if (clip.mute || !notes) return lane;
    return overlaySegments(lane, createClipLane(clip, detectClipChords(clip, notes, context)));
  }, []);
}

/** Sets `previewChord` wherever `previewLane` names another chord. */
export function markPreviewChords(
  lane: readonly LaneChord[],
  previewLane: readonly ChordSegment[],
): LaneChord[] {
  return lane.map(segment => {
    const previewChord = findSegmentAt(previewLane, (segment.startSec + segment.endSec) / 2)?.chord;
    const isChanged = previewChord && !areChordsEqual(previewChord, segment.chord);
    return isChanged ? { ...segment, previewChord } : segment;
  });
}

/** Returns a lane segment in the asset time of `clip`. */
export function convertSegmentToAsset(clip: Clip, segment: ChordSegment): ChordSegment {
  return {
    startSec: convertProjectToAssetSec(clip, segment.startSec),
    endSec: convertProjectToAssetSec(clip, segment.endSec),
    chord: segment.chord,
  };
}
