/** Synthesises the demo song into assets/bundled. Needs the ffmpeg command. */
import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { synthesizePiano } from './piano';
import { createRandom, FRAME_COUNT, SAMPLE_RATE, type Signal } from './signal';
import { synthesizeVoice } from './voice';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/bundled');
const VOICE_SEED = 92;
const PIANO_SEED = 57;
/** Their sum leaves headroom, so the demo plays without the limiter. */
const VOICE_PEAK = 0.45;
const PIANO_PEAK = 0.42;
const BITRATE_PER_CHANNEL = 128_000;

function encodeTrack(fileName: string, channels: Signal[], peak: number): void {
  const interleaved = new Float32Array(FRAME_COUNT * channels.length).map(
    (_, index) => channels[index % channels.length][Math.floor(index / channels.length)],
  );
  const sourcePeak = interleaved.reduce((maximum, value) => Math.max(maximum, Math.abs(value)), 0);
  const options = [
    `-v error -y -f f32le -ar ${SAMPLE_RATE} -ac ${channels.length} -i pipe:0`,
    `-c:a aac -b:a ${BITRATE_PER_CHANNEL * channels.length} -bitexact -movflags +faststart`,
  ].flatMap(group => group.split(' '));
  execFileSync('ffmpeg', [...options, path.join(OUTPUT_DIRECTORY, fileName)], {
    input: interleaved.map(value => (value * peak) / sourcePeak),
  });
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
encodeTrack('demo_vocal.m4a', [synthesizeVoice(createRandom(VOICE_SEED))], VOICE_PEAK);
encodeTrack('demo_piano.m4a', synthesizePiano(createRandom(PIANO_SEED)), PIANO_PEAK);
