import { useCallback, useEffect, useState } from 'react';
import { useErrorToast } from '../../components/Toast';
import { useServices } from '../../contexts/AppContext';
import { logFailure } from '../../services/diagnosticLog';
import {
  clearCache,
  measureStorageUsage,
  type StorageUsage,
} from '../../services/storage/storageUsage';

/** `usage` is undefined until it has been measured. */
export function useStorageUsage() {
  const services = useServices();
  const showError = useErrorToast();
  const [usage, setUsage] = useState<StorageUsage>();
  const [isClearing, setIsClearing] = useState(false);

  const refreshUsage = useCallback(
    () => measureStorageUsage(services).then(setUsage, error => logFailure('measureUsage', error)),
    [services],
  );
  useEffect(() => void refreshUsage(), [refreshUsage]);

  async function clearUsedCache() {
    setIsClearing(true);
    await clearCache(services).catch(error => showError('clearCache', error));
    await refreshUsage();
    setIsClearing(false);
  }

  return { usage, isClearing, clearUsedCache };
}
