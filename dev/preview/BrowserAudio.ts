/** Covers the jitter of the host's timer and of the WebSocket. */
const OUTPUT_LEAD_SEC = 0.06;
const MICROPHONE_BLOCK_FRAMES = 2048;
const MICROPHONE_IDLE_MS = 500;

/** Plays the host's audio device through the browser, and sends it the browser's microphone. */
export class BrowserAudio {
  onMicrophoneAudio: (samples: ArrayBuffer) => void = () => {};

  private context: AudioContext | undefined;
  private nextStartSec = 0;
  private microphone: Promise<() => void> | undefined;
  private microphoneTimer: number | undefined;

  playAudio = (samples: ArrayBuffer, sampleRate: number, inputEnabled: boolean): void => {
    const context = this.getContext(sampleRate);
    const interleaved = new Float32Array(samples);
    const buffer = context.createBuffer(2, interleaved.length / 2, sampleRate);
    for (const channel of [0, 1]) {
      buffer.copyToChannel(
        interleaved.filter((_, index) => index % 2 === channel),
        channel,
      );
    }
    if (this.nextStartSec < context.currentTime) {
      this.nextStartSec = context.currentTime + OUTPUT_LEAD_SEC;
    }
    const source = new AudioBufferSourceNode(context, { buffer });
    source.connect(context.destination);
    source.start(this.nextStartSec);
    this.nextStartSec += buffer.duration;
    if (inputEnabled) this.keepMicrophoneOpen(context);
  };

  private getContext(sampleRate: number): AudioContext {
    if (this.context?.sampleRate === sampleRate) return this.context;
    this.closeMicrophone();
    this.context?.close();
    this.nextStartSec = -1;
    this.context = new AudioContext({ sampleRate });
    return this.context;
  }

  private keepMicrophoneOpen(context: AudioContext): void {
    // Without a microphone, the take is silent.
    this.microphone ??= this.openMicrophone(context).catch(() => () => {});
    clearTimeout(this.microphoneTimer);
    this.microphoneTimer = window.setTimeout(() => this.closeMicrophone(), MICROPHONE_IDLE_MS);
  }

  private async openMicrophone(context: AudioContext): Promise<() => void> {
    const audio = { echoCancellation: false, noiseSuppression: false, autoGainControl: false };
    const stream = await navigator.mediaDevices.getUserMedia({ audio });
    const processor = context.createScriptProcessor(MICROPHONE_BLOCK_FRAMES, 1, 1);
    processor.onaudioprocess = ({ inputBuffer }) =>
      this.onMicrophoneAudio(inputBuffer.getChannelData(0).slice().buffer);
    context.createMediaStreamSource(stream).connect(processor).connect(context.destination);
    return () => {
      processor.disconnect();
      stream.getTracks().forEach(track => track.stop());
    };
  }

  private closeMicrophone(): void {
    this.microphone?.then(stopCapture => stopCapture());
    this.microphone = undefined;
  }
}
