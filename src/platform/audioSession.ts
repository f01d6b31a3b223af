import type { AudioPorts, AudioRouter } from '@pitchloom/system';
import type { AudioPortKind, AudioRoutes, AudioSession } from '../services/interfaces/AudioSession';
import { createListenerSet } from './listenerSet';
import type { NativeCalls } from './NativeCalls';

export type MicrophonePermission = Pick<
  AudioSession,
  'hasMicrophonePermission' | 'requestMicrophonePermission'
>;

/** Before Android 13 all connected outputs are listed, and the system plays to the first of these. */
const OUTPUT_PRIORITY: AudioPortKind[] = ['bluetooth', 'wired'];

function convertPorts({ inputs, outputs }: AudioPorts): AudioRoutes {
  // A phone lists each of its built-in microphones; the engine's device chooses among them.
  const builtinName = inputs.find(input => input.kind === 'builtin')?.name ?? '';
  return {
    inputs: [
      { id: '', kind: 'builtin', name: builtinName },
      ...inputs.filter(input => input.kind !== 'builtin'),
    ],
    outputKind:
      OUTPUT_PRIORITY.find(kind => outputs.some(output => output.kind === kind)) ?? 'builtin',
  };
}

export function createAudioSession(
  router: NativeCalls<AudioRouter>,
  microphonePermission: MicrophonePermission,
): AudioSession {
  const routeListeners = createListenerSet();
  const interruptionListeners = createListenerSet();
  router.setListeners(routeListeners.notifyListeners, interruptionListeners.notifyListeners);

  return {
    ...microphonePermission,
    getRoutes: async () => convertPorts(await router.getPorts()),
    selectInput: inputId =>
      inputId === null ? router.releaseInput() : router.selectInput(inputId),
    setAudioFocus: isHeld => router.setAudioFocus(isHeld),
    addRouteListener: routeListeners.addListener,
    addInterruptionListener: interruptionListeners.addListener,
  };
}
