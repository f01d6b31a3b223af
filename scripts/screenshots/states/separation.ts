import { seedDemoProject } from '../../../dev/driver/sampleData';
import { waitForever, type ScreenState, type StateContext } from '../ScreenState';
import { openEditor, selectClip } from './editor';

async function openSeparation(context: StateContext) {
  await openEditor(context);
  await selectClip(context, 'Lead vocal');
  await context.tapControl(context.t('editor:separate'));
  await context.waitForText(context.t('separation:subtitle'));
}

async function separateUntil(context: StateContext, text: string | RegExp) {
  await openSeparation(context);
  await context.tapControl(context.t('separation:start'));
  await context.waitForText(text);
}

const separationStates: ScreenState[] = [
  { name: 'separation-clip-choice', isMainScreen: true, reachState: openSeparation },
  {
    name: 'separation-running',
    configureHost({ services: { engine } }) {
      const { separateVocals } = engine;
      engine.separateVocals = (jobId, request, onProgress) =>
        separateVocals(jobId, request, progress =>
          onProgress({ ...progress, fraction: 0.64 }),
        ).then(waitForever);
    },
    reachState: context => separateUntil(context, '64%'),
  },
  {
    name: 'separation-done',
    reachState: context => separateUntil(context, context.t('separation:doneTitle')),
  },
  {
    name: 'separation-failed',
    configureHost({ services }) {
      services.engine.separateVocals = () => Promise.reject(new Error('The write failed'));
    },
    reachState: context => separateUntil(context, context.t('separation:failed')),
  },
  {
    name: 'separation-low-storage',
    configureHost({ services }) {
      services.files.getFreeByteCount = async () => 3.4e6;
    },
    reachState: context => separateUntil(context, context.t('errors.storage-full')),
  },
];

export const states = separationStates.map(state => ({ seedData: seedDemoProject, ...state }));
