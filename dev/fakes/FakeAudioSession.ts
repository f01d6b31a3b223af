import type { AudioRoutes, AudioSession } from '../../src/services/interfaces/AudioSession';
import { Emitter } from './Emitter';

export class FakeAudioSession implements AudioSession {
  isMicrophoneAllowed = true;
  hasAudioFocus = false;
  routes: AudioRoutes = { inputs: [{ id: '', kind: 'builtin', name: '' }], outputKind: 'builtin' };
  readonly routeChanges = new Emitter();
  readonly interruptions = new Emitter();

  hasMicrophonePermission = async () => this.isMicrophoneAllowed;
  requestMicrophonePermission = async () => this.isMicrophoneAllowed;
  getRoutes = async () => this.routes;
  selectInput = async () => {};
  addRouteListener = this.routeChanges.addListener;
  addInterruptionListener = this.interruptions.addListener;

  setAudioFocus(isHeld: boolean) {
    this.hasAudioFocus = isHeld;
  }
}
