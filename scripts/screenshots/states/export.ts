import { seedDemoProject } from '../../../dev/driver/sampleData';
import { waitForever, type ScreenState, type StateContext } from '../ScreenState';
import { openEditor } from './editor';

async function openExport(context: StateContext) {
  await openEditor(context);
  await context.tapControl(context.t('editor:export'));
  await context.waitForText(context.t('export:format'));
}

async function exportUntil(context: StateContext, text: string) {
  await openExport(context);
  await context.tapControl(context.t('export:title'));
  await context.waitForText(text);
}

const exportStates: ScreenState[] = [
  { name: 'export-lossy', isMainScreen: true, reachState: openExport },
  {
    name: 'export-lossless',
    async reachState(context) {
      await openExport(context);
      await context.tapControl('FLAC', 'radio');
    },
  },
  {
    name: 'export-progress',
    configureHost({ services }) {
      services.engine.renderProject = (_jobId, _mix, _options, onProgress) => {
        onProgress(0.58);
        return waitForever();
      };
    },
    reachState: context => exportUntil(context, '58%'),
  },
  {
    name: 'export-done',
    reachState: context => exportUntil(context, context.t('export:doneTitle')),
  },
  {
    name: 'export-failed',
    configureHost({ services }) {
      services.engine.renderProject = () => Promise.reject(new Error('The write failed'));
    },
    reachState: context => exportUntil(context, context.t('export:failed')),
  },
];

export const states = exportStates.map(state => ({ seedData: seedDemoProject, ...state }));
