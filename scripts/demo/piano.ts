import { addRoom } from './room';
import { BEATS_PER_BAR, CHORDS, convertBeatToSec } from './score';
import {
  applyLowPass,
  convertMidiToHz,
  convertSecToFrames,
  createSignal,
  type Random,
  SAMPLE_RATE,
  type Signal,
} from './signal';

/** The triad repeats on every beat, with the accents of 4/4. */
const BEAT_VELOCITIES = [0.85, 0.55, 0.68, 0.55];
const BASS_VELOCITY = 0.6;
const VELOCITY_VARIATION = 0.04;
const LAST_CHORD_BEATS = 5.8;
/** A key rises this long before it or the next chord is struck. */
const KEY_GAP_SEC = 0.04;

const HIGHEST_PARTIAL_HZ = 9000;
/** The hammer's position along the string, which weakens every eighth partial. */
const STRIKE_POSITION = 0.122;
/** The soundboard radiates little below this frequency. */
const SOUNDBOARD_CUTOFF_HZ = 110;
/** A unison's strings: a loud mode that decays fast and two slow ones that beat against it. */
const STRING_MODES = [
  { detuneCents: 0, gain: 0.68, decayScale: 3.2 },
  { detuneCents: 0.9, gain: 0.2, decayScale: 0.9 },
  { detuneCents: -1.2, gain: 0.12, decayScale: 0.7 },
];
const ATTACK_SEC = 0.003;
const DAMPER_TIME_CONSTANT_SEC = 0.045;
const RELEASE_SEC = 8 * DAMPER_TIME_CONSTANT_SEC;
const HAMMER_NOISE = { gain: 0.5, cutoffHz: 700, timeConstantSec: 0.014 };
const ROOM_GAIN = 0.22;

interface Keystroke {
  midi: number;
  startBeat: number;
  lengthBeats: number;
  velocity: number;
}

function listKeystrokes(): Keystroke[] {
  return CHORDS.flatMap(({ bassMidi, triadMidi }, bar) => {
    const isLast = bar === CHORDS.length - 1;
    const downbeat = bar * BEATS_PER_BAR;
    const barBeats = isLast ? LAST_CHORD_BEATS : BEATS_PER_BAR;
    const velocities = isLast ? BEAT_VELOCITIES.slice(0, 1) : BEAT_VELOCITIES;
    const lengthBeats = barBeats / velocities.length;
    return [
      { midi: bassMidi, startBeat: downbeat, lengthBeats: barBeats, velocity: BASS_VELOCITY },
      ...velocities.flatMap((velocity, beat) =>
        triadMidi.map(midi => ({ midi, startBeat: downbeat + beat, lengthBeats, velocity })),
      ),
    ];
  });
}

function addDampedSine(output: Signal, hz: number, amplitude: number, decayPerSec: number): void {
  const radius = Math.exp(-decayPerSec / SAMPLE_RATE);
  const radians = (2 * Math.PI * hz) / SAMPLE_RATE;
  const feedback = 2 * radius * Math.cos(radians);
  let [current, next] = [0, amplitude * Math.sin(radians)];
  for (let frame = 0; frame < output.length; frame++) {
    output[frame] += current;
    const following = feedback * next - radius * radius * current;
    current = next;
    next = following;
  }
}

/** Sums the partials of stiff strings, whose frequencies are n * sqrt(1 + B * n^2). */
function addStrings(output: Signal, midi: number, velocity: number, random: Random): void {
  const fundamentalHz = convertMidiToHz(midi);
  const inharmonicity = 3e-4 * 2 ** ((midi - 60) / 14);
  // A faster hammer leaves the string sooner, which is brighter.
  const hammerCutoffHz = 500 + 1700 * velocity ** 2;
  for (let partial = 1; partial * fundamentalHz < HIGHEST_PARTIAL_HZ; partial++) {
    const stretch = Math.sqrt((1 + inharmonicity * partial ** 2) / (1 + inharmonicity));
    const hz = partial * fundamentalHz * stretch;
    const excitation = Math.sin(Math.PI * partial * STRIKE_POSITION) / partial ** 1.35;
    const hammerGain = 1 / (1 + (hz / hammerCutoffHz) ** 2);
    const radiation = hz / Math.hypot(hz, SOUNDBOARD_CUTOFF_HZ);
    const soundboardGain = (1 + 0.15 * random()) * Math.sign(random());
    const amplitude = excitation * hammerGain * radiation * soundboardGain;
    const decayPerSec = 0.3 + hz / 1500 + (hz / 3500) ** 2;
    for (const { detuneCents, gain, decayScale } of STRING_MODES) {
      const modeHz = hz * 2 ** ((detuneCents * (1 + 0.3 * random())) / 1200);
      addDampedSine(output, modeHz, amplitude * gain, decayPerSec * decayScale);
    }
  }
}

function synthesizeKeystroke(keystroke: Keystroke, random: Random): Signal {
  const { midi, startBeat, lengthBeats } = keystroke;
  const velocity = keystroke.velocity + VELOCITY_VARIATION * random();
  const heldSec =
    convertBeatToSec(startBeat + lengthBeats) - convertBeatToSec(startBeat) - KEY_GAP_SEC;
  const strings = new Float64Array(convertSecToFrames(heldSec + RELEASE_SEC));
  addStrings(strings, midi, velocity, random);

  const { gain, cutoffHz, timeConstantSec } = HAMMER_NOISE;
  const whiteNoise = strings.map((_, frame) => (frame === 0 ? 0 : random()));
  const noise = applyLowPass(applyLowPass(whiteNoise, cutoffHz), cutoffHz);
  return strings.map((value, frame) => {
    const timeSec = frame / SAMPLE_RATE;
    const hammer = gain * noise[frame] * Math.exp(-timeSec / timeConstantSec);
    const attack = Math.min(timeSec / ATTACK_SEC, 1);
    const damper = Math.exp(-Math.max(timeSec - heldSec, 0) / DAMPER_TIME_CONSTANT_SEC);
    return velocity * attack * damper * (value + hammer);
  });
}

/** Returns the left and right channels. */
export function synthesizePiano(random: Random): Signal[] {
  const [left, right] = [createSignal(), createSignal()];
  for (const keystroke of listKeystrokes()) {
    const startFrame = convertSecToFrames(convertBeatToSec(keystroke.startBeat));
    // The player's perspective: bass on the left.
    const panRadians = Math.PI / 4 + (keystroke.midi - 56) / 50;
    const [leftGain, rightGain] = [Math.cos(panRadians), Math.sin(panRadians)];
    synthesizeKeystroke(keystroke, random).forEach((value, frame) => {
      left[startFrame + frame] += leftGain * value;
      right[startFrame + frame] += rightGain * value;
    });
  }
  return [left, right].map(channel => addRoom(channel, ROOM_GAIN, random));
}
