export interface FileEntry {
  name: string;
  path: string;
  byteCount: number;
}

/** All paths are absolute file system paths, never URIs. */
export interface FileSystem {
  /** Private to the app and kept by the system. */
  readonly documentDirectory: string;
  /** The system may empty it. Files in it can be shared with other apps. */
  readonly cacheDirectory: string;

  /** Also creates missing parents, and accepts an existing directory. */
  createDirectory(path: string): Promise<void>;
  /** Lists the files directly inside `directory`, without subdirectories. */
  listFiles(directory: string): Promise<FileEntry[]>;
  getByteCount(path: string): Promise<number>;
  getFreeByteCount(): Promise<number>;
  /** `destinationPath` must not exist. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Creates the file if it is absent. */
  appendBytes(path: string, bytes: ArrayBuffer): Promise<void>;
  /** Deletes a file, or a directory with its content. Accepts a missing `path`. */
  deletePath(path: string): Promise<void>;
  /** `name` is the name of a file in assets/bundled. */
  copyBundledFile(name: string, destinationPath: string): Promise<void>;
  readBundledText(name: string): Promise<string>;
}
