import type { AdService } from '../services/interfaces/AdService';

/** Advertises the app's own subscription, so it needs no network and is always ready. */
export const houseAds: AdService = {
  isReady: () => true,
  showBanner: async () => ({ campaign: 'removeAds' }),
};
