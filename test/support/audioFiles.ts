import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { runFfmpeg } from './ffmpeg';
import { createTemporaryDirectory } from './temporaryDirectory';

export { readSamples, SAMPLE_RATE } from './ffmpeg';

/** Writes FFmpeg filter `sources`, such as `sine=440:d=3`, to a file in the format of `name`. */
export function createMediaFile(name: string, ...sources: string[]): string {
  const filePath = path.join(createTemporaryDirectory(), name);
  runFfmpeg([...sources.flatMap(source => ['-f', 'lavfi', '-i', source]), filePath]);
  return filePath;
}

export function probeFile(filePath: string): { codec_name: string; sample_rate: string } {
  const args = ['-v', 'error', '-show_streams', '-of', 'json', filePath];
  return JSON.parse(execFileSync('ffprobe', args, { encoding: 'utf8' })).streams[0];
}
