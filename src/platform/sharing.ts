import { saveDocuments } from '@react-native-documents/picker';
import Share, { type ShareOptions } from 'react-native-share';
import type { Sharing } from '../services/interfaces/Sharing';
import { awaitDocumentDialog } from './documentDialog';
import { convertPathToUri, getFileName } from './fileUri';

async function openShareSheet(options: ShareOptions): Promise<boolean> {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return success;
}

export const sharing: Sharing = {
  shareFile: ({ path, mimeType }) =>
    openShareSheet({ url: convertPathToUri(path), type: mimeType }),

  shareText: text => openShareSheet({ message: text }),

  async saveFile({ path, mimeType }) {
    const documents = await awaitDocumentDialog(
      saveDocuments({
        sourceUris: [convertPathToUri(path)],
        fileName: getFileName(path),
        mimeType,
        // iOS moves the file by default.
        copy: true,
      }),
    );
    const error = documents?.[0].error;
    if (error) {
      throw new Error(`saveDocuments failed for path ${path}: ${error}`);
    }
    return documents !== null;
  },
};
