import { execFileSync } from 'node:child_process';

// Browser tests import this file, so it uses none of Jest's globals.

export const SAMPLE_RATE = 44100;

export function runFfmpeg(args: string[]): Buffer {
  return execFileSync('ffmpeg', ['-v', 'error', ...args], { maxBuffer: Infinity });
}

/** Decodes the left channel at SAMPLE_RATE with the ffmpeg command, independently of the engine. */
export function readSamples(filePath: string): Float32Array {
  const output = ['-af', 'pan=mono|c0=c0', '-ar', String(SAMPLE_RATE), '-f', 'f32le', '-'];
  return new Float32Array(new Uint8Array(runFfmpeg(['-i', filePath, ...output])).buffer);
}
