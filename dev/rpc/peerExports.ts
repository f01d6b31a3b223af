import type { LocalNetwork } from '../../src/services/interfaces/LocalNetwork';
import type { Services } from '../../src/services/interfaces/Services';

export const RPC_PATH = '/rpc';

export interface HostExports extends Pick<
  Services,
  'database' | 'engine' | 'files' | 'keyValueStore'
> {
  localNetwork: Omit<LocalNetwork, 'addAddressListener'> & {
    addAddressListener(listener: (address: string | null) => void): Promise<() => void>;
  };
  readFile(path: string): Promise<Uint8Array<ArrayBuffer>>;
  /** `samples` holds mono float32 values at the device's rate. */
  writeMicrophoneAudio(samples: ArrayBuffer): void;
}

export interface BrowserExports {
  /** `samples` holds interleaved stereo float32 values. */
  playAudio(samples: ArrayBuffer, sampleRate: number, inputEnabled: boolean): void;
}
