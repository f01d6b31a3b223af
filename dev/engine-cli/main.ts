import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { getErrorCode } from '../../src/services/AppError';
import { loadEngineAddon } from '../node-addon/loadEngineAddon';
import type { EngineJob } from './jobs';
import { runJob } from './runJob';

const KEEP_ALIVE_INTERVAL_MS = 60_000;

/** Exits the process with the cause if `jobsPath` cannot be read as JSON. */
function readJobs(jobsPath: string): EngineJob[] {
  try {
    return JSON.parse(fs.readFileSync(jobsPath, 'utf8'));
  } catch (error) {
    console.error(`Cannot read the jobs in ${jobsPath}: ${error}`);
    process.exit(2);
  }
}

/** Runs the array of jobs in the JSON file that `args` names, and prints one result line for each. */
export async function runCommandLine(args: string[]): Promise<void> {
  if (args.length !== 1) {
    console.error('Usage: npm run --silent engine -- JOBS.json');
    process.exitCode = 2;
    return;
  }
  const jobs = readJobs(args[0]);
  const engine = loadEngineAddon().createEngine();
  // A pending engine call does not keep the event loop alive.
  const keepAliveTimer = setInterval(() => {}, KEEP_ALIVE_INTERVAL_MS);
  for (const job of jobs) {
    const scratchDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'pitchloom-'));
    try {
      await runJob(engine, job, scratchDirectory);
      console.log(JSON.stringify({ ok: true }));
    } catch (error) {
      console.error(String(error));
      console.log(JSON.stringify({ ok: false, errorCode: getErrorCode(error) }));
    } finally {
      fs.rmSync(scratchDirectory, { recursive: true });
    }
  }
  clearInterval(keepAliveTimer);
  engine.dispose();
}
