import { copyFile } from '@dr.pogodin/react-native-fs';
import type { AudioClipboard } from '@pitchloom/system';
import { pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import type { FileSystem } from '../services/interfaces/FileSystem';
import type { ImportSources } from '../services/interfaces/ImportSources';
import { awaitDocumentDialog } from './documentDialog';
import { observeExternalFiles } from './externalFileEvents';
import { createFileReceiver } from './fileReceiver';
import { createIncomingFileQueue } from './incomingFileQueue';

/** Android gives some Ogg files a MIME type outside `audio/*`. */
const EXTRA_FILE_TYPES = Platform.OS === 'android' ? ['application/ogg'] : [];

/** On Android the image picker copies a video three times and returns one of the copies. */
const IMAGE_PICKER_COPY_PREFIX = 'rn_image_picker_lib_temp_';

export function createImportSources(files: FileSystem, clipboard: AudioClipboard): ImportSources {
  const receiveFile = createFileReceiver(files, copyFile);
  const incomingFiles = createIncomingFileQueue(receiveFile);
  observeExternalFiles(incomingFiles.addFile);

  async function deleteImagePickerCopies(): Promise<void> {
    const entries = await files.listFiles(files.cacheDirectory);
    const copies = entries.filter(({ name }) => name.startsWith(IMAGE_PICKER_COPY_PREFIX));
    await Promise.all(copies.map(({ path }) => files.deletePath(path)));
  }

  return {
    async pickFile() {
      const documents = await awaitDocumentDialog(
        pick({ mode: 'import', type: [types.audio, types.video, ...EXTRA_FILE_TYPES] }),
      );
      if (!documents) {
        return null;
      }
      const [{ uri, name }] = documents;
      return receiveFile({ uri, name: name ?? '' }, 'file');
    },

    async pickVideo() {
      try {
        // The `current` representation is the stored file, which iOS would otherwise transcode.
        const { assets, errorCode, errorMessage } = await launchImageLibrary({
          mediaType: 'video',
          assetRepresentationMode: 'current',
        });
        if (errorCode) {
          throw new Error(`launchImageLibrary failed with ${errorCode}: ${errorMessage}`);
        }
        const { uri, fileName = '' } = assets?.[0] ?? {};
        return uri ? await receiveFile({ uri, name: fileName }, 'video') : null;
      } finally {
        await deleteImagePickerCopies();
      }
    },

    hasClipboardAudio: () => clipboard.hasMediaFile(),

    async readClipboardAudio() {
      const file = await clipboard.readMediaFile();
      return file ? receiveFile(file, 'clipboard') : null;
    },

    addIncomingFileListener: incomingFiles.addListener,
  };
}
