import type { ChordSegment } from '../model/musicalContext';
import type { Note } from '../model/note';
import type { Clip, Project } from '../model/project';
import { convertAssetToProjectSec, getClip } from '../model/projectQueries';
import { findSegmentAt } from '../music/chords';
import { getIntendedPitch, harmonizeLine, type HarmonyVoice } from '../music/harmony';
import type { TuningContext } from '../music/intonation';
import { getSeededNoise } from '../music/noise';
import { getNoteIds, placeClipNotes, type PlacedNote } from '../music/noteRanges';
import { findPhrases, getSoundingRange } from '../music/phrases';
import { getNotePitch, isSoundingPitch } from '../music/pitch';
import { isInScale } from '../music/scales';
import { appendTrack } from './appendTrack';
import { applyNoteEdits, editNote } from './notes';
import { shiftNoteOnsets } from './noteTiming';

const VOICE_LEVEL_DB = -6;
/** Sibilants of several voices add up and flam, so only the lead's are heard in full. */
const VOICE_SIBILANT_DB = -9;
/** The largest differences from the lead, at a `humanizePct` of 100. */
const HUMANIZE_PITCH_CENTS = 12;
const HUMANIZE_ONSET_SEC = 0.03;
const HUMANIZE_FORMANT_CENTS = 80;
/** Room around the outer notes, for their humanized timing and the clip's edge fades. */
const CLIP_MARGIN_SEC = 0.1;
/** Pan at full width, by voice count. Voices alternate sides, and every layout is balanced. */
const VOICE_PANS = [[0.5], [-1, 1], [-1, 1, 0], [-1, 1, -0.5, 0.5]];

/** The clip that the voices follow. */
export interface HarmonyLead {
  clip: Clip;
  notes: readonly Note[];
  /** The notes that the voices sing, from `listHarmonyNotes`. */
  sungNotes: readonly PlacedNote[];
  context: TuningContext;
  /** In project time. */
  chords: readonly ChordSegment[];
}

export interface HarmonyTrack {
  /** Stable while the voice is previewed, so that the engine keeps what it has rendered. */
  id: string;
  name: string;
  notes: Note[];
}

/** Returns the selected notes, or all when nothing is selected, that have a pitch to harmonize. */
export function listHarmonyNotes(
  notes: readonly Note[],
  selectedNoteIds: ReadonlySet<string>,
  clip: Clip,
): PlacedNote[] {
  return placeClipNotes(notes, clip).filter(
    ({ note }) =>
      isSoundingPitch(note) && (selectedNoteIds.size === 0 || selectedNoteIds.has(note.id)),
  );
}

/** Returns the lead's notes at the voice's pitches. The notes that it does not sing are muted. */
export function createVoiceNotes(lead: HarmonyLead, voice: HarmonyVoice): Note[] {
  const { clip, sungNotes, context, chords } = lead;
  const phraseStartIds = getNoteIds(findPhrases(sungNotes).map(phrase => phrase.notes[0]));
  const leadNotes = sungNotes.map(({ note, startSec, endSec }) => {
    const pitch = getNotePitch(note, context.referenceHz);
    const isExact = note.isTunedManually || clip.noteMap.polyphonic;
    const middleSec = convertAssetToProjectSec(clip, (startSec + endSec) / 2);
    return {
      pitch: isExact ? Math.round(pitch) : getIntendedPitch(pitch, context.key),
      lengthSec: endSec - startSec,
      chord: findSegmentAt(chords, middleSec)?.chord,
      startsPhrase: phraseStartIds.has(note.id),
    };
  });
  const pitches = harmonizeLine(leadNotes, voice, context.key);
  const indicesById = new Map(sungNotes.map(({ note }, index) => [note.id, index]));

  // A muted note takes the interval of the sung note before it, so the voice does not glide to the
  // lead's pitch as it fades.
  let semitones = pitches[0] - leadNotes[0].pitch;
  return lead.notes.map(note => {
    const index = indicesById.get(note.id);
    if (index !== undefined) semitones = pitches[index] - leadNotes[index].pitch;
    return editNote(note, {
      pitchOffsetCents: note.pitchOffsetCents + 100 * semitones,
      sibilantDb: note.sibilantDb + (clip.noteMap.polyphonic ? 0 : VOICE_SIBILANT_DB),
      isMuted: index === undefined,
      // An accidental is intended, so it is not shown as off pitch and Tune leaves it alone.
      isTunedManually: index !== undefined && !isInScale(pitches[index], context.key),
    });
  });
}

/** Adds small differences of pitch, timing and formant. The same `seed` gives the same result. */
export function humanizeNotes(
  notes: readonly Note[],
  humanizePct: number,
  seed: string,
  clip: Clip,
): Note[] {
  const getVariation = (name: string) => (getSeededNoise(`${seed}/${name}`) * humanizePct) / 100;
  const noteIds = getNoteIds(notes.filter(isSoundingPitch));
  // The formant shift is one value per voice, like another singer's vocal tract.
  const formantCents = clip.noteMap.polyphonic
    ? 0
    : Math.round(HUMANIZE_FORMANT_CENTS * getVariation('formant'));
  const detunedNotes = applyNoteEdits(notes, noteIds, note => ({
    pitchOffsetCents:
      note.pitchOffsetCents + HUMANIZE_PITCH_CENTS * getVariation(`${note.id}/pitch`),
    formantCents: note.formantCents + formantCents,
  }));
  const getDeltaSec = (note: Note) => HUMANIZE_ONSET_SEC * getVariation(`${note.id}/onset`);
  return shiftNoteOnsets(detunedNotes, noteIds, getDeltaSec, clip);
}

/** Adds one track per voice below the lead's track. Callers check `canAddTracks`. */
export function addHarmonyTracks(
  draft: Project,
  { clip, sungNotes }: HarmonyLead,
  voices: readonly HarmonyTrack[],
  stereoWidthPct: number,
): void {
  const { track: leadTrack } = getClip(draft, clip.id);
  const range = getSoundingRange(sungNotes);
  const inSec = Math.max(range.startSec - CLIP_MARGIN_SEC, clip.inSec);
  const outSec = Math.min(range.endSec + CLIP_MARGIN_SEC, clip.outSec);
  voices.forEach(({ id, name, notes }, index) => {
    const voiceClip: Clip = {
      ...clip,
      id: `${id}-clip`,
      startSec: convertAssetToProjectSec(clip, inSec),
      inSec,
      outSec,
      fadeInSec: Math.max(clip.fadeInSec - (inSec - clip.inSec), 0),
      fadeOutSec: Math.max(clip.fadeOutSec - (clip.outSec - outSec), 0),
      mute: false,
      noteMap: { polyphonic: clip.noteMap.polyphonic, notes, silencesGaps: true },
      chordCorrections: [],
    };
    appendTrack(draft, {
      id,
      name,
      kind: 'harmony',
      volumeDb: leadTrack.volumeDb + VOICE_LEVEL_DB,
      pan: (VOICE_PANS[voices.length - 1][index] * stereoWidthPct) / 100,
      solo: leadTrack.solo,
      clips: [voiceClip],
    });
  });
  const voiceTracks = draft.tracks.splice(draft.tracks.length - voices.length);
  const leadIndex = draft.tracks.findIndex(track => track.id === leadTrack.id);
  draft.tracks.splice(leadIndex + 1, 0, ...voiceTracks);
}
