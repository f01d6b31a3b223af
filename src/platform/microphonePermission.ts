import { Platform } from 'react-native';
import { check, PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { MicrophonePermission } from './audioSession';

const PERMISSION =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.MICROPHONE : PERMISSIONS.ANDROID.RECORD_AUDIO;

export const microphonePermission: MicrophonePermission = {
  hasMicrophonePermission: async () => (await check(PERMISSION)) === RESULTS.GRANTED,
  requestMicrophonePermission: async () => (await request(PERMISSION)) === RESULTS.GRANTED,
};
