import type { ExportFormat } from '@pitchloom/audio-engine';
import type { ExportSettings } from '../storage/jobRecords';

interface FormatDescription {
  extension: string;
  mimeType: string;
  /** Lossless only: the typical size as a fraction of 24-bit PCM. */
  pcmSizeRatio?: number;
}

export const EXPORT_FORMATS: Record<ExportFormat, FormatDescription> = {
  m4a: { extension: 'm4a', mimeType: 'audio/mp4' },
  aac: { extension: 'aac', mimeType: 'audio/aac' },
  mp3: { extension: 'mp3', mimeType: 'audio/mpeg' },
  alac: { extension: 'm4a', mimeType: 'audio/mp4', pcmSizeRatio: 0.7 },
  flac: { extension: 'flac', mimeType: 'audio/flac', pcmSizeRatio: 0.7 },
  wav: { extension: 'wav', mimeType: 'audio/wav', pcmSizeRatio: 1 },
};

/** Stereo at 24 bits. */
const PCM_BYTES_PER_FRAME = 6;

export function isLossless(format: ExportFormat): boolean {
  return EXPORT_FORMATS[format].pcmSizeRatio !== undefined;
}

export function estimateByteCount(settings: ExportSettings, durationSec: number): number {
  const { pcmSizeRatio } = EXPORT_FORMATS[settings.format];
  const bytesPerSec = pcmSizeRatio
    ? settings.sampleRate * PCM_BYTES_PER_FRAME * pcmSizeRatio
    : (settings.bitrateKbps * 1000) / 8;
  return Math.ceil(durationSec * bytesPerSec);
}
