export const LANGUAGES = ['en', 'es', 'de'] as const;

export type Language = (typeof LANGUAGES)[number];

export interface Settings {
  theme: 'dark' | 'light' | 'system';
  language: Language | 'system';
  hasSeenNoteHint: boolean;
  countInBars: number;
  /** Added to the latency that the audio device reports. */
  recordingOffsetMs: number;
  /** The endpoint that receives feedback. While it is empty, feedback opens the share sheet. */
  feedbackUrl: string;
}

export const DEFAULT_SETTINGS: Settings = {
  theme: 'dark',
  language: 'system',
  hasSeenNoteHint: false,
  countInBars: 1,
  recordingOffsetMs: 0,
  feedbackUrl: '',
};
