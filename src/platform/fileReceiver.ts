import type { ExternalFile } from '@pitchloom/system';
import type { AssetSource } from '../model/asset';
import { createId } from '../model/id';
import type { FileSystem } from '../services/interfaces/FileSystem';
import type { IncomingFile } from '../services/interfaces/ImportSources';
import { convertUriToPath, isFileUri } from './fileUri';

export type ReceiveFile = (file: ExternalFile, source: AssetSource) => Promise<IncomingFile>;

/**
 * Returns a function that brings a file into the cache under a unique name. A `file:` URI names a
 * copy that the system or a picker made for this app, so it is moved; a `content:` URI is copied.
 */
export function createFileReceiver(
  files: Pick<FileSystem, 'cacheDirectory' | 'createDirectory' | 'moveFile' | 'deletePath'>,
  copyContent: (uri: string, destinationPath: string) => Promise<void>,
): ReceiveFile {
  const directory = `${files.cacheDirectory}/incoming`;
  // Files that an earlier launch received and never imported. A failure only leaves them in place.
  const cleanup = files.deletePath(directory).catch(() => {});

  return async ({ uri, name }, source) => {
    const path = `${directory}/${createId()}`;
    await cleanup;
    await files.createDirectory(directory);
    try {
      await (isFileUri(uri) ? files.moveFile(convertUriToPath(uri), path) : copyContent(uri, path));
    } catch (error) {
      await files.deletePath(path);
      throw error;
    }
    return { path, name, source };
  };
}
