export type AssetSource =
  'file' | 'share' | 'clipboard' | 'wifi' | 'video' | 'recording' | 'separation' | 'open-in';

/** An immutable audio file. Projects share assets. */
export interface AudioAsset {
  id: string;
  /** Path relative to the document directory, whose location changes between iOS releases. */
  fileUri: string;
  source: AssetSource;
  durationSec: number;
  channels: number;
  sampleRate: number;
  originalName: string;
  /** Peak amplitudes of equal divisions of the asset, for thumbnails that need no decoding. */
  overviewPeaks: number[];
}
