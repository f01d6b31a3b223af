import { execFileSync } from 'node:child_process';

const SAMPLE_RATE = 44100;
const HARMONIC_COUNT = 6;
const FADE_SEC = 0.02;

export interface TakeOptions {
  pitches: number[];
  /** Note `index` starts at `index * (gapSec + noteSec) + gapSec`. */
  noteSec: number;
  gapSec: number;
  repeatCount?: number;
}

/** Writes a WAV file of steady, vowel-like notes at exact MIDI pitches, with the ffmpeg command. */
export function writeSungTake(filePath: string, options: TakeOptions): void {
  const { pitches, noteSec, gapSec, repeatCount = 1 } = options;
  const notes = pitches.map((midi, index) => {
    const startSec = index * (gapSec + noteSec) + gapSec;
    const frequencyHz = 440 * 2 ** ((midi - 69) / 12);
    const harmonics = Array.from(
      { length: HARMONIC_COUNT },
      (_, order) => `sin(2*PI*${(order + 1) * frequencyHz}*t)/${order + 1}`,
    );
    const envelope = `clip(min(t-${startSec},${startSec + noteSec}-t)/${FADE_SEC},0,1)`;
    return `${envelope}*(${harmonics.join('+')})`;
  });
  const patternSec = pitches.length * (gapSec + noteSec);
  const filters = [
    `aevalsrc='0.2*(${notes.join('+')})':s=${SAMPLE_RATE}:d=${patternSec}`,
    `aloop=loop=${repeatCount - 1}:size=${Math.round(patternSec * SAMPLE_RATE)}`,
    `apad=pad_dur=${gapSec}`,
  ];
  execFileSync('ffmpeg', ['-v', 'error', '-f', 'lavfi', '-i', filters.join(), filePath]);
}
