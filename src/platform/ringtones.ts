import type { RingtoneSettings } from '@pitchloom/system';
import type { Device } from '../services/interfaces/Device';
import type { Ringtones } from '../services/interfaces/Ringtones';
import type { NativeCalls } from './NativeCalls';

async function rejectUnsupportedCall(): Promise<never> {
  throw new Error('iOS has no ringtone API; check Ringtones.isSupported first');
}

export const iosRingtones: Ringtones = {
  isSupported: false,
  hasPermission: async () => false,
  requestPermission: async () => false,
  addRingtone: rejectUnsupportedCall,
  setDefaultRingtone: rejectUnsupportedCall,
};

export function createAndroidRingtones(
  settings: NativeCalls<RingtoneSettings>,
  device: Pick<Device, 'addForegroundListener'>,
): Ringtones {
  function waitForReturn(): Promise<void> {
    return new Promise(resolve => {
      const unsubscribe = device.addForegroundListener(isForeground => {
        if (isForeground) {
          unsubscribe();
          resolve();
        }
      });
    });
  }

  return {
    isSupported: true,
    hasPermission: async () => settings.canWriteSettings(),

    async requestPermission() {
      if (!settings.canWriteSettings() && settings.openPermissionPage()) {
        await waitForReturn();
      }
      return settings.canWriteSettings();
    },

    addRingtone: (path, title) => settings.addRingtone(path, title),
    setDefaultRingtone: uri => settings.setDefaultRingtone(uri),
  };
}
