import { copyFileSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { listFilesWithCurl, uploadWithCurl } from '../../../dev/driver/runCurl';
import { DEMO_VOCAL_PATH } from '../../../dev/driver/sampleData';
import { openWifiTransfer } from '../../../dev/driver/wifiTransfer';
import { createSystemFakes } from '../../../dev/fakes/createSystemFakes';
import { SettingsStore } from '../../../src/services/settings/SettingsStore';
import { MAX_WRONG_ATTEMPT_COUNT } from '../../../src/services/wifi/AccessCode';
import type { ScreenState, StateContext } from '../ScreenState';

const LARGE_FILE_BYTE_COUNT = 33.9e6;
/** curl gives up soon after the upload stalls, so that it does not outlive the script. */
const SLOW_UPLOAD_OPTIONS = ['--limit-rate', '5M', '--speed-limit', '1', '--speed-time', '10'];

async function openWifiScreen({ t, tapControl }: StateContext) {
  await tapControl(t('library:import'));
  await tapControl(new RegExp(`^${t('import:wifi')}`));
}

/** Reads the address and the code off the screen, as a user does. */
async function startTransfer(context: StateContext) {
  await openWifiScreen(context);
  const { page } = context;
  const host = await page.getByText(/^127\.0\.0\.1:\d+$/).innerText();
  const digits = await page.getByRole('img', { name: /\d \d \d$/ }).innerText();
  return { host, code: digits.replace(/\D/g, '') };
}

function createSampleFiles({ getHost }: StateContext) {
  const getPath = (name: string) => path.join(getHost().services.files.cacheDirectory, name);
  const [document, take, large] = ['Lyrics.pdf', 'Verse take 2.m4a', 'Backing track.wav'].map(
    getPath,
  );
  writeFileSync(document, 'These words are not audio.');
  copyFileSync(DEMO_VOCAL_PATH, take);
  writeFileSync(large, '');
  truncateSync(large, LARGE_FILE_BYTE_COUNT);
  return { document, take, large };
}

/** Stops writing a file at half the size of the large one. Resolves when that has happened. */
function stallLargeUpload({ getHost }: StateContext): Promise<void> {
  const { files } = getHost().services;
  const { appendBytes, getByteCount } = files;
  return new Promise(resolve => {
    files.appendBytes = async (filePath, bytes) => {
      await appendBytes(filePath, bytes);
      if ((await getByteCount(filePath)) < 0.5 * LARGE_FILE_BYTE_COUNT) return;
      resolve();
      await new Promise(() => {});
    };
  });
}

async function receiveFiles(context: StateContext) {
  const endpoint = await startTransfer(context);
  const samples = createSampleFiles(context);
  await uploadWithCurl(endpoint, samples.document);
  await uploadWithCurl(endpoint, samples.take);
  return { endpoint, samples };
}

/** Shows the upload page in a second tab, which the screenshot then captures. */
async function openUploadPage(context: StateContext) {
  // The app's start-up empties the directory that receives uploads, so it must finish first.
  await context.waitForText(context.t('library:appName'));
  const services = { ...createSystemFakes(), ...context.getHost().services };
  const { host, code } = await openWifiTransfer(services);
  const settings = new SettingsStore(services.keyValueStore);
  await settings.loadSettings();
  const { theme, language } = settings.store.getState();
  const viewport = context.page.viewportSize()!;
  const page = await context.page
    .context()
    .browser()!
    .newPage({
      viewport: viewport.width < 390 ? viewport : { width: 1100, height: 800 },
      colorScheme: theme === 'light' ? 'light' : 'dark',
      locale: language,
    });
  await page.goto(`http://${host}`);
  await page.getByRole('textbox').waitFor();
  context.page = page;
  return code;
}

export const states: ScreenState[] = [
  { name: 'wifi-waiting', reachState: startTransfer },
  {
    name: 'wifi-receiving',
    isMainScreen: true,
    async reachState(context) {
      const { endpoint, samples } = await receiveFiles(context);
      const stalled = stallLargeUpload(context);
      uploadWithCurl(endpoint, samples.large, ...SLOW_UPLOAD_OPTIONS).catch(() => {});
      await stalled;
    },
  },
  { name: 'wifi-received', reachState: receiveFiles },
  {
    name: 'wifi-leave',
    async reachState(context) {
      await receiveFiles(context);
      await context.tapControl(context.t('back'));
    },
  },
  {
    name: 'wifi-locked',
    async reachState(context) {
      const { host } = await startTransfer(context);
      for (let index = 0; index < MAX_WRONG_ATTEMPT_COUNT; index++) {
        await listFilesWithCurl({ host, code: 'wrong' });
      }
    },
  },
  {
    name: 'wifi-offline',
    configureHost: ({ services }) => services.localNetwork.setConnected(false),
    reachState: openWifiScreen,
  },
  {
    name: 'wifi-permission-denied',
    configureHost: ({ services }) => (services.localNetwork.isPermissionGranted = false),
    reachState: openWifiScreen,
  },
  { name: 'wifi-page-code', reachState: openUploadPage },
  {
    name: 'wifi-page-uploads',
    isMainScreen: true,
    async reachState(context) {
      const code = await openUploadPage(context);
      const stalled = stallLargeUpload(context);
      await context.page.getByRole('textbox').fill(code);
      await context.page.getByRole('heading', { level: 2 }).waitFor();
      const paths = Object.values(createSampleFiles(context));
      await context.page.locator('input[type=file]').setInputFiles(paths);
      await stalled;
    },
  },
];
