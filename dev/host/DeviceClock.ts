import type { EngineAddon } from '../node-addon/loadEngineAddon';

const TICK_MS = 10;
/** After a stall of the process, the clock skips ahead instead of draining the engine's buffer. */
const MAX_TICK_SEC = 0.04;

/** Runs the engine's device callback in real time, as audio hardware does. */
export class DeviceClock {
  /** Receives interleaved stereo. */
  onOutput: (samples: Float32Array, sampleRate: number, inputEnabled: boolean) => void = () => {};
  /** Supplies the microphone's mono samples. */
  readInput = (frameCount: number, _sampleRate: number): Float32Array =>
    new Float32Array(frameCount);

  private lastTickMs = performance.now();
  private pendingFrames = 0;
  private readonly timer = setInterval(() => this.processTick(), TICK_MS);

  constructor(private readonly addon: EngineAddon | undefined) {}

  stop(): void {
    clearInterval(this.timer);
  }

  private processTick(): void {
    const nowMs = performance.now();
    const elapsedSec = Math.min((nowMs - this.lastTickMs) / 1000, MAX_TICK_SEC);
    this.lastTickMs = nowMs;
    const request = this.addon?.getDeviceRequest();
    if (!this.addon || !request) return;
    const { sampleRate, inputEnabled } = request;
    this.pendingFrames += elapsedSec * sampleRate;
    const frameCount = Math.floor(this.pendingFrames);
    this.pendingFrames -= frameCount;
    if (frameCount === 0) return;
    const input = inputEnabled ? this.readInput(frameCount, sampleRate) : undefined;
    this.onOutput(this.addon.processDeviceAudio(frameCount, input), sampleRate, inputEnabled);
  }
}
