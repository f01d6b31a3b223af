export interface OutgoingFile {
  /** A file in the cache directory. The receiver sees its file name. */
  path: string;
  mimeType: string;
}

/** Each method resolves to false when the user dismisses the system's dialog. */
export interface Sharing {
  shareFile(file: OutgoingFile): Promise<boolean>;
  /** Saves a copy in a location that the user chooses. */
  saveFile(file: OutgoingFile): Promise<boolean>;
  shareText(text: string): Promise<boolean>;
}
