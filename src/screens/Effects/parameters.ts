import type { EffectType } from '@pitchloom/audio-engine';
import type { Formatters } from '../../i18n/formatters';
import { EFFECT_DEFINITIONS, type EffectParameter } from '../../model/effects';

type ClipParameterName = {
  [Type in EffectType]: keyof (typeof EFFECT_DEFINITIONS)[Type]['parameters'];
}[EffectType];

export type ParameterName = ClipParameterName | 'wet' | 'mix' | 'rate' | 'depth' | 'tempoPct';

export type ParameterRange = Omit<EffectParameter, 'defaultValue'>;

export const FRACTION_RANGE: ParameterRange = { min: 0, max: 1, step: 0.01 };

export function listParameters(type: EffectType) {
  const entries = Object.entries<EffectParameter>(EFFECT_DEFINITIONS[type].parameters);
  // Object.entries widens the keys to string.
  return entries as [ClipParameterName, EffectParameter][];
}

export function formatParameter(
  formatters: Formatters,
  name: ParameterName,
  value: number,
): string {
  switch (name) {
    case 'semitones':
      return formatters.formatSigned(value);
    case 'lowDb':
    case 'midDb':
    case 'highDb':
      return formatters.formatDecibels(value);
    case 'delayMs':
      return formatters.formatQuantity(value, 'ms');
    case 'frequencyHz':
      return formatters.formatQuantity(value, 'Hz');
    case 'rate':
      return formatters.formatQuantity(value, 'Hz', 1);
    case 'tempoPct':
      return formatters.formatPercent(value);
    default:
      return formatters.formatPercent(value * 100);
  }
}

/** Leaves out the decibel unit, so that the three bands of the EQ fit on one line. */
export function formatShortParameter(formatters: Formatters, name: ParameterName, value: number) {
  if (!name.endsWith('Db')) return formatParameter(formatters, name, value);
  return formatters.formatSigned(value, Number.isInteger(value) ? 0 : 1);
}
