import { useMemo, useState } from 'react';
import type { HarmonyMode, HarmonyVoice } from '../../../music/harmony';

/** Each mode starts with its most common voice, and keeps its choice while another mode is shown. */
const INITIAL_AMOUNTS: Record<HarmonyMode, number[]> = {
  inKey: [2],
  followChords: [1],
  semitones: [4],
};
const INITIAL_CUSTOM_VOICE = { semitones: -5, isChosen: false };

export type VoiceChoice = ReturnType<typeof useVoiceChoice>;

/** Holds which voices the Harmony panel adds. `voices` never has more than `maxVoiceCount`. */
export function useVoiceChoice(maxVoiceCount: number) {
  const [mode, setMode] = useState<HarmonyMode>('inKey');
  const [amountsByMode, setAmountsByMode] = useState(INITIAL_AMOUNTS);
  const [customVoice, setCustomVoice] = useState(INITIAL_CUSTOM_VOICE);
  const amounts = amountsByMode[mode];

  const voices = useMemo<HarmonyVoice[]>(() => {
    const customAmounts =
      mode === 'semitones' && customVoice.isChosen ? [customVoice.semitones] : [];
    const distinctAmounts = [...new Set([...amounts, ...customAmounts])];
    return distinctAmounts.slice(0, maxVoiceCount).map(amount => ({ mode, amount }));
  }, [amounts, customVoice, maxVoiceCount, mode]);

  function toggleAmount(amount: number) {
    const others = amounts.filter(other => other !== amount);
    const toggled = others.length < amounts.length ? others : [...amounts, amount];
    setAmountsByMode({ ...amountsByMode, [mode]: toggled });
  }

  const isFull = voices.length >= maxVoiceCount;
  return { mode, setMode, amounts, toggleAmount, customVoice, setCustomVoice, voices, isFull };
}
