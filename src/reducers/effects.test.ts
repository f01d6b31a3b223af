import { createProjectWithClips } from '../../test/support/builders';
import { DEFAULT_GLOBAL_FX, EFFECT_DEFINITIONS } from '../model/effects';
import type { Project } from '../model/project';
import {
  addEffect,
  EFFECT_ORDER,
  removeEffect,
  setTempoPct,
  updateEffect,
  updateMixEffect,
} from './effects';
import { runRecipe } from './history';

function editProject(recipe: (draft: Project, clipId: string) => void) {
  const [project] = runRecipe(createProjectWithClips(), draft =>
    recipe(draft, draft.tracks[0].clips[0].id),
  );
  return { effects: project.tracks[0].clips[0].effects, globalFx: project.globalFx };
}

test('EFFECT_ORDER lists every effect type', () => {
  expect([...EFFECT_ORDER].sort()).toEqual(Object.keys(EFFECT_DEFINITIONS).sort());
});

test('addEffect uses the default values', () => {
  const { effects } = editProject((draft, clipId) => addEffect(draft, clipId, 'echo'));

  expect(effects).toEqual([
    { type: 'echo', enabled: true, wet: 0.25, params: { delayMs: 320, feedback: 0.35 } },
  ]);
});

test('addEffect keeps one effect of each type, in the order of processing', () => {
  const { effects } = editProject((draft, clipId) => {
    for (const type of ['reverb', 'pitch', 'eq', 'reverb'] as const) addEffect(draft, clipId, type);
  });

  expect(effects.map(effect => effect.type)).toEqual(['pitch', 'eq', 'reverb']);
});

test('updateEffect changes one parameter and keeps the others', () => {
  const { effects } = editProject((draft, clipId) => {
    addEffect(draft, clipId, 'eq');
    updateEffect(draft, clipId, 'eq', { params: { midDb: 4 } });
  });

  expect(effects[0].params).toEqual({ lowDb: -2, midDb: 4, highDb: 3 });
});

test('removeEffect of an absent type keeps the other effects', () => {
  const { effects } = editProject((draft, clipId) => {
    addEffect(draft, clipId, 'eq');
    removeEffect(draft, clipId, 'robot');
  });

  expect(effects).toHaveLength(1);
});

test('updateMixEffect leaves the defaults of new projects unchanged', () => {
  const { globalFx } = editProject(draft => updateMixEffect(draft, 'chorus', { enabled: true }));

  expect([globalFx.chorus.enabled, DEFAULT_GLOBAL_FX.chorus.enabled]).toEqual([true, false]);
});

test.each([
  [10, 50],
  [149.6, 150],
  [900, 200],
])('setTempoPct turns %d into %d', (tempoPct, expected) => {
  expect(editProject(draft => setTempoPct(draft, tempoPct)).globalFx.tempoPct).toBe(expected);
});
