import type { TimeRange } from '@pitchloom/audio-engine';
import { useEffect, useState } from 'react';
import { logFailure } from '../services/diagnosticLog';
import { loadMixPeaks } from '../services/engine/loadMixPeaks';
import { useServices } from './AppContext';
import { useOpenProject } from './ProjectContext';

const PEAK_COUNT = 72;
const SILENT_PEAKS = new Array<number>(PEAK_COUNT).fill(0);

/** Returns a thumbnail waveform of the mix in a range of project time. */
export function useMixPeaks({ startSec, endSec }: TimeRange): number[] {
  const services = useServices();
  const { session } = useOpenProject();
  const [peaks, setPeaks] = useState(SILENT_PEAKS);
  useEffect(() => {
    let isCurrent = true;
    loadMixPeaks(services, session.getProject(), { startSec, endSec }, PEAK_COUNT).then(
      loadedPeaks => isCurrent && setPeaks(loadedPeaks),
      error => logFailure('loadMixPeaks', error),
    );
    return () => {
      isCurrent = false;
    };
  }, [endSec, services, session, startSec]);
  return peaks;
}
