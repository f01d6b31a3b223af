import type { Device } from '../../src/services/interfaces/Device';
import { Emitter } from './Emitter';

export class FakeDevice implements Device {
  system: Device['system'] = 'android';
  systemVersion = 36;
  languageCodes = ['en'];
  hapticTickCount = 0;
  settingsOpenCount = 0;
  isKeptAwake = false;
  copiedText = '';
  readonly foregroundChanges = new Emitter<boolean>();
  private backListeners: (() => void)[] = [];

  hideSplashScreen = async () => {};
  addForegroundListener = this.foregroundChanges.addListener;
  getRandomBytes = async (byteCount: number) => crypto.getRandomValues(new Uint8Array(byteCount));

  triggerHapticTick() {
    this.hapticTickCount++;
  }

  setKeepAwake(isEnabled: boolean) {
    this.isKeptAwake = isEnabled;
  }

  copyText(text: string) {
    this.copiedText = text;
  }

  async openAppSettings() {
    this.settingsOpenCount++;
  }

  addBackListener(listener: () => void) {
    this.backListeners.push(listener);
    return () => {
      this.backListeners = this.backListeners.filter(candidate => candidate !== listener);
    };
  }

  pressBackButton() {
    this.backListeners.at(-1)?.();
  }
}
