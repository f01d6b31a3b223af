import { createRequire } from 'node:module';
import path from 'node:path';
import type { NativeAudioEngine } from '@pitchloom/audio-engine';

export interface DeviceRequest {
  sampleRate: number;
  inputEnabled: boolean;
}

/** The device functions address the running audio device that started last. */
export interface EngineAddon {
  /** A pending call does not keep Node's event loop alive. `dispose()` stops the threads. */
  createEngine(): NativeAudioEngine;
  /** Returns undefined while no device runs. */
  getDeviceRequest(): DeviceRequest | undefined;
  /**
   * Runs the device callback once, with mono `input`, and returns interleaved stereo. Frames that
   * the engine's worker has not rendered yet are silent.
   */
  processDeviceAudio(frameCount: number, input?: Float32Array): Float32Array;
  setDeviceLatency(outputSec: number, inputSec: number): void;
}

interface NativeExports extends Omit<EngineAddon, 'processDeviceAudio'> {
  processDeviceAudio(input: Float32Array, output: Float32Array): void;
}

/** Loads the addon that `scripts/build-engine.mjs` builds. */
export function loadEngineAddon(): EngineAddon {
  const addonPath = path.resolve(process.env.ENGINE_BUILD_DIR ?? 'build/engine', 'pitchloom.node');
  const addon: NativeExports = createRequire(addonPath)(addonPath);
  return {
    ...addon,
    processDeviceAudio(frameCount, input = new Float32Array()) {
      const output = new Float32Array(2 * frameCount);
      addon.processDeviceAudio(input, output);
      return output;
    },
  };
}
