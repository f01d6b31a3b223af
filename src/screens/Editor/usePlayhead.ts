import { useMemo } from 'react';
import {
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { usePlayheadSec } from '../../contexts/playbackHooks';

export interface PlayheadValues {
  /** The finger's time during a scrub, and the playback position otherwise. */
  timeSec: DerivedValue<number>;
  scrubSec: SharedValue<number | null>;
}

export function usePlayhead(): PlayheadValues {
  const playbackSec = usePlayheadSec();
  const scrubSec = useSharedValue<number | null>(null);
  const timeSec = useDerivedValue(() => scrubSec.get() ?? playbackSec.get());
  return useMemo(() => ({ timeSec, scrubSec }), [timeSec, scrubSec]);
}
