/** What a banner advertises. The house banner offers the subscription. */
export interface Banner {
  campaign: 'removeAds';
}

export interface AdService {
  isReady(): boolean;
  /** Resolves to the banner to display, and rejects when none can be loaded. */
  showBanner(): Promise<Banner>;
}
