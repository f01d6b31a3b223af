const MELODY_MIDI = [60, 62, 64, 64];
const NOTE_SEC = 1;
const VIBRATO = { rateHz: 5.5, semitones: 0.15 };
const HARMONIC_GAINS = [0.6, 0.3, 0.1];

/** Returns a `DeviceClock.readInput` that sings a repeating melody at the peak level `amplitude`. */
export function createSingingInput(amplitude = 0.3) {
  let phase = 0;
  let timeSec = 0;
  return (frameCount: number, sampleRate: number) =>
    Float32Array.from({ length: frameCount }, () => {
      timeSec += 1 / sampleRate;
      const vibrato = VIBRATO.semitones * Math.sin(2 * Math.PI * VIBRATO.rateHz * timeSec);
      const midi = MELODY_MIDI[Math.floor(timeSec / NOTE_SEC) % MELODY_MIDI.length] + vibrato;
      phase += (2 * Math.PI * 440 * 2 ** ((midi - 69) / 12)) / sampleRate;
      const sample = HARMONIC_GAINS.reduce(
        (sum, gain, index) => sum + gain * Math.sin((index + 1) * phase),
        0,
      );
      return Math.max(-1, Math.min(1, amplitude * sample));
    });
}
