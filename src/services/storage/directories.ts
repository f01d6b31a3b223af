import type { FileSystem } from '../interfaces/FileSystem';

/** Relative to the document directory; the first part of every `AudioAsset.fileUri`. */
export const ASSET_DIRECTORY_NAME = 'assets';

export function getDirectories({ documentDirectory, cacheDirectory }: FileSystem) {
  return {
    assets: `${documentDirectory}/${ASSET_DIRECTORY_NAME}`,
    analyses: `${documentDirectory}/analyses`,
    pcmCache: `${cacheDirectory}/pcm`,
    /** Exports, uploads and other files that the next launch deletes. */
    temporary: `${cacheDirectory}/temporary`,
  };
}
