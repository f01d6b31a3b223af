/** Only Android lets an app set the ringtone; on iOS `isSupported` is false. */
export interface Ringtones {
  readonly isSupported: boolean;
  hasPermission(): Promise<boolean>;
  /** Opens the system's permission page. Resolves, when the user returns, to the new status. */
  requestPermission(): Promise<boolean>;
  /** Copies an M4A file to the system's ringtones, with no permission needed. Returns its URI. */
  addRingtone(path: string, title: string): Promise<string>;
  setDefaultRingtone(uri: string): Promise<void>;
}
