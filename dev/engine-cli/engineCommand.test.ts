import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { createMediaFile, readSamples } from '../../test/support/audioFiles';
import { measureToneMidi, sliceSamples } from '../../test/support/measurements';
import { createTemporaryDirectory } from '../../test/support/temporaryDirectory';
import type { EngineJob } from './jobs';

const directory = createTemporaryDirectory();
// A3 for one second, then E4.
const inputPath = createMediaFile(
  'notes.wav',
  "aevalsrc='0.3*sin(2*PI*if(lt(t,1),220,330)*t)':d=2",
);
const outputPath = path.join(directory, 'output.wav');

function runJobs(jobs: EngineJob[]): string {
  const jobsPath = path.join(directory, 'jobs.json');
  fs.writeFileSync(jobsPath, JSON.stringify(jobs));
  return execFileSync(process.execPath, [path.join(__dirname, 'run.mjs'), jobsPath], {
    encoding: 'utf8',
    env: process.env,
    stdio: 'pipe',
  });
}

test('a failed job prints its error code and the next job still runs', () => {
  const output = runJobs([
    { command: 'export', inputPath: `${inputPath}.missing`, format: 'wav', outputPath },
    { command: 'export', inputPath, format: 'wav', outputPath },
  ]);

  expect(output).toBe('{"ok":false,"errorCode":"unreadable"}\n{"ok":true}\n');
});

test('analyse writes the notes in time order', () => {
  const outputPrefix = path.join(directory, 'analysis');

  runJobs([{ command: 'analyse', inputPath, outputPrefix }]);

  const [header, ...rows] = fs.readFileSync(`${outputPrefix}.notes.csv`, 'utf8').trim().split('\n');
  expect(header).toBe('start_sec,end_sec,midi');
  expect(rows.map(row => Math.round(Number(row.split(',')[2])))).toEqual([57, 64]);
});

test('edit changes only the notes that match both selectors', () => {
  const edits = [
    { atSec: 0.5, midiPitch: 57, pitchOffsetCents: 50 },
    { atSec: 1.5, midiPitch: 57, pitchOffsetCents: -50 },
  ];

  runJobs([{ command: 'edit', inputPath, edits, outputPath }]);

  const samples = readSamples(outputPath);
  expect(measureToneMidi(sliceSamples(samples, 0.2, 0.8), 57)).toBeCloseTo(57.5, 1);
  expect(measureToneMidi(sliceSamples(samples, 1.2, 1.8), 64)).toBeCloseTo(64.02, 1);
});
