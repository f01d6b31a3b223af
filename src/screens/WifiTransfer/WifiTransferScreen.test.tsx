import { act, screen, waitFor } from '@testing-library/react-native';
import { listFilesWithCurl, uploadWithCurl } from '../../../dev/driver/runCurl';
import { DEMO_PIANO_PATH, DEMO_VOCAL_PATH } from '../../../dev/driver/sampleData';
import { listenOnFreePorts } from '../../../dev/driver/wifiTransfer';
import type { NodeLocalNetwork } from '../../../dev/host/NodeLocalNetwork';
import { launchApp, pressControl } from '../../../test/support/launchApp';
import { getDirectories } from '../../services/storage/directories';
import { MAX_WRONG_ATTEMPT_COUNT } from '../../services/wifi/AccessCode';

async function openWifiScreen(configureNetwork?: (localNetwork: NodeLocalNetwork) => void) {
  const app = await launchApp();
  listenOnFreePorts(app.services.localNetwork);
  configureNetwork?.(app.services.localNetwork);
  await pressControl('Import');
  await pressControl(/Wi-Fi transfer/);
  return app;
}

async function readEndpoint() {
  const host = (await screen.findByText(/^127\.0\.0\.1:\d+$/)).props.children;
  const codeLabel: string = (await screen.findByLabelText(/^Code /)).props['aria-label'];
  return { host, code: codeLabel.replace(/\D/g, '') };
}

async function importUpload(name: string, destination: string) {
  await pressControl(`Import ${name}`);
  await pressControl('Import this file');
  await pressControl(destination);
}

test('a file sent over Wi-Fi becomes a new project', async () => {
  const { readSavedProject } = await openWifiScreen();
  await uploadWithCurl(await readEndpoint(), `${DEMO_VOCAL_PATH};filename=Verse.m4a`);

  await importUpload('Verse.m4a', 'New project');

  expect(await screen.findByRole('button', { name: /^Verse, / })).toBeOnTheScreen();
  const { assets } = await readSavedProject();
  expect(Object.values(assets)).toMatchObject([{ source: 'wifi', originalName: 'Verse.m4a' }]);
});

test('importing one of two files keeps the other, which can join the same project', async () => {
  const { readSavedProject } = await openWifiScreen();
  const endpoint = await readEndpoint();
  await uploadWithCurl(endpoint, `${DEMO_VOCAL_PATH};filename=Verse.m4a`);
  await uploadWithCurl(endpoint, `${DEMO_PIANO_PATH};filename=Piano.m4a`);

  await importUpload('Verse.m4a', 'New project');
  await screen.findByText('Added to “Verse”');
  await waitFor(() => expect(screen.queryByText('Verse.m4a')).not.toBeOnTheScreen());
  await importUpload('Piano.m4a', 'Add to current project');

  await screen.findByRole('button', { name: /^Piano, / });
  expect((await readSavedProject()).tracks).toMatchObject([{ name: 'Verse' }, { name: 'Piano' }]);
});

test('a file that is not audio is marked and cannot be imported', async () => {
  await openWifiScreen();

  await uploadWithCurl(await readEndpoint(), `${__filename};filename=Lyrics.pdf`);

  expect(await screen.findByText("This file can't be read")).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Import Lyrics.pdf' })).not.toBeOnTheScreen();
});

test('leaving asks first, then deletes the files that were not imported', async () => {
  const { files } = (await openWifiScreen()).services;
  await uploadWithCurl(await readEndpoint(), DEMO_VOCAL_PATH);
  await screen.findByRole('button', { name: 'Import demo_vocal.m4a' });

  await pressControl('Back');
  await pressControl('Leave');

  await waitFor(async () =>
    expect(await files.listFiles(getDirectories(files).temporary)).toEqual([]),
  );
});

test('after too many wrong codes, a new code unlocks the transfer', async () => {
  await openWifiScreen();
  const { host } = await readEndpoint();
  for (let index = 0; index < MAX_WRONG_ATTEMPT_COUNT; index++) {
    await listFilesWithCurl({ host, code: 'wrong' });
  }

  await pressControl('Get a new code');

  expect((await listFilesWithCurl(await readEndpoint())).statusCode).toBe(200);
});

test('off Wi-Fi it asks to connect, and starts once connected', async () => {
  const { services } = await openWifiScreen(localNetwork => localNetwork.setConnected(false));
  await screen.findByText('Connect to Wi-Fi');

  await act(async () => services.localNetwork.setConnected(true));

  expect((await listFilesWithCurl(await readEndpoint())).statusCode).toBe(200);
});

test('a permission granted in the system settings starts the server on return', async () => {
  const { services } = await openWifiScreen(
    localNetwork => (localNetwork.isPermissionGranted = false),
  );

  await pressControl('Open Settings');
  services.localNetwork.isPermissionGranted = true;
  await act(async () => services.device.foregroundChanges.emit(true));

  expect(services.device.settingsOpenCount).toBe(1);
  expect((await listFilesWithCurl(await readEndpoint())).statusCode).toBe(200);
});
