import { SAMPLE_TITLE, seedDemoProject } from '../../../dev/driver/sampleData';
import { createId } from '../../../src/model/id';
import { appendTrack } from '../../../src/reducers/appendTrack';
import { splitClip } from '../../../src/reducers/clips';
import { addEffect, updateMixEffect } from '../../../src/reducers/effects';
import type { AppRuntime } from '../../../src/services/AppRuntime';
import { getCenter, openSampleProject, type ScreenState, type StateContext } from '../ScreenState';

export async function openEditor(context: StateContext): Promise<void> {
  await openSampleProject(context);
  await context.page.getByRole('button', { name: context.t('editor:projectSettings') }).waitFor();
}

/** Selects the first clip of the track with this name. */
export async function selectClip({ page }: StateContext, trackName = 'Lead vocal'): Promise<void> {
  const name = new RegExp(`^${trackName}, `);
  await page.getByRole('button', { name }).first().tap();
}

/** Stores the demo song, cut up and arranged on four tracks. */
export async function seedArrangement(runtime: AppRuntime): Promise<void> {
  await seedDemoProject(runtime);
  runtime.workspace.getOpenProject()?.session.applyEdit('project.arrange', draft => {
    const [vocalTrack, pianoTrack] = draft.tracks;
    const [vocal] = vocalTrack.clips;
    const [piano] = pianoTrack.clips;
    const double = {
      ...vocal,
      id: createId(),
      startSec: 5.4,
      inSec: 5.4,
      outSec: 13.4,
      effects: [],
    };
    const intro = { ...piano, id: createId(), outSec: 8, fadeInSec: 1.5, fadeOutSec: 3 };
    appendTrack(draft, { name: 'Double', volumeDb: -6, pan: -0.5, clips: [double] });
    appendTrack(draft, { name: 'Intro keys', volumeDb: -8.5, pan: 0.4, clips: [intro] });
    pianoTrack.volumeDb = -3;
    addEffect(draft, vocal.id, 'eq');
    addEffect(draft, vocal.id, 'reverb');
    splitClip(draft, vocal.id, 5.4, createId());
    updateMixEffect(draft, 'reverb', { enabled: true });
  });
}

async function placePlayhead({ page, touch, t }: StateContext): Promise<void> {
  const { x, y } = await getCenter(page.getByRole('slider', { name: t('editor:playhead') }));
  await touch.tap({ x: x * 1.2, y });
}

async function openWithSelection(context: StateContext): Promise<void> {
  await openEditor(context);
  await placePlayhead(context);
  await selectClip(context);
}

async function openMix(context: StateContext): Promise<void> {
  await openEditor(context);
  await placePlayhead(context);
  await context.tapControl(context.t('editor:mix'), 'radio');
  await context.tapControl(context.t('play'));
  await context.page.getByRole('button', { name: context.t('pause') }).waitFor();
}

/** A state that these buttons reach in turn, from the arrangement with a clip selected. */
function createState(
  name: string,
  listButtons: (t: StateContext['t']) => string[],
  fields: Partial<ScreenState> = {},
): ScreenState {
  return {
    name: `editor-${name}`,
    seedData: seedArrangement,
    async reachState(context) {
      await openWithSelection(context);
      for (const label of listButtons(context.t)) await context.tapControl(label);
    },
    ...fields,
  };
}

export const states: ScreenState[] = [
  {
    name: 'editor-empty',
    isMainScreen: true,
    seedData: ({ workspace }) => workspace.createProject(SAMPLE_TITLE),
    reachState: openEditor,
  },
  { name: 'editor-splice', seedData: seedDemoProject, reachState: openEditor },
  createState('clip-selected', () => [], { isMainScreen: true }),
  { name: 'editor-mix', isMainScreen: true, seedData: seedArrangement, reachState: openMix },
  createState('loop', t => [t('more'), t('editor:loopRegion')]),
  createState('crop', t => [t('editor:crop')], { isMainScreen: true }),
  createState('move', t => [t('more'), t('editor:move')]),
  createState('clip-sound', t => [t('more'), t('editor:clipSound')]),
  createState('clip-menu', t => [t('more')]),
  createState('track-menu', t => [t('editor:trackOptions', { track: 'Lead vocal' })]),
  createState('add-track', t => [t('editor:addTrack')]),
  createState('project-audio', t => [t('editor:addTrack'), t('editor:reuseAudio')]),
  createState('project-settings', t => [t('editor:projectSettings')]),
  createState('landscape', t => [t('editor:loop')], { viewport: 'landscape' }),
  createState('landscape-crop', t => [t('editor:crop')], { viewport: 'landscape' }),
  {
    name: 'editor-landscape-mix',
    viewport: 'landscape',
    seedData: seedArrangement,
    reachState: openMix,
  },
  {
    name: 'editor-drag',
    seedData: seedDemoProject,
    async reachState(context) {
      const { page, touch, t, tapControl } = context;
      await openWithSelection(context);
      await tapControl(t('editor:addTrack'));
      await tapControl(t('editor:emptyTrack'));
      await tapControl(t('editor:snap'));
      const { x, y } = await getCenter(page.getByRole('button', { name: /^Lead vocal, / }));
      await touch.pressDown({ x, y });
      await touch.moveTo({ x: x + 70, y });
    },
  },
  {
    name: 'editor-recovered-draft',
    seedData: seedArrangement,
    async reachState(context) {
      await openEditor(context);
      await context.page.reload();
      await context.waitForText(context.t('editor:recovered'));
    },
  },
  {
    name: 'editor-save-failed',
    seedData: seedArrangement,
    async reachState(context) {
      const { t, tapControl, waitForText, getHost } = context;
      await openEditor(context);
      await getHost().services.database.executeQuery('PRAGMA query_only = ON');
      await tapControl(t('editor:muteTrack', { track: 'Piano' }), 'switch');
      await waitForText(t('editor:saveFailed'));
    },
  },
];
