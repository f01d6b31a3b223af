import { createId } from '../../model/id';
import { getAsset, listClips } from '../../model/projectQueries';
import type { ProjectSummary } from '../../model/projectSummary';
import type { Database } from '../interfaces/Database';
import { loadProject } from './projectReader';
import { saveProject } from './projectWriter';

interface SummaryRow {
  id: string;
  title: string;
  updated_at: number;
  is_draft: number;
  is_unreadable: number;
  thumbnail: string | null;
}

const EMPTY_THUMBNAIL = { durationSec: 0, trackCount: 0, colorIndex: 0, peaks: [], bars: [] };

/** Lists the projects, newest first. */
export async function listProjects(database: Database): Promise<ProjectSummary[]> {
  const rows = await database.executeQuery<SummaryRow>(
    `SELECT id, title, updated_at, is_draft, is_unreadable,
        CASE WHEN json_valid(thumbnail) THEN thumbnail END AS thumbnail
      FROM projects ORDER BY updated_at DESC`,
  );
  return rows.map(row => ({
    id: row.id,
    title: row.title,
    updatedAt: row.updated_at,
    isDraft: row.is_draft === 1,
    isUnreadable: row.is_unreadable === 1,
    thumbnail: row.thumbnail ? JSON.parse(row.thumbnail) : EMPTY_THUMBNAIL,
  }));
}

export async function renameProject(database: Database, projectId: string, title: string) {
  await database.executeQuery('UPDATE projects SET title = ? WHERE id = ?', [title, projectId]);
}

export async function markProjectUnreadable(
  database: Database,
  projectId: string,
  isUnreadable: boolean,
) {
  await database.executeQuery('UPDATE projects SET is_unreadable = ? WHERE id = ?', [
    Number(isUnreadable),
    projectId,
  ]);
}

/** The copy shares the assets of its clips, keeps the edits and has no history. */
export async function duplicateProject(database: Database, projectId: string, title: string) {
  const { project: original } = await loadProject(database, projectId);
  const now = Date.now();
  const project = {
    ...original,
    id: createId(),
    title,
    createdAt: now,
    updatedAt: now,
    isDraft: true,
    assets: Object.fromEntries(
      listClips(original).map(({ assetId }) => [assetId, getAsset(original, assetId)]),
    ),
  };
  await saveProject(
    database,
    { project, appliedSeq: 0, lastSeq: 0, unsavedEntries: [] },
    undefined,
  );
}

/** Deletes the project and the asset rows that no other project uses. Returns their `fileUri`s. */
export async function deleteProjectRows(database: Database, projectId: string): Promise<string[]> {
  const unsharedAssets = await database.executeQuery<{ id: string; file_uri: string }>(
    `SELECT id, file_uri FROM assets JOIN project_assets AS own ON own.asset_id = id
      WHERE own.project_id = ? AND NOT EXISTS (
        SELECT 1 FROM project_assets WHERE asset_id = id AND project_id != own.project_id)`,
    [projectId],
  );
  await database.executeTransaction([
    { sql: 'DELETE FROM projects WHERE id = ?', params: [projectId] },
    ...unsharedAssets.map(({ id }) => ({ sql: 'DELETE FROM assets WHERE id = ?', params: [id] })),
  ]);
  return unsharedAssets.map(row => row.file_uri);
}
