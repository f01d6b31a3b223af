import type { EffectType } from '@pitchloom/audio-engine';
import type { IconName } from '../../components/Icon';
import type { ColorName } from '../../theme/themes';

export type EffectName = EffectType | 'chorus' | 'tempo';

export const EFFECT_APPEARANCE: Record<EffectName, { icon: IconName; color: ColorName }> = {
  pitch: { icon: 'swap-vertical', color: 'accent' },
  eq: { icon: 'equalizer', color: 'blue' },
  echo: { icon: 'repeat', color: 'green' },
  reverb: { icon: 'waves', color: 'violet' },
  distortion: { icon: 'flash-outline', color: 'danger' },
  robot: { icon: 'robot-outline', color: 'warning' },
  telephone: { icon: 'phone-outline', color: 'pink' },
  chorus: { icon: 'account-multiple-outline', color: 'blue' },
  tempo: { icon: 'speedometer', color: 'accent' },
};
