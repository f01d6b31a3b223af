import type { AudioAsset } from '../../model/asset';
import type { Clip, Project, Track } from '../../model/project';
import { getAsset, listClips } from '../../model/projectQueries';
import type { HistoryEntry, HistoryState } from '../../reducers/history';
import type { Database } from '../interfaces/Database';

interface DataRow {
  id: string;
  data: string;
}

interface ProjectRow extends DataRow {
  title: string;
  updated_at: number;
  is_draft: number;
  applied_seq: number;
  last_seq: number | null;
}

async function loadTracks(database: Database, projectId: string): Promise<Track[]> {
  const trackRows = await database.executeQuery<DataRow>(
    'SELECT id, data FROM tracks WHERE project_id = ? ORDER BY position',
    [projectId],
  );
  const clipRows = await database.executeQuery<DataRow & { track_id: string; note_map: string }>(
    `SELECT id, track_id, clips.data, note_maps.data AS note_map FROM clips
      JOIN note_maps ON note_maps.project_id = clips.project_id AND clip_id = id
      WHERE clips.project_id = ? ORDER BY position`,
    [projectId],
  );
  return trackRows.map<Track>(trackRow => ({
    ...JSON.parse(trackRow.data),
    id: trackRow.id,
    clips: clipRows
      .filter(row => row.track_id === trackRow.id)
      .map<Clip>(row => ({
        ...JSON.parse(row.data),
        id: row.id,
        noteMap: JSON.parse(row.note_map),
      })),
  }));
}

async function loadAssets(database: Database, projectId: string): Promise<Project['assets']> {
  const rows = await database.executeQuery<DataRow & { file_uri: string }>(
    `SELECT id, file_uri, data FROM assets JOIN project_assets ON asset_id = id
      WHERE project_id = ? ORDER BY assets.rowid`,
    [projectId],
  );
  const assets = rows.map<AudioAsset>(row => ({
    ...JSON.parse(row.data),
    id: row.id,
    fileUri: row.file_uri,
  }));
  return Object.fromEntries(assets.map(asset => [asset.id, asset]));
}

/** Reads no history entry, so the time to open does not grow with the history. */
export async function loadProject(database: Database, projectId: string): Promise<HistoryState> {
  const [row] = await database.executeQuery<ProjectRow>(
    `SELECT *, (SELECT MAX(seq) FROM history_entries WHERE project_id = id) AS last_seq
      FROM projects WHERE id = ?`,
    [projectId],
  );
  if (!row) throw new Error(`Storage has no project with projectId ${projectId}`);
  const project: Project = {
    ...JSON.parse(row.data),
    id: row.id,
    title: row.title,
    updatedAt: row.updated_at,
    isDraft: row.is_draft === 1,
    tracks: await loadTracks(database, projectId),
    assets: await loadAssets(database, projectId),
  };
  // getAsset throws for a clip whose asset row is missing.
  listClips(project).forEach(clip => getAsset(project, clip.assetId));
  return { project, appliedSeq: row.applied_seq, lastSeq: row.last_seq ?? 0, unsavedEntries: [] };
}

export async function loadHistoryEntry(
  database: Database,
  projectId: string,
  seq: number,
): Promise<HistoryEntry> {
  const [row] = await database.executeQuery<Record<'label' | 'patch' | 'inverse', string>>(
    'SELECT label, patch, inverse FROM history_entries WHERE project_id = ? AND seq = ?',
    [projectId, seq],
  );
  if (!row) throw new Error(`Project ${projectId} has no history entry with seq ${seq}`);
  return { seq, label: row.label, patch: JSON.parse(row.patch), inverse: JSON.parse(row.inverse) };
}
