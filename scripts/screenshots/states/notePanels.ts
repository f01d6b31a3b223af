import { DEMO_VOCAL_PATH, seedDemoProject, seedProject } from '../../../dev/driver/sampleData';
import type { ScreenState, StateContext } from '../ScreenState';
import { openEditor } from './editor';
import { openNoteEditor } from './notes';

/** Touches the chord's start. A locator's tap would scroll the lane away from the canvas. */
async function tapChord(
  { page, t, touch }: StateContext,
  root: string,
  quality: 'major' | 'minor',
) {
  const label = t('notes:chordLabel', { name: t(`music:chordNames.${quality}`, { root }) });
  const box = await page.getByLabel(label).first().boundingBox();
  if (!box) throw new Error(`The chord with the label "${label}" is not visible`);
  await touch.tap({ x: box.x + 12, y: box.y + 12 });
}

async function openTool(context: StateContext, tool: 'tune' | 'timing' | 'harmony') {
  await openNoteEditor(context);
  await context.tapControl(context.t(`notes:tools.${tool}`));
}

async function openKey(context: StateContext): Promise<void> {
  await openNoteEditor(context);
  await context.tapControl(context.t('panels:key.title'));
}

async function chooseTwoVoices(context: StateContext): Promise<void> {
  const { t, tapControl } = context;
  await openTool(context, 'harmony');
  await tapControl(t('panels:harmony.down', { size: t('panels:harmony.sizes.fourth') }));
}

async function openRevoice(context: StateContext): Promise<void> {
  await openNoteEditor(context, 'Piano');
  await tapChord(context, 'F', 'major');
}

const demoStates: ScreenState[] = [
  { name: 'panel-key', isMainScreen: true, reachState: openKey },
  {
    name: 'panel-tempo',
    isMainScreen: true,
    async reachState(context) {
      await openKey(context);
      await context.tapControl(context.t('music:tempo'), 'radio');
      await context.tapControl(context.t('music:doubleTempo'));
    },
  },
  { name: 'panel-tune', isMainScreen: true, reachState: context => openTool(context, 'tune') },
  {
    name: 'panel-tune-scale',
    async reachState(context) {
      const { t, tapControl } = context;
      await openTool(context, 'tune');
      await tapControl(t('music:keyNames.minor', { tonic: 'A' }));
      await tapControl(t('music:scales.harmonicMinor'));
    },
  },
  { name: 'panel-timing', isMainScreen: true, reachState: context => openTool(context, 'timing') },
  { name: 'panel-harmony', isMainScreen: true, reachState: chooseTwoVoices },
  { name: 'panel-harmony-landscape', viewport: 'landscape', reachState: chooseTwoVoices },
  {
    name: 'panel-harmony-semitones',
    async reachState(context) {
      await openTool(context, 'harmony');
      await context.tapControl(context.t('panels:harmony.modes.semitones'), 'radio');
    },
  },
  {
    name: 'panel-harmony-no-chords',
    seedData: runtime => seedProject(runtime, [DEMO_VOCAL_PATH]),
    async reachState(context) {
      const { t, tapControl } = context;
      await openEditor(context);
      await tapControl(t('editor:editNotes'));
      await tapControl(t('notes:tools.harmony'));
      await tapControl(t('panels:harmony.modes.followChords'), 'radio');
    },
  },
  {
    name: 'panel-revoice',
    isMainScreen: true,
    async reachState(context) {
      await openRevoice(context);
      await context.tapControl(context.t('music:chordNames.minor', { root: 'F' }));
    },
  },
  {
    name: 'panel-fit-to-key',
    async reachState(context) {
      await openRevoice(context);
      await context.tapControl(context.t('panels:fitToKey.open'));
    },
  },
  {
    name: 'panel-chord-name',
    async reachState(context) {
      await openNoteEditor(context);
      await tapChord(context, 'A', 'minor');
      await context.tapControl(context.t('music:chordNames.minor7', { root: 'A' }));
    },
  },
];

export const states = demoStates.map(state => ({ seedData: seedDemoProject, ...state }));
