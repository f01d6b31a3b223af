import type { ChorusSettings, MixEffect, ReverbSettings } from '@pitchloom/audio-engine';

/** A clip holds at most one effect of each type. */
export type ClipEffect = MixEffect;

export interface GlobalFx {
  chorus: ChorusSettings;
  reverb: ReverbSettings;
  tempoPct: number;
}

export const DEFAULT_GLOBAL_FX: GlobalFx = {
  chorus: { enabled: false, rate: 0.8, depth: 0.4, mix: 0.35 },
  reverb: { enabled: false, size: 0.55, mix: 0.2 },
  tempoPct: 100,
};

export interface EffectParameter {
  min: number;
  max: number;
  step: number;
  defaultValue: number;
}

/** The parameter names are the keys of `ClipEffect.params`, which the engine reads. */
export const EFFECT_DEFINITIONS = {
  pitch: {
    defaultWet: 1,
    parameters: { semitones: { min: -12, max: 12, step: 1, defaultValue: 2 } },
  },
  eq: {
    defaultWet: 1,
    parameters: {
      lowDb: { min: -12, max: 12, step: 0.5, defaultValue: -2 },
      midDb: { min: -12, max: 12, step: 0.5, defaultValue: 0 },
      highDb: { min: -12, max: 12, step: 0.5, defaultValue: 3 },
    },
  },
  echo: {
    defaultWet: 0.25,
    parameters: {
      delayMs: { min: 50, max: 1000, step: 10, defaultValue: 320 },
      feedback: { min: 0, max: 0.85, step: 0.01, defaultValue: 0.35 },
    },
  },
  reverb: {
    defaultWet: 0.25,
    parameters: { size: { min: 0, max: 1, step: 0.01, defaultValue: 0.6 } },
  },
  distortion: {
    defaultWet: 0.8,
    parameters: {
      drive: { min: 0, max: 1, step: 0.01, defaultValue: 0.5 },
      tone: { min: 0, max: 1, step: 0.01, defaultValue: 0.5 },
    },
  },
  robot: {
    defaultWet: 1,
    parameters: { frequencyHz: { min: 40, max: 300, step: 5, defaultValue: 110 } },
  },
  telephone: {
    defaultWet: 1,
    parameters: { drive: { min: 0, max: 1, step: 0.01, defaultValue: 0.3 } },
  },
} as const satisfies Record<
  ClipEffect['type'],
  { defaultWet: number; parameters: Record<string, EffectParameter> }
>;
