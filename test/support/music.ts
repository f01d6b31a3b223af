import type { Chord, Key } from '../../src/model/musicalContext';
import type { Note } from '../../src/model/note';
import { createClip, type Clip } from '../../src/model/project';
import { CHORD_QUALITIES } from '../../src/music/chords';
import { getPitchClass } from '../../src/music/pitch';
import { SCALE_NAMES } from '../../src/music/scales';
import { formatChord } from '../../src/music/spelling';
import { createAsset, createNote } from './builders';

const PITCH_PATTERN = /^([A-G])([#b]?)(-?\d)?$/;

/** Parses "C4", "F#3" or "Bb2". A name without an octave gives a pitch in octave 4. */
export function parsePitch(name: string): number {
  const match = PITCH_PATTERN.exec(name);
  if (!match) throw new Error(`name "${name}" is not a pitch`);
  const [, letter, accidental, octave = '4'] = match;
  const alteration = { '#': 1, b: -1 }[accidental] ?? 0;
  return 'C D EF G A B'.indexOf(letter) + alteration + 12 * (Number(octave) + 1);
}

export function parsePitches(names: string): number[] {
  return names.split(' ').map(parsePitch);
}

/** Parses "A minor" or "Bb majorPentatonic". */
export function parseKey(name: string): Key {
  const [tonic, scaleName] = name.split(' ');
  const scale = SCALE_NAMES.find(candidate => candidate === scaleName);
  if (!scale) throw new Error(`name "${name}" is not a key`);
  return { tonic: getPitchClass(parsePitch(tonic)), scale };
}

/** Parses a chord symbol, such as "F#m7". */
export function parseChord(symbol: string): Chord {
  const [, root, suffix] = /^([A-G][#b]?)(.*)$/.exec(symbol) ?? [];
  const quality = CHORD_QUALITIES.find(
    candidate => formatChord({ root: 0, quality: candidate }, parseKey('C major')) === `C${suffix}`,
  );
  if (!quality) throw new Error(`symbol "${symbol}" is not a chord`);
  return { root: getPitchClass(parsePitch(root)), quality };
}

/** Returns connected half-second notes from 1 s on, with the ids n0, n1 and so on. */
export function createMelody(pitches: string | readonly number[]): Note[] {
  return (typeof pitches === 'string' ? parsePitches(pitches) : pitches).map((midi, index) =>
    createNote({ id: `n${index}`, startSec: 1 + index / 2, detectedMidi: midi }),
  );
}

/** Returns block chords of `chordSec` each from time 0, one for each list of pitch names. */
export function createChordNotes(chords: readonly string[], chordSec = 2): Note[] {
  return chords.flatMap((names, index) =>
    parsePitches(names).map(detectedMidi =>
      createNote({ startSec: index * chordSec, lengthSec: chordSec, detectedMidi }),
    ),
  );
}

export function createNoteClip(polyphonic: boolean, fields: Partial<Clip> = {}): Clip {
  const noteMap = { polyphonic, notes: null, silencesGaps: false };
  return createClip(createAsset({ durationSec: 60 }), { noteMap, ...fields });
}

/** The options of every property test, seeded so that a failure reproduces. */
export const PROPERTY_OPTIONS = { seed: 440, numRuns: 200 };
