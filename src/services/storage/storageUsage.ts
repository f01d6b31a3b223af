import type { FileEntry } from '../interfaces/FileSystem';
import type { Services } from '../interfaces/Services';
import { getDirectories } from './directories';

/** Sizes in bytes. */
export interface StorageUsage {
  audio: number;
  /** The database, note analyses and waveform peaks. */
  edits: number;
  /** Decoded audio, which `clearCache` deletes and the engine rebuilds on demand. */
  cache: number;
  total: number;
  free: number;
}

function sumByteCounts(entries: Pick<FileEntry, 'byteCount'>[]): number {
  return entries.reduce((sum, entry) => sum + entry.byteCount, 0);
}

export async function measureStorageUsage({
  database,
  files,
}: Pick<Services, 'database' | 'files'>): Promise<StorageUsage> {
  const directories = getDirectories(files);
  const [assetFiles, analysisFiles, cacheFiles, databaseSizes, free] = await Promise.all([
    files.listFiles(directories.assets),
    files.listFiles(directories.analyses),
    // The system may have deleted the cache directory.
    files.listFiles(directories.pcmCache).catch(() => []),
    database.executeQuery<{ byteCount: number }>(
      'SELECT page_count * page_size AS byteCount FROM pragma_page_count, pragma_page_size',
    ),
    files.getFreeByteCount(),
  ]);
  const audio = sumByteCounts(assetFiles);
  const cache = sumByteCounts(cacheFiles.filter(({ name }) => name.endsWith('.pcm')));
  const total = audio + sumByteCounts([...analysisFiles, ...cacheFiles, ...databaseSizes]);
  return { audio, edits: total - audio - cache, cache, total, free };
}

export function clearCache({ engine }: Pick<Services, 'engine'>): Promise<void> {
  return engine.trimCache(0);
}
