import type { ExternalFile } from '@pitchloom/system';
import type { AssetSource } from '../model/asset';
import type { IncomingFile } from '../services/interfaces/ImportSources';
import type { Unsubscribe } from '../services/interfaces/Unsubscribe';
import type { ReceiveFile } from './fileReceiver';

type IncomingFileListener = (file: IncomingFile) => void;

/**
 * Copies each file at once, because Android's read permission ends with the activity, and holds it
 * while nothing listens. Importing consumes a file, so only the newest listener receives it.
 */
export function createIncomingFileQueue(receiveFile: ReceiveFile) {
  const heldFiles: IncomingFile[] = [];
  let listeners: IncomingFileListener[] = [];

  function deliverFiles(): void {
    const listener = listeners[listeners.length - 1];
    if (listener) {
      heldFiles.splice(0).forEach(file => listener(file));
    }
  }

  return {
    async addFile(file: ExternalFile, source: AssetSource): Promise<void> {
      const unreadableFile = { path: '', name: file.name, source };
      const incomingFile = await receiveFile(file, source).catch(() => unreadableFile);
      heldFiles.push(incomingFile);
      deliverFiles();
    },

    addListener(listener: IncomingFileListener): Unsubscribe {
      listeners.push(listener);
      deliverFiles();
      return () => {
        listeners = listeners.filter(other => other !== listener);
      };
    },
  };
}
