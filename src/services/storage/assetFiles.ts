import { createId } from '../../model/id';
import type { Services } from '../interfaces/Services';
import { ASSET_DIRECTORY_NAME, getDirectories } from './directories';

type StorageServices = Pick<Services, 'database' | 'engine' | 'files'>;

export interface AssetLocation {
  id: string;
  fileUri: string;
  path: string;
}

export function getAssetPath({ files }: Pick<Services, 'files'>, fileUri: string): string {
  return `${files.documentDirectory}/${fileUri}`;
}

/** The file has no extension: the engine identifies a format by its content. */
export function createAssetLocation(services: Pick<Services, 'files'>): AssetLocation {
  const id = createId();
  const fileUri = `${ASSET_DIRECTORY_NAME}/${id}`;
  return { id, fileUri, path: getAssetPath(services, fileUri) };
}

export async function deleteAssetFiles(services: StorageServices, fileUri: string): Promise<void> {
  const path = getAssetPath(services, fileUri);
  await services.engine.deleteDerivedFiles(path);
  await services.files.deletePath(path);
}

/**
 * Deletes what an interrupted import, separation or deletion left behind, and keeps unfinished
 * takes. Must finish before any new asset is created, because an unsaved asset has no row.
 */
export async function deleteOrphanedAssetFiles(services: StorageServices): Promise<void> {
  const rows = await services.database.executeQuery<{ file_uri: string }>(
    `SELECT file_uri FROM assets
      UNION SELECT json_extract(data, '$.fileUri') FROM jobs
        WHERE kind = 'recording' AND status = 'interrupted'`,
  );
  const usedFileUris = new Set(rows.map(row => row.file_uri));
  for (const { name } of await services.files.listFiles(getDirectories(services.files).assets)) {
    const fileUri = `${ASSET_DIRECTORY_NAME}/${name}`;
    if (!usedFileUris.has(fileUri)) await deleteAssetFiles(services, fileUri);
  }
}
