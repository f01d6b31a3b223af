import { createAsset, createProjectWithClips } from '../../test/support/builders';
import { createMelody, parseChord, parseKey } from '../../test/support/music';
import { getEditedMidi, type Note } from '../model/note';
import { isOffPitch } from '../music/intonation';
import { placeClipNotes } from '../music/noteRanges';
import {
  addHarmonyTracks,
  createVoiceNotes,
  humanizeNotes,
  listHarmonyNotes,
  type HarmonyLead,
} from './harmony';
import { runRecipe } from './history';

const project = createProjectWithClips([createAsset(), createAsset()]);
const clip = { ...project.tracks[0].clips[0], startSec: 10 };
const context = { key: parseKey('C major'), referenceHz: 440 };
const THIRD_ABOVE = { mode: 'inKey', amount: 2 } as const;

function createLead(notes: Note[], selectedIds: string[] = []): HarmonyLead {
  const sungNotes = listHarmonyNotes(notes, new Set(selectedIds), clip);
  return { clip, notes, sungNotes, context, chords: [] };
}

describe('createVoiceNotes', () => {
  test('starts from the tuned lead', () => {
    const lead = { ...createMelody([60.8])[0], pitchOffsetCents: 120, vibratoPct: 50 };

    const [note] = createVoiceNotes(createLead([lead]), THIRD_ABOVE);

    expect(getEditedMidi(note)).toBeCloseTo(65);
    expect(note.vibratoPct).toBe(50);
  });

  test('sounds only the selected notes', () => {
    const notes = createVoiceNotes(createLead(createMelody('C D E'), ['n1']), THIRD_ABOVE);

    expect(notes.map(note => note.isMuted)).toEqual([true, false, true]);
  });

  test('mutes a sound that is not a note', () => {
    const [sung, breath] = createMelody('C D');

    const notes = createVoiceNotes(
      createLead([sung, { ...breath, isUnpitched: true }]),
      THIRD_ABOVE,
    );

    expect(notes[1].isMuted).toBe(true);
  });

  test('reduces sibilants', () => {
    expect(createVoiceNotes(createLead(createMelody('C')), THIRD_ABOVE)[0].sibilantDb).toBe(-9);
  });

  test('does not show the accidentals of a semitone voice as off pitch', () => {
    const notes = createVoiceNotes(createLead(createMelody('D E')), {
      mode: 'semitones',
      amount: 4,
    });

    expect(notes.filter(note => isOffPitch(note, context))).toEqual([]);
  });

  test('looks chords up in project time', () => {
    const chords = [{ startSec: 11, endSec: 12, chord: parseChord('E') }];
    const lead = { ...createLead(createMelody('E')), chords };

    const [note] = createVoiceNotes(lead, { mode: 'followChords', amount: 1 });

    expect(getEditedMidi(note)).toBe(68);
  });
});

describe('humanizeNotes', () => {
  const notes = createMelody('C D E F G A B C5');

  test('at 0% changes nothing', () => {
    expect(humanizeNotes(notes, 0, 'voice', clip)).toEqual(notes);
  });

  test('repeats for one seed and differs for another', () => {
    const [first, repeated, other] = ['a', 'a', 'b'].map(s => humanizeNotes(notes, 40, s, clip));

    expect(repeated).toEqual(first);
    expect(other).not.toEqual(first);
  });

  test('at 100% stays within 12 cents and 30 ms of the lead', () => {
    const placedNotes = placeClipNotes(humanizeNotes(notes, 100, 'voice', clip), clip);

    const maxCents = Math.max(...placedNotes.map(({ note }) => Math.abs(note.pitchOffsetCents)));
    const maxSec = Math.max(...placedNotes.map(p => Math.abs(p.startSec - p.note.startSec)));
    expect(maxCents).toBeGreaterThan(4);
    expect(maxCents).toBeLessThanOrEqual(12);
    expect(maxSec).toBeGreaterThan(0.01);
    expect(maxSec).toBeLessThanOrEqual(0.03);
  });
});

describe('addHarmonyTracks', () => {
  const lead = createLead(createMelody('C D E'), ['n1']);
  const voices = ['High', 'Low'].map(name => ({
    id: name,
    name,
    notes: createVoiceNotes(lead, THIRD_ABOVE),
  }));
  const [{ tracks }] = runRecipe(project, draft => addHarmonyTracks(draft, lead, voices, 60));

  test('puts the voices below the lead, each in its own colour', () => {
    expect(tracks.map(track => track.name)).toEqual(['Track 1', 'High', 'Low', 'Track 2']);
    expect(new Set(tracks.map(track => track.colorIndex)).size).toBe(4);
  });

  test('starts the voices 6 dB down on opposite sides', () => {
    expect(tracks.slice(1, 3)).toMatchObject([
      { kind: 'harmony', volumeDb: -6, pan: -0.6 },
      { kind: 'harmony', volumeDb: -6, pan: 0.6 },
    ]);
  });

  test('crops the clip to the sung notes and keeps it aligned with the lead', () => {
    expect(tracks[1].clips[0]).toMatchObject({
      assetId: clip.assetId,
      startSec: expect.closeTo(11.4),
      inSec: expect.closeTo(1.4),
      outSec: expect.closeTo(2.1),
      noteMap: { silencesGaps: true },
    });
  });
});
