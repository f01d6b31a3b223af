import type { SeparationProgress } from '@pitchloom/audio-engine';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { JobProgress } from '../../components/JobProgress';
import { StemCard } from './StemCard';

const PEAK_COUNT = 64;
/** Below this fraction, the start-up time distorts the estimate. */
const MIN_ESTIMATE_FRACTION = 0.05;
const MAX_DISPLAYED_SEC = 90;

function padPeaks(peaks: number[]): number[] {
  return Array.from({ length: PEAK_COUNT }, (_, index) => peaks[index] ?? 0);
}

export function SeparationProgressView({
  fraction,
  vocalsPeaks,
  backingPeaks,
}: SeparationProgress) {
  const { t } = useTranslation('separation');
  const fullScale = Math.max(...vocalsPeaks, ...backingPeaks, 0);
  const [startMs] = useState(Date.now);

  function describeRemainingTime(): string {
    if (fraction < MIN_ESTIMATE_FRACTION) return t('estimating');
    const elapsedSec = (Date.now() - startMs) / 1000;
    const remainingSec = Math.max(1, Math.ceil((elapsedSec * (1 - fraction)) / fraction));
    return remainingSec > MAX_DISPLAYED_SEC
      ? t('minutesLeft', { count: Math.round(remainingSec / 60) })
      : t('secondsLeft', { count: remainingSec });
  }

  return (
    <>
      <StemCard
        kind="vocals"
        color="accent"
        peaks={padPeaks(vocalsPeaks)}
        fullScale={fullScale}
        progress={fraction}
      />
      <StemCard
        kind="backing"
        color="blue"
        peaks={padPeaks(backingPeaks)}
        fullScale={fullScale}
        progress={fraction}
      />
      <JobProgress label={describeRemainingTime()} fraction={fraction} />
    </>
  );
}
