import { applyLowPass, convertSecToFrames, type Random, type Signal } from './signal';

const REFLECTION_COUNT = 400;
const FIRST_REFLECTION_SEC = 0.009;
/** The time in which the reflections decay by 60 dB. */
const DECAY_SEC = 0.6;
const ABSORPTION_HZ = 3500;

/** Convolves with velvet noise. `roomGain` is the reflections' RMS relative to the direct sound. */
export function addRoom(signal: Signal, roomGain: number, random: Random): Signal {
  const absorbed = applyLowPass(signal, ABSORPTION_HZ);
  const reflections = new Float64Array(signal.length);
  let energy = 0;
  for (let index = 0; index < REFLECTION_COUNT; index++) {
    const fraction = (index + Math.abs(random())) / REFLECTION_COUNT;
    const delayFrames = convertSecToFrames(FIRST_REFLECTION_SEC + fraction * DECAY_SEC);
    const gain = Math.sign(random()) * 0.001 ** fraction;
    energy += gain ** 2;
    for (let frame = delayFrames; frame < signal.length; frame++) {
      reflections[frame] += gain * absorbed[frame - delayFrames];
    }
  }
  return signal.map((value, frame) => value + (roomGain / Math.sqrt(energy)) * reflections[frame]);
}
