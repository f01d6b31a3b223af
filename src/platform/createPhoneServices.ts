import type { NativeAudioEngine } from '@pitchloom/audio-engine';
import type { SubscriptionStore } from '@pitchloom/billing';
import type { AudioClipboard, AudioRouter, RingtoneSettings, SystemCalls } from '@pitchloom/system';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { NitroModules } from 'react-native-nitro-modules';
import type { Services } from '../services/interfaces/Services';
import { createAudioSession } from './audioSession';
import { createBilling } from './billing';
import { createDatabase } from './database';
import { createDevice } from './device';
import { createFileSystem } from './fileSystem';
import { houseAds } from './houseAds';
import { createImportSources } from './importSources';
import { createLocalNetwork } from './localNetwork';
import { microphonePermission } from './microphonePermission';
import { createAndroidRingtones, iosRingtones } from './ringtones';
import { sharing } from './sharing';

/** Call once per process: the services own the database connection and register native listeners. */
export function createPhoneServices(): Services {
  const systemCalls = NitroModules.createHybridObject<SystemCalls>('SystemCalls');
  const audioRouter = NitroModules.createHybridObject<AudioRouter>('AudioRouter');
  const clipboard = NitroModules.createHybridObject<AudioClipboard>('AudioClipboard');
  const store = NitroModules.createHybridObject<SubscriptionStore>('SubscriptionStore');
  const device = createDevice(systemCalls);
  const files = createFileSystem(systemCalls);

  return {
    ads: houseAds,
    audioSession: createAudioSession(audioRouter, microphonePermission),
    billing: createBilling(store),
    database: createDatabase(),
    device,
    engine: NitroModules.createHybridObject<NativeAudioEngine>('AudioEngine'),
    files,
    importSources: createImportSources(files, clipboard),
    keyValueStore: AsyncStorage,
    localNetwork: createLocalNetwork(systemCalls),
    ringtones:
      device.system === 'android'
        ? createAndroidRingtones(
            NitroModules.createHybridObject<RingtoneSettings>('RingtoneSettings'),
            device,
          )
        : iosRingtones,
    sharing,
  };
}
