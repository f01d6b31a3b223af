import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import type { ScreenProps } from '../../navigation/routes';
import { logFailure } from '../../services/diagnosticLog';
import type { Upload, UploadStore } from '../../services/wifi/UploadStore';

/** Hands an upload to the Import sheet. `waitingCount` is what leaving the screen would delete. */
export function useUploadImport(
  navigation: ScreenProps<'WifiTransfer'>['navigation'],
  uploadStore: UploadStore,
) {
  const { uploads } = useStore(uploadStore.store);
  const [importingPath, setImportingPath] = useState<string | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (!importingPath) return;
      uploadStore
        .removeIfConsumed(importingPath)
        .catch(error => logFailure('removeIfConsumed', error))
        .then(() => setImportingPath(null));
    }, [importingPath, uploadStore]),
  );

  function importUpload({ path, name }: Upload) {
    if (!navigation.isFocused()) return;
    navigation.push('Import', { file: { path, name, source: 'wifi' } });
    setImportingPath(path);
  }

  const isWaiting = ({ path, status }: Upload) => status !== 'rejected' && path !== importingPath;
  return { uploads, waitingCount: uploads.filter(isWaiting).length, importUpload };
}
