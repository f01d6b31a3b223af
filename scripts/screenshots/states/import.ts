import {
  createIncomingFile,
  DEMO_VOCAL_PATH,
  seedDemoProject,
} from '../../../dev/driver/sampleData';
import { AppError, type ErrorCode } from '../../../src/services/AppError';
import {
  openSampleProject,
  waitForever,
  type ScreenState,
  type StateContext,
} from '../ScreenState';
import { seedLibrary } from './library';

async function shareFile({ page, getHost }: StateContext, name: string) {
  const file = await createIncomingFile(getHost().services, DEMO_VOCAL_PATH, 'share');
  await page.evaluate(
    sharedFile => window.previewServices.importSources.incomingFiles.emit(sharedFile),
    { ...file, name },
  );
}

async function importSharedFile(context: StateContext, name = 'Verse take 2.m4a') {
  await context.waitForText(context.t('library:appName'));
  await shareFile(context, name);
  await context.tapControl(context.t('import:importFile'));
}

function createFailureState(code: ErrorCode, fileName: string): ScreenState {
  return {
    name: `import-${code}`,
    seedData: seedLibrary,
    configureHost({ services }) {
      services.engine.probeAudio = () => Promise.reject(new AppError(code, fileName));
    },
    async reachState(context) {
      await importSharedFile(context, fileName);
      await context.waitForText(context.t(`errors.${code}`));
    },
  };
}

export const states: ScreenState[] = [
  {
    name: 'import-routes',
    isMainScreen: true,
    seedData: seedLibrary,
    reachState: ({ t, tapControl }) => tapControl(t('library:import')),
  },
  {
    name: 'import-shared-file',
    seedData: seedLibrary,
    async reachState(context) {
      await context.waitForText(context.t('library:appName'));
      await shareFile(context, 'Voice memo 14.m4a');
    },
  },
  {
    name: 'import-progress',
    seedData: seedLibrary,
    configureHost({ services }) {
      services.engine.importAudio = (_jobId, _input, onProgress) => {
        onProgress(0.62);
        return waitForever();
      };
    },
    reachState: importSharedFile,
  },
  {
    name: 'import-destination',
    seedData: seedDemoProject,
    async reachState(context) {
      await openSampleProject(context);
      await context.waitForText('Lead vocal');
      await shareFile(context, 'Verse take 2.m4a');
      await context.tapControl(context.t('import:importFile'));
      await context.waitForText(context.t('import:addToCurrent'));
    },
  },
  createFailureState('unreadable', 'Protected song.m4p'),
  createFailureState('no-audio', 'Timelapse.mov'),
  createFailureState('too-long', 'Whole concert.mp3'),
  {
    name: 'import-low-storage',
    seedData: seedLibrary,
    configureHost({ services }) {
      services.files.getFreeByteCount = async () => 1.2e6;
    },
    async reachState(context) {
      await importSharedFile(context);
      await context.waitForText(context.t('errors.storage-full'));
    },
  },
];
