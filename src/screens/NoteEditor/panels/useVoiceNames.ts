import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/formatters';
import type { HarmonyVoice } from '../../../music/harmony';

/** The sizes that the two modes with named voices offer, by `HarmonyVoice.amount`. */
export const VOICE_SIZES = {
  inKey: [
    { amount: 2, name: 'third' },
    { amount: 3, name: 'fourth' },
    { amount: 4, name: 'fifth' },
    { amount: 5, name: 'sixth' },
    { amount: 7, name: 'octave' },
  ],
  followChords: [
    { amount: 1, name: 'close' },
    { amount: 2, name: 'wide' },
  ],
} as const;

export function useVoiceNames() {
  const { t } = useTranslation('panels');
  const { formatSigned } = useFormatters();
  return useMemo(() => {
    /** Returns the short text of a chip, such as "3rd" or "+4". */
    function formatSize({ mode, amount }: HarmonyVoice): string {
      if (mode === 'semitones') return amount === 0 ? t('harmony.double') : formatSigned(amount);
      const size = VOICE_SIZES[mode].find(candidate => candidate.amount === Math.abs(amount));
      return size ? t(`harmony.sizes.${size.name}`) : formatSigned(amount);
    }

    /** Returns the size with its direction, such as "3rd up". */
    function formatVoice(voice: HarmonyVoice): string {
      const size = formatSize(voice);
      if (voice.mode === 'semitones') return size;
      return t(voice.amount > 0 ? 'harmony.up' : 'harmony.down', { size });
    }

    const formatTrackName = (voice: HarmonyVoice) =>
      t('harmony.trackName', { voice: formatVoice(voice) });
    return { formatSize, formatVoice, formatTrackName };
  }, [formatSigned, t]);
}
