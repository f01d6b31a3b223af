import type { ExportFormat, TimeRange } from '@pitchloom/audio-engine';
import type { Database } from '../interfaces/Database';

export type JobStatus = 'running' | 'done' | 'failed' | 'cancelled';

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
  recording: { fileUri: string; startSec: number };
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
export async function failInterruptedJobs(database: Database): Promise<void> {
  await database.executeQuery("UPDATE jobs SET status = 'failed' WHERE status = 'running'");
}
