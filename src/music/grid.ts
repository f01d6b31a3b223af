import type { MusicalContext } from '../model/musicalContext';

/** `bpm` counts the time signature's denominator: eighth notes in 6/8. */
export type GridContext = Pick<
  MusicalContext,
  'bpm' | 'gridOffsetSec' | 'beatsPerBar' | 'beatUnit'
>;

/** Divisions of a whole note. 12 and 24 are eighth-note and sixteenth-note triplets. */
export type GridDivision = 4 | 8 | 12 | 16 | 24 | 32;

export interface BeatLine {
  timeSec: number;
  barNumber: number;
  /** 0 is the downbeat. */
  beatIndex: number;
}

export function getBeatSec(grid: GridContext): number {
  'worklet';
  return 60 / grid.bpm;
}

export function getBarSec(grid: GridContext): number {
  'worklet';
  return getBeatSec(grid) * grid.beatsPerBar;
}

/** Returns the start of bar 1: the first downbeat at or after time 0. A pickup is bar 0. */
export function getFirstDownbeatSec(grid: GridContext): number {
  'worklet';
  const barSec = getBarSec(grid);
  // A downbeat that was detected marginally before time 0 still starts bar 1.
  const toleranceSec = 0.05;
  return grid.gridOffsetSec - barSec * Math.floor((grid.gridOffsetSec + toleranceSec) / barSec);
}

/** Returns the beats in the half-open range of project time. */
export function listBeatLines(grid: GridContext, startSec: number, endSec: number): BeatLine[] {
  'worklet';
  const beatSec = getBeatSec(grid);
  const originSec = getFirstDownbeatSec(grid);
  const lines: BeatLine[] = [];
  const firstBeat = Math.ceil((startSec - originSec) / beatSec);
  for (let beat = firstBeat; originSec + beat * beatSec < endSec; beat++) {
    const barIndex = Math.floor(beat / grid.beatsPerBar);
    lines.push({
      timeSec: originSec + beat * beatSec,
      barNumber: barIndex + 1,
      beatIndex: beat - barIndex * grid.beatsPerBar,
    });
  }
  return lines;
}

function getDivisionSec(grid: GridContext, division: GridDivision): number {
  'worklet';
  return (getBeatSec(grid) * grid.beatUnit) / division;
}

/** Returns the nearest grid line. Lines restart at each downbeat, which matters in 7/8. */
export function snapToGrid(timeSec: number, grid: GridContext, division: GridDivision): number {
  'worklet';
  const barSec = getBarSec(grid);
  const stepSec = getDivisionSec(grid, division);
  const barStartSec =
    grid.gridOffsetSec + barSec * Math.floor((timeSec - grid.gridOffsetSec) / barSec);
  const lineSec = barStartSec + stepSec * Math.round((timeSec - barStartSec) / stepSec);
  const barEndSec = barStartSec + barSec;
  return barEndSec - timeSec < Math.abs(lineSec - timeSec) ? barEndSec : lineSec;
}
