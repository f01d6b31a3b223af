import type { Unsubscribe } from './Unsubscribe';

export type AudioPortKind = 'builtin' | 'wired' | 'bluetooth';

export interface AudioInputPort {
  /** The value for `InputOptions.inputId`; empty for the built-in microphone. */
  id: string;
  kind: AudioPortKind;
  name: string;
}

export interface AudioRoutes {
  /** The built-in microphone comes first. */
  inputs: AudioInputPort[];
  outputKind: AudioPortKind;
}

export interface AudioSession {
  hasMicrophonePermission(): Promise<boolean>;
  /** Asks the user if the system still allows it. Resolves to true when access is granted. */
  requestMicrophonePermission(): Promise<boolean>;
  getRoutes(): Promise<AudioRoutes>;
  /** Call before `openInput` with its `inputId`, and with null after `closeInput`. */
  selectInput(inputId: string | null): Promise<void>;
  /** True while the app plays or records, so that other apps pause and interruptions arrive. */
  setAudioFocus(isHeld: boolean): void;
  addRouteListener(listener: () => void): Unsubscribe;
  /** `listener` is called for a phone call, lost audio focus or unplugged earphones. */
  addInterruptionListener(listener: () => void): Unsubscribe;
}
