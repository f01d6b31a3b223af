import fs from 'node:fs/promises';
import path from 'node:path';
import type { FileSystem } from '../../src/services/interfaces/FileSystem';

const BUNDLED_DIRECTORY = path.resolve('assets/bundled');

export function createNodeFileSystem(dataDirectory: string): FileSystem {
  const getByteCount = async (filePath: string) => (await fs.stat(filePath)).size;
  return {
    documentDirectory: path.join(dataDirectory, 'documents'),
    cacheDirectory: path.join(dataDirectory, 'cache'),
    async createDirectory(directory) {
      await fs.mkdir(directory, { recursive: true });
    },
    async listFiles(directory) {
      const entries = await fs.readdir(directory, { withFileTypes: true });
      return Promise.all(
        entries
          .filter(entry => entry.isFile())
          .map(async ({ name }) => {
            const filePath = path.join(directory, name);
            return { name, path: filePath, byteCount: await getByteCount(filePath) };
          }),
      );
    },
    getByteCount,
    async getFreeByteCount() {
      const { bavail, bsize } = await fs.statfs(dataDirectory);
      return bavail * bsize;
    },
    moveFile: (sourcePath, destinationPath) => fs.rename(sourcePath, destinationPath),
    appendBytes: (filePath, bytes) => fs.appendFile(filePath, new Uint8Array(bytes)),
    deletePath: filePath => fs.rm(filePath, { recursive: true, force: true }),
    copyBundledFile: (name, destinationPath) =>
      fs.copyFile(path.join(BUNDLED_DIRECTORY, name), destinationPath),
    readBundledText: name => fs.readFile(path.join(BUNDLED_DIRECTORY, name), 'utf8'),
  };
}
