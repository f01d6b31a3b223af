import fs from 'node:fs';
import path from 'node:path';
import type { Analysis } from '../../src/model/analysis';

function convertMidiToHz(midi: number): number {
  return 440 * 2 ** ((midi - 69) / 12);
}

function writeCsv(filePath: string, header: string, rows: string[]): void {
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, `${[header].concat(rows).join('\n')}\n`);
}

export function writeNotesCsv(filePath: string, { notes }: Analysis): void {
  const rows = notes.map(({ startSec, lengthSec, detectedMidi }) =>
    [startSec, startSec + lengthSec, detectedMidi].map(value => value.toFixed(6)).join(','),
  );
  writeCsv(filePath, 'start_sec,end_sec,midi', rows);
}

export function writePitchCsv(filePath: string, { pitchMidi, frameSec }: Analysis): void {
  const rows = Array.from(pitchMidi, (midi, index) => {
    const frequencyHz = midi > 0 ? convertMidiToHz(midi) : 0;
    return `${(index * frameSec).toFixed(6)},${frequencyHz.toFixed(3)}`;
  });
  writeCsv(filePath, 'time_sec,frequency_hz', rows);
}
