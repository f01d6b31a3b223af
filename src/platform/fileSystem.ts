import * as NativeFiles from '@dr.pogodin/react-native-fs';
import type { SystemCalls } from '@pitchloom/system';
import { Platform } from 'react-native';
import type { FileSystem } from '../services/interfaces/FileSystem';

type BundledFiles = Pick<FileSystem, 'copyBundledFile' | 'readBundledText'>;

/** Gradle merges assets/bundled into the root of the APK's assets. */
const androidBundledFiles: BundledFiles = {
  copyBundledFile: (name, destinationPath) => NativeFiles.copyFileAssets(name, destinationPath),
  readBundledText: name => NativeFiles.readFileAssets(name, 'utf8'),
};

/** Xcode copies assets/bundled into the app as a directory. */
const getIosBundledPath = (name: string) => `${NativeFiles.MainBundlePath}/bundled/${name}`;

const iosBundledFiles: BundledFiles = {
  copyBundledFile: (name, destinationPath) =>
    NativeFiles.copyFile(getIosBundledPath(name), destinationPath),
  readBundledText: name => NativeFiles.readFile(getIosBundledPath(name), 'utf8'),
};

export function createFileSystem(systemCalls: SystemCalls): FileSystem {
  return {
    ...(Platform.OS === 'ios' ? iosBundledFiles : androidBundledFiles),
    documentDirectory: NativeFiles.DocumentDirectoryPath,
    cacheDirectory: NativeFiles.CachesDirectoryPath,

    createDirectory: path => NativeFiles.mkdir(path),
    getByteCount: async path => (await NativeFiles.stat(path)).size,
    getFreeByteCount: async () => (await NativeFiles.getFSInfo()).freeSpace,
    moveFile: (sourcePath, destinationPath) => NativeFiles.moveFile(sourcePath, destinationPath),
    appendBytes: (path, bytes) => systemCalls.appendBytes(path, bytes),

    async listFiles(directory) {
      const entries = await NativeFiles.readDir(directory);
      return entries
        .filter(entry => entry.isFile())
        .map(({ name, size }) => ({ name, path: `${directory}/${name}`, byteCount: size }));
    },

    async deletePath(path) {
      if (await NativeFiles.exists(path)) {
        await NativeFiles.unlink(path);
      }
    },
  };
}
