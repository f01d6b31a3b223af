import type { ImportSources, IncomingFile } from '../../src/services/interfaces/ImportSources';
import { Emitter } from './Emitter';

export class FakeImportSources implements ImportSources {
  /** The result of the next file or video picker. */
  pickedFile: IncomingFile | null = null;
  clipboardFile: IncomingFile | null = null;
  /** A shared or opened file that launches the app. */
  launchFile: IncomingFile | null = null;
  readonly incomingFiles = new Emitter<IncomingFile>();

  pickFile = async () => this.pickedFile;
  pickVideo = async () => this.pickedFile;
  hasClipboardAudio = async () => this.clipboardFile !== null;
  readClipboardAudio = async () => this.clipboardFile;

  addIncomingFileListener(listener: (file: IncomingFile) => void) {
    const { launchFile } = this;
    this.launchFile = null;
    if (launchFile) setTimeout(() => listener(launchFile));
    return this.incomingFiles.addListener(listener);
  }
}
