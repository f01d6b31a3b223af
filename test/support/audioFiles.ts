import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { createTemporaryDirectory } from './temporaryDirectory';

export const SAMPLE_RATE = 44100;

function runFfmpeg(args: string[]): Buffer {
  return execFileSync('ffmpeg', ['-v', 'error', ...args], { maxBuffer: Infinity });
}

/** Writes FFmpeg filter `sources`, such as `sine=440:d=3`, to a file in the format of `name`. */
export function createMediaFile(name: string, ...sources: string[]): string {
  const filePath = path.join(createTemporaryDirectory(), name);
  runFfmpeg([...sources.flatMap(source => ['-f', 'lavfi', '-i', source]), filePath]);
  return filePath;
}

/** Decodes the left channel at SAMPLE_RATE with the ffmpeg command, independently of the engine. */
export function readSamples(filePath: string): Float32Array {
  const output = ['-af', 'pan=mono|c0=c0', '-ar', String(SAMPLE_RATE), '-f', 'f32le', '-'];
  return new Float32Array(new Uint8Array(runFfmpeg(['-i', filePath, ...output])).buffer);
}

export function probeFile(filePath: string): { codec_name: string; sample_rate: string } {
  const args = ['-v', 'error', '-show_streams', '-of', 'json', filePath];
  return JSON.parse(execFileSync('ffprobe', args, { encoding: 'utf8' })).streams[0];
}
