import type { Unsubscribe } from './Unsubscribe';

export interface Device {
  readonly system: 'ios' | 'android';
  /** The iOS major version, or the Android API level. */
  readonly systemVersion: number;
  /** The user's languages as ISO 639-1 codes, in order of preference. */
  readonly languageCodes: string[];

  hideSplashScreen(): Promise<void>;
  triggerHapticTick(): void;
  setKeepAwake(isEnabled: boolean): void;
  copyText(text: string): void;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
  /** Reads from the system's cryptographically secure source. */
  getRandomBytes(byteCount: number): Promise<Uint8Array>;
  /** `listener` is called when the app enters the background and when it returns. */
  addForegroundListener(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Takes over Android's back button until unsubscribed. The most recent listener is called. */
  addBackListener(listener: () => void): Unsubscribe;
}
