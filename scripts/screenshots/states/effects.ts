import { seedDemoProject } from '../../../dev/driver/sampleData';
import type { ScreenState, StateContext } from '../ScreenState';
import { openEditor, seedArrangement, selectClip } from './editor';

async function openEffects(context: StateContext): Promise<void> {
  await openEditor(context);
  await selectClip(context);
  await context.tapControl(context.t('editor:effects'));
  await context.waitForText(context.t('effects:addHeading'));
}

export const states: ScreenState[] = [
  { name: 'effects-empty', seedData: seedDemoProject, reachState: openEffects },
  {
    name: 'effects-clip',
    isMainScreen: true,
    seedData: seedArrangement,
    async reachState(context) {
      const { t, tapControl } = context;
      await openEffects(context);
      await tapControl(t('effects:controls', { effect: t('effects:names.reverb') }));
    },
  },
  {
    name: 'effects-whole-mix',
    seedData: seedArrangement,
    async reachState(context) {
      await openEffects(context);
      await context.tapControl(context.t('effects:wholeMix'), 'radio');
    },
  },
];
