import { DEMO_PIANO_PATH, seedDemoProject, seedProject } from '../../../dev/driver/sampleData';
import type { Host } from '../../../dev/host/createHost';
import {
  getCenter,
  openSampleProject,
  waitForever,
  type ScreenState,
  type StateContext,
} from '../ScreenState';

async function tapEditNotes(context: StateContext, trackName: string | null): Promise<void> {
  await openSampleProject(context);
  if (trackName) await context.tapControl(new RegExp(`^${trackName}, `));
  await context.tapControl(context.t('editor:editNotes'));
}

export function getNoteCanvas({ page, t }: StateContext) {
  return page.getByRole('slider', { name: t('notes:notes'), exact: true });
}

/** Opens a track of the demo song from the Library, and waits for its notes, chords and key. */
export async function openNoteEditor(context: StateContext, trackName = 'Lead vocal') {
  const { page, t } = context;
  await tapEditNotes(context, trackName);
  await getNoteCanvas(context).waitFor();
  const chordLabel = t('notes:chordLabel', { name: '' });
  await page.getByRole('button', { name: chordLabel }).first().waitFor();
  await page
    .getByRole('button', { name: t('panels:key.title') })
    .getByText(t('music:keyNames.minor', { tonic: 'A' }))
    .waitFor();
}

/** Selects the demo vocal's first off-pitch note. */
export async function selectOffPitchNote(context: StateContext) {
  await openNoteEditor(context);
  const label = context.t('notes:nextSteps.check', { count: 4 });
  await context.tapControl(new RegExp(label.replace('4', '\\d+')));
}

async function chooseMenuItem({ t, tapControl }: StateContext, label: string) {
  await tapControl(t('more'));
  await tapControl(label);
}

/** Replaces the analysis of sung clips. The piano is still analysed, for the key and the chords. */
function replaceAnalysis(analyse: Host['services']['engine']['analyseClip']) {
  return ({ services: { engine } }: Host) => {
    const analyseClip = engine.analyseClip.bind(engine);
    engine.analyseClip = (jobId, input, polyphonic, onProgress) =>
      (polyphonic ? analyseClip : analyse)(jobId, input, polyphonic, onProgress);
  };
}

const noteStates: ScreenState[] = [
  {
    name: 'notes-analysing',
    configureHost: replaceAnalysis((_jobId, _input, _polyphonic, onProgress) => {
      onProgress(0.62);
      return waitForever();
    }),
    async reachState(context) {
      await tapEditNotes(context, 'Lead vocal');
      await context.waitForText('62%');
    },
  },
  {
    name: 'notes-failed',
    configureHost: replaceAnalysis(() => Promise.reject(new Error('[io] The disk is failing'))),
    async reachState(context) {
      await tapEditNotes(context, 'Lead vocal');
      await context.waitForText(context.t('notes:failed.title'));
    },
  },
  {
    name: 'notes-empty',
    async seedData(runtime) {
      const { session } = await seedDemoProject(runtime);
      session.applyEdit('clip.trim', draft => {
        draft.tracks[0].clips[0].inSec = draft.tracks[0].clips[0].outSec - 0.2;
        draft.tracks[0].clips[0].startSec = 5;
      });
    },
    async reachState(context) {
      await tapEditNotes(context, 'Lead vocal');
      await context.waitForText(context.t('notes:empty.title'));
    },
  },
  { name: 'notes-hint', settings: { hasSeenNoteHint: false }, reachState: openNoteEditor },
  { name: 'notes-no-selection', isMainScreen: true, reachState: openNoteEditor },
  { name: 'notes-one-note', isMainScreen: true, reachState: selectOffPitchNote },
  {
    name: 'notes-many-notes',
    async reachState(context) {
      await selectOffPitchNote(context);
      await chooseMenuItem(context, context.t('notes:select.phrase'));
      await context.tapControl(context.t('notes:parameters.volume'));
    },
  },
  {
    name: 'notes-rectangle',
    async reachState(context) {
      await openNoteEditor(context);
      const { x, y } = await getCenter(getNoteCanvas(context));
      await context.touch.pressDown({ x: x - 130, y: y - 130 });
      await context.page.waitForTimeout(1000);
      await context.touch.moveTo({ x: x + 60, y: y + 60 });
    },
  },
  {
    name: 'notes-loop',
    async reachState(context) {
      await selectOffPitchNote(context);
      await context.tapControl(context.t('notes:loopPhrase'));
      await context.tapControl(context.t('notes:loopAlone'));
    },
  },
  {
    name: 'notes-menu',
    isMainScreen: true,
    async reachState(context) {
      await selectOffPitchNote(context);
      await context.tapControl(context.t('more'));
    },
  },
  {
    name: 'notes-snap',
    async reachState(context) {
      const { t } = context;
      await openNoteEditor(context);
      await context.tapControl(t('notes:snap.label', { name: t('notes:snap.semitone') }));
    },
  },
  {
    name: 'notes-suggest-chords',
    seedData: runtime => seedProject(runtime, [DEMO_PIANO_PATH]),
    async reachState(context) {
      await tapEditNotes(context, null);
      await context.waitForText(context.t('notes:mode.suggestion'));
    },
  },
  {
    name: 'notes-chords-mode',
    isMainScreen: true,
    async reachState(context) {
      await openNoteEditor(context, 'Piano');
      await context.tapControl(context.t('notes:nextSteps.firstNote'));
      await context.tapControl(context.t('notes:review.next'));
    },
  },
  { name: 'notes-landscape', viewport: 'landscape', reachState: selectOffPitchNote },
];

export const states = noteStates.map(state => ({ seedData: seedDemoProject, ...state }));
