import type { AnalysisData } from '@pitchloom/audio-engine';
import { NEUTRAL_NOTE_EDITS, type Note } from './note';

export const ENVELOPE_POINT_COUNT = 16;

/** The immutable detection result of one asset in one mode. `AnalysisData` documents the curves. */
export interface Analysis {
  notes: Note[];
  frameSec: number;
  pitchMidi: Float32Array;
  smoothedPitchMidi: Float32Array;
  amplitude: Float32Array;
  sibilance: Float32Array;
  /** Polyphonic only: the amplitude envelope of each detected note, by note id. */
  envelopesByNoteId: ReadonlyMap<string, Float32Array>;
  isLikelyPolyphonic: boolean;
}

export function createAnalysis(data: AnalysisData): Analysis {
  const notes = data.notes.map<Note>((detected, index) => ({
    id: `n${index}`,
    startSec: detected.startSec,
    lengthSec: detected.lengthSec,
    leadInSec: detected.leadInSec,
    tailSec: detected.tailSec,
    detectedMidi: detected.midi,
    octaveCorrection: 0,
    isUnpitched: false,
    ...NEUTRAL_NOTE_EDITS,
  }));
  const envelopes = new Float32Array(data.noteEnvelopes);
  const envelopeEntries = notes
    .slice(0, envelopes.length / ENVELOPE_POINT_COUNT)
    .map<[string, Float32Array]>((note, index) => [
      note.id,
      envelopes.subarray(index * ENVELOPE_POINT_COUNT, (index + 1) * ENVELOPE_POINT_COUNT),
    ]);
  return {
    notes,
    frameSec: data.frameSec,
    pitchMidi: new Float32Array(data.pitchMidi),
    smoothedPitchMidi: new Float32Array(data.smoothedPitchMidi),
    amplitude: new Float32Array(data.amplitude),
    sibilance: new Float32Array(data.sibilance),
    envelopesByNoteId: new Map(envelopeEntries),
    isLikelyPolyphonic: data.isLikelyPolyphonic,
  };
}
