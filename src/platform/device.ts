import type { SystemCalls } from '@pitchloom/system';
import Clipboard from '@react-native-clipboard/clipboard';
import { AppState, BackHandler, Linking, Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import HapticFeedback from 'react-native-haptic-feedback';
import { getLocales } from 'react-native-localize';
import type { Device } from '../services/interfaces/Device';

export function createDevice(systemCalls: SystemCalls): Device {
  return {
    system: Platform.OS === 'ios' ? 'ios' : 'android',
    systemVersion: parseInt(String(Platform.Version), 10),
    languageCodes: getLocales().map(locale => locale.languageCode),

    hideSplashScreen: () => BootSplash.hide({ fade: true }),
    triggerHapticTick: () => HapticFeedback.trigger('selection'),
    setKeepAwake: isEnabled => systemCalls.setKeepAwake(isEnabled),
    copyText: text => Clipboard.setString(text),
    openAppSettings: () => Linking.openSettings(),
    getRandomBytes: async byteCount => new Uint8Array(systemCalls.getRandomBytes(byteCount)),

    addForegroundListener(listener) {
      // iOS also passes through `inactive`, for a permission prompt or the Control Centre.
      let isForeground = AppState.currentState !== 'background';
      const subscription = AppState.addEventListener('change', state => {
        if (state === (isForeground ? 'background' : 'active')) {
          isForeground = !isForeground;
          listener(isForeground);
        }
      });
      return () => subscription.remove();
    },

    addBackListener(listener) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    },
  };
}
