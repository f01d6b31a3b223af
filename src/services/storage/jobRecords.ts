import type { ExportFormat, TimeRange } from '@pitchloom/audio-engine';
import { getErrorCode } from '../AppError';
import { logFailure } from '../diagnosticLog';
import type { Database } from '../interfaces/Database';

/** `interrupted` is a job that ended with its process and that the user has not been shown. */
export type JobStatus = 'running' | 'done' | 'failed' | 'cancelled' | 'interrupted';

export interface ExportSettings {
  format: ExportFormat;
  sampleRate: number;
  bitrateKbps: number;
  range?: TimeRange;
  /** Without the extension. */
  fileName: string;
}

/** What each kind of job needs to run again, or to be recovered, after the process ends. */
export interface JobData {
  export: ExportSettings;
  separation: { clipId: string; karaokeEnabled: boolean };
  recording: { assetId: string; fileUri: string; startSec: number; trackName: string };
}

export interface JobRecord<Kind extends keyof JobData> {
  status: JobStatus;
  data: JobData[Kind];
}

/** A project stores its most recent job of each kind. */
export async function saveJobRecord<Kind extends keyof JobData>(
  database: Database,
  projectId: string,
  kind: Kind,
  { status, data }: JobRecord<Kind>,
): Promise<void> {
  await database.executeQuery(
    'INSERT OR REPLACE INTO jobs (project_id, kind, status, data) VALUES (?, ?, ?, ?)',
    [projectId, kind, status, JSON.stringify(data)],
  );
}

export async function loadJobRecord<Kind extends keyof JobData>(
  database: Database,
  projectId: string,
  kind: Kind,
): Promise<JobRecord<Kind> | undefined> {
  const [row] = await database.executeQuery<{ status: JobStatus; data: string }>(
    'SELECT status, data FROM jobs WHERE project_id = ? AND kind = ?',
    [projectId, kind],
  );
  return row && { status: row.status, data: JSON.parse(row.data) };
}

/** Called at launch, when a job that is still marked as running has ended with its process. */
export async function markInterruptedJobs(database: Database): Promise<void> {
  await database.executeQuery("UPDATE jobs SET status = 'interrupted' WHERE status = 'running'");
}

/** Runs a job and records its status. A failure to write the record does not stop the job. */
export async function runRecordedJob<Kind extends keyof JobData, Result>(
  database: Database,
  projectId: string,
  { kind, data }: { kind: Kind; data: JobData[Kind] },
  runJob: () => Promise<Result>,
): Promise<Result> {
  const saveStatus = (status: JobStatus) =>
    saveJobRecord(database, projectId, kind, { status, data }).catch(error =>
      logFailure('saveJobRecord', error),
    );
  await saveStatus('running');
  try {
    const result = await runJob();
    await saveStatus('done');
    return result;
  } catch (error) {
    await saveStatus(getErrorCode(error) === 'cancelled' ? 'cancelled' : 'failed');
    throw error;
  }
}

/** Returns the data of an interrupted job once, and marks that job as failed. */
export async function takeInterruptedJob<Kind extends keyof JobData>(
  database: Database,
  projectId: string,
  kind: Kind,
): Promise<JobData[Kind] | undefined> {
  const record = await loadJobRecord(database, projectId, kind);
  if (record?.status !== 'interrupted') return undefined;
  await saveJobRecord(database, projectId, kind, { ...record, status: 'failed' });
  return record.data;
}
