import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { useAppRuntime } from '../../contexts/AppContext';
import { logFailure } from '../../services/diagnosticLog';
import type { Banner } from '../../services/interfaces/AdService';
import { runWithTimeout } from '../../services/runWithTimeout';

/** A banner that arrived later would move the buttons under the user's finger. */
const BANNER_TIMEOUT_MS = 1500;

/** Returns null while the app is ad-free or has no banner. Each return to the screen retries. */
export function useAdBanner(): Banner | null {
  const { services, entitlements } = useAppRuntime();
  const isAdFree = useStore(entitlements.store, state => state.activeEntitlement !== null);
  const [banner, setBanner] = useState<Banner | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (isAdFree || !services.ads.isReady()) return;
      runWithTimeout(BANNER_TIMEOUT_MS, () => services.ads.showBanner()).then(setBanner, error => {
        logFailure('showBanner', error);
        setBanner(null);
      });
    }, [isAdFree, services]),
  );

  return isAdFree ? null : banner;
}
