import type { TimeRange } from '@pitchloom/audio-engine';
import { clampNumber } from '../../model/limits';
import { getMusicalContext, type Clip, type Project } from '../../model/project';
import { getClipEndSec, getProjectDurationSec } from '../../model/projectQueries';
import { getBarSec, getFirstDownbeatSec } from '../../music/grid';
import type { RangeEdge } from '../../reducers/clipTiming';
import type { Playback } from '../../services/project/Playback';

export const MIN_LOOP_SEC = 0.25;
const DEFAULT_LOOP_BAR_COUNT = 4;

export function moveLoopEdge(loop: TimeRange, edge: RangeEdge, timeSec: number): TimeRange {
  'worklet';
  const { startSec, endSec } = loop;
  return edge === 'start'
    ? { startSec: clampNumber(timeSec, 0, Math.max(0, endSec - MIN_LOOP_SEC)), endSec }
    : { startSec, endSec: Math.max(timeSec, startSec + MIN_LOOP_SEC) };
}

export function getClipLoop(clip: Clip): TimeRange {
  const { startSec } = clip;
  return { startSec, endSec: Math.max(getClipEndSec(clip), startSec + MIN_LOOP_SEC) };
}

/** Returns four bars from the playhead's bar, within the project. */
export function createDefaultLoop(project: Project, playheadSec: number): TimeRange {
  const context = getMusicalContext(project);
  const barSec = getBarSec(context);
  const originSec = getFirstDownbeatSec(context);
  const durationSec = getProjectDurationSec(project);
  const anchorSec = Math.min(playheadSec, durationSec - barSec);
  const barIndex = Math.max(0, Math.floor((anchorSec - originSec) / barSec));
  const startSec = originSec + barIndex * barSec;
  const endSec = Math.min(durationSec, startSec + DEFAULT_LOOP_BAR_COUNT * barSec);
  return endSec - startSec < barSec
    ? { startSec: 0, endSec: Math.max(durationSec, MIN_LOOP_SEC) }
    : { startSec: Math.max(0, startSec), endSec };
}

/** Loops the previous region, or the default one if there is none inside the project. */
export function enableLoop(playback: Playback, project: Project): void {
  const { loopRange, positionSec } = playback.store.getState();
  const isUsable = loopRange && loopRange.startSec < getProjectDurationSec(project);
  playback.setProjectLoop(isUsable ? loopRange : createDefaultLoop(project, positionSec), true);
}
