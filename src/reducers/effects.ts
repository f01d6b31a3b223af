import type { EffectType } from '@pitchloom/audio-engine';
import {
  EFFECT_DEFINITIONS,
  type ClipEffect,
  type EffectParameter,
  type GlobalFx,
} from '../model/effects';
import { clampNumber, TEMPO_PCT_RANGE } from '../model/limits';
import type { Project } from '../model/project';
import { getClip } from '../model/projectQueries';

/** The order of processing: tone first, so that an echo or a reverb carries the changed sound. */
export const EFFECT_ORDER: readonly EffectType[] = [
  'pitch',
  'robot',
  'distortion',
  'telephone',
  'eq',
  'echo',
  'reverb',
];

export type MixEffectName = 'chorus' | 'reverb';

export type EffectChanges = Partial<Pick<ClipEffect, 'wet' | 'enabled' | 'params'>>;

function createEffect(type: EffectType): ClipEffect {
  const { defaultWet, parameters } = EFFECT_DEFINITIONS[type];
  const defaults = Object.entries<EffectParameter>(parameters).map(
    ([name, { defaultValue }]) => [name, defaultValue] as const,
  );
  return { type, params: Object.fromEntries(defaults), wet: defaultWet, enabled: true };
}

/** Does nothing if the clip already has an effect of this type. */
export function addEffect(draft: Project, clipId: string, type: EffectType): void {
  const { effects } = getClip(draft, clipId).clip;
  if (effects.some(effect => effect.type === type)) return;
  const rank = EFFECT_ORDER.indexOf(type);
  const index = effects.filter(effect => EFFECT_ORDER.indexOf(effect.type) < rank).length;
  effects.splice(index, 0, createEffect(type));
}

export function removeEffect(draft: Project, clipId: string, type: EffectType): void {
  const { effects } = getClip(draft, clipId).clip;
  const index = effects.findIndex(effect => effect.type === type);
  if (index >= 0) effects.splice(index, 1);
}

/** Parameters that `changes.params` does not name keep their values. */
export function updateEffect(
  draft: Project,
  clipId: string,
  type: EffectType,
  { params, ...fields }: EffectChanges,
): void {
  const effect = getClip(draft, clipId).clip.effects.find(candidate => candidate.type === type);
  if (!effect) return;
  Object.assign(effect, fields);
  Object.assign(effect.params, params);
}

export function updateMixEffect<Name extends MixEffectName>(
  draft: Project,
  name: Name,
  settings: Partial<GlobalFx[Name]>,
): void {
  Object.assign(draft.globalFx[name], settings);
}

export function setTempoPct(draft: Project, tempoPct: number): void {
  const { min, max } = TEMPO_PCT_RANGE;
  draft.globalFx.tempoPct = clampNumber(Math.round(tempoPct), min, max);
}
