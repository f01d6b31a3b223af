import type { AssetSource } from '../../model/asset';
import type { Unsubscribe } from './Unsubscribe';

/** A temporary copy that the app owns. Importing it moves or deletes it. */
export interface IncomingFile {
  path: string;
  /** The file's name as the user knows it, with its extension. */
  name: string;
  source: AssetSource;
}

/** The methods that return a file resolve to null when the user cancels or there is none. */
export interface ImportSources {
  pickFile(): Promise<IncomingFile | null>;
  pickVideo(): Promise<IncomingFile | null>;
  hasClipboardAudio(): Promise<boolean>;
  readClipboardAudio(): Promise<IncomingFile | null>;
  /**
   * Receives files that other apps share or open, including one that launched the app. A file that
   * could not be copied arrives with an empty `path`.
   */
  addIncomingFileListener(listener: (file: IncomingFile) => void): Unsubscribe;
}
