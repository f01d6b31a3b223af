import type { ExportFormat } from '@pitchloom/audio-engine';
import type { NoteEdits } from '../../src/model/note';

/** Sets its note fields on the notes that match both selectors. An absent selector matches all. */
export interface NoteEditRequest extends Partial<NoteEdits> {
  /** Selects the detected notes that sound at this time. */
  atSec?: number;
  /** Selects the detected notes whose pitch rounds to this value. */
  midiPitch?: number;
}

export interface JobOptions {
  inputPath: string;
  polyphonic?: boolean;
  sampleRate?: number;
  tempoPct?: number;
}

export type EngineJob = JobOptions &
  (
    | { command: 'analyse'; outputPrefix: string }
    | { command: 'edit'; edits: NoteEditRequest[]; outputPath: string }
    | { command: 'export'; format: ExportFormat; bitrateKbps?: number; outputPath: string }
    | { command: 'separate'; outputPrefix: string }
  );
