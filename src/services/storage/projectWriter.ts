import type { Clip, Project, Track } from '../../model/project';
import { createThumbnail } from '../../model/projectSummary';
import type { HistoryState } from '../../reducers/history';
import type { Database, SqlStatement } from '../interfaces/Database';

interface ClipRow {
  clip: Clip;
  trackId: string;
  position: number;
}

function createProjectStatement({ project, appliedSeq }: HistoryState): SqlStatement {
  const { id, title, updatedAt, isDraft, tracks: _tracks, assets: _assets, ...data } = project;
  return {
    sql: `INSERT INTO projects (id, title, updated_at, is_draft, applied_seq, thumbnail, data)
      VALUES (?, ?, ?, ?, ?, ?, ?)
      ON CONFLICT DO UPDATE SET title = excluded.title, updated_at = excluded.updated_at,
        is_draft = excluded.is_draft, applied_seq = excluded.applied_seq,
        thumbnail = excluded.thumbnail, data = excluded.data`,
    params: [
      id,
      title,
      updatedAt,
      Number(isDraft),
      appliedSeq,
      JSON.stringify(createThumbnail(project)),
      JSON.stringify(data),
    ],
  };
}

function createAssetStatements(project: Project, saved: Project | undefined): SqlStatement[] {
  return Object.values(project.assets)
    .filter(asset => !saved?.assets[asset.id])
    .flatMap(({ id, fileUri, ...data }) => [
      {
        sql: 'INSERT OR IGNORE INTO assets (id, file_uri, data) VALUES (?, ?, ?)',
        params: [id, fileUri, JSON.stringify(data)],
      },
      {
        sql: 'INSERT OR IGNORE INTO project_assets (project_id, asset_id) VALUES (?, ?)',
        params: [project.id, id],
      },
    ]);
}

function createTrackStatements(projectId: string, tracks: Track[]): SqlStatement[] {
  return [
    { sql: 'DELETE FROM tracks WHERE project_id = ?', params: [projectId] },
    ...tracks.map(({ id, clips: _clips, ...data }, position) => ({
      sql: 'INSERT INTO tracks (project_id, id, position, data) VALUES (?, ?, ?, ?)',
      params: [projectId, id, position, JSON.stringify(data)],
    })),
  ];
}

function indexClipRows(tracks: Track[]): Map<string, ClipRow> {
  const rows = tracks.flatMap(track =>
    track.clips.map((clip, position) => ({ clip, trackId: track.id, position })),
  );
  return new Map(rows.map(row => [row.clip.id, row]));
}

function createClipRowStatements(projectId: string, row: ClipRow, saved: ClipRow | undefined) {
  const { id, noteMap, ...data } = row.clip;
  const statements: SqlStatement[] = [];
  if (
    row.clip !== saved?.clip ||
    row.trackId !== saved.trackId ||
    row.position !== saved.position
  ) {
    statements.push({
      sql: `INSERT INTO clips (project_id, id, track_id, position, data) VALUES (?, ?, ?, ?, ?)
        ON CONFLICT DO UPDATE SET track_id = excluded.track_id, position = excluded.position,
          data = excluded.data`,
      params: [projectId, id, row.trackId, row.position, JSON.stringify(data)],
    });
  }
  if (noteMap !== saved?.clip.noteMap) {
    statements.push({
      sql: 'INSERT OR REPLACE INTO note_maps (project_id, clip_id, data) VALUES (?, ?, ?)',
      params: [projectId, id, JSON.stringify(noteMap)],
    });
  }
  return statements;
}

function createClipStatements(project: Project, saved: Project | undefined): SqlStatement[] {
  const rows = indexClipRows(project.tracks);
  const savedRows = indexClipRows(saved?.tracks ?? []);
  const deletions = [...savedRows.keys()]
    .filter(clipId => !rows.has(clipId))
    .map(clipId => ({
      sql: 'DELETE FROM clips WHERE project_id = ? AND id = ?',
      params: [project.id, clipId],
    }));
  const writes = [...rows.values()].flatMap(row =>
    createClipRowStatements(project.id, row, savedRows.get(row.clip.id)),
  );
  return [...deletions, ...writes];
}

function createHistoryStatements({ project, lastSeq, unsavedEntries }: HistoryState) {
  return [
    {
      sql: 'DELETE FROM history_entries WHERE project_id = ? AND seq > ?',
      params: [project.id, lastSeq],
    },
    ...unsavedEntries.map(({ seq, label, patch, inverse }) => ({
      sql: `INSERT OR REPLACE INTO history_entries (project_id, seq, label, patch, inverse)
        VALUES (?, ?, ?, ?, ?)`,
      params: [project.id, seq, label, JSON.stringify(patch), JSON.stringify(inverse)],
    })),
  ];
}

/**
 * Writes `state` in one transaction. `savedProject` is what storage holds now, or undefined for a
 * new project; clips and note maps that are identical in both are not written.
 */
export function saveProject(
  database: Database,
  state: HistoryState,
  savedProject: Project | undefined,
): Promise<void> {
  const { project } = state;
  return database.executeTransaction([
    createProjectStatement(state),
    ...createAssetStatements(project, savedProject),
    ...createTrackStatements(project.id, project.tracks),
    ...createClipStatements(project, savedProject),
    ...createHistoryStatements(state),
  ]);
}
