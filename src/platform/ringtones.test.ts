import { createAndroidRingtones } from './ringtones';

function createRingtones(hasPermissionPage: boolean) {
  const settings = {
    canWriteSettings: jest.fn(() => false),
    openPermissionPage: () => hasPermissionPage,
    addRingtone: jest.fn(),
    setDefaultRingtone: jest.fn(),
  };
  const addForegroundListener = jest.fn((_listener: (isForeground: boolean) => void) => () => {});
  const setForeground = (isForeground: boolean) =>
    addForegroundListener.mock.calls.forEach(([listener]) => listener(isForeground));
  const ringtones = createAndroidRingtones(settings, { addForegroundListener });
  return { ringtones, settings, setForeground };
}

test('requestPermission resolves to the status at the time the user returns', async () => {
  const { ringtones, settings, setForeground } = createRingtones(true);

  const request = ringtones.requestPermission();
  setForeground(false);
  await new Promise(resolve => setImmediate(resolve));
  settings.canWriteSettings.mockReturnValue(true);
  setForeground(true);

  expect(await request).toBe(true);
});

test('requestPermission resolves to false at once without a permission page', async () => {
  expect(await createRingtones(false).ringtones.requestPermission()).toBe(false);
});
