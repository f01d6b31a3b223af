import type { AdService, Banner } from '../../src/services/interfaces/AdService';

export class FakeAds implements AdService {
  behavior: 'ready' | 'slow' | 'failed' = 'ready';

  isReady() {
    return this.behavior === 'ready';
  }

  async showBanner(): Promise<Banner> {
    if (this.behavior === 'failed') throw new Error('The fake banner failed to load');
    if (this.behavior === 'slow') await new Promise(() => {});
    return { campaign: 'removeAds' };
  }
}
