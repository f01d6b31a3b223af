import { createProjectWithClips } from '../../test/support/builders';
import { createChordNotes, parseChord, parseKey, parsePitches } from '../../test/support/music';
import { getEditedMidi } from '../model/note';
import { getMusicalContext } from '../model/project';
import {
  fitNotesToKey,
  removeChordCorrection,
  revoiceNotes,
  setChordCorrection,
  setClipKey,
} from './chords';
import { runRecipe } from './history';
import { setClipPolyphonic } from './noteReset';

const voiceProject = createProjectWithClips();
const clipId = voiceProject.tracks[0].clips[0].id;
const [project] = runRecipe(voiceProject, draft => setClipPolyphonic(draft, clipId, true));
const clip = project.tracks[0].clips[0];
const firstBar = { startSec: 0, endSec: 2, chord: parseChord('F') };
const TO_F_MINOR = { chord: parseChord('Fm'), voicing: 'nearest' } as const;

test('revoiceNotes changes every strum of the chord and no later chord', () => {
  const notes = createChordNotes(['F A C5', 'F A C5', 'F A C5'], 1);

  const revoiced = revoiceNotes(notes, clip, firstBar, TO_F_MINOR, 440);

  expect(revoiced.map(getEditedMidi)).toEqual(parsePitches('F Ab C5 F Ab C5 F A C5'));
});

test('revoiceNotes includes a strum that anticipates the bar', () => {
  const notes = createChordNotes(['F A C5']).map(note => ({ ...note, startSec: 1.75 }));

  const revoiced = revoiceNotes(
    notes,
    clip,
    { ...firstBar, startSec: 2, endSec: 4 },
    TO_F_MINOR,
    440,
  );

  expect(revoiced.map(getEditedMidi)).toEqual(parsePitches('F Ab C5'));
});

test("revoiceNotes includes a chord whose attack the clip's trim cuts off", () => {
  const notes = createChordNotes(['F A C5']);
  const trimmedClip = { ...clip, inSec: 1 };

  const revoiced = revoiceNotes(notes, trimmedClip, { ...firstBar, startSec: 1 }, TO_F_MINOR, 440);

  expect(revoiced.map(getEditedMidi)).toEqual(parsePitches('F Ab C5'));
});

test('fitNotesToKey turns C, F and G into Cm, Fm and Gm', () => {
  const notes = createChordNotes(['C E G', 'C F A', 'B3 D G']);

  const fitted = fitNotesToKey(notes, clip, parseKey('C major'), parseKey('C minor'), 440);

  expect(fitted.map(getEditedMidi)).toEqual(parsePitches('C Eb G C F Ab Bb3 D G'));
});

test("setClipKey sets the project's key and renames a corrected chord", () => {
  const [result] = runRecipe(project, draft => {
    setChordCorrection(draft, clipId, firstBar);
    setClipKey(draft, clipId, [], parseKey('C minor'));
  });

  expect(getMusicalContext(result).key).toEqual(parseKey('C minor'));
  expect(result.tracks[0].clips[0].chordCorrections[0].chord).toEqual(parseChord('Fm'));
});

test('a second correction of a chord replaces the first', () => {
  const second = { ...firstBar, chord: parseChord('Dm7') };

  const [result] = runRecipe(project, draft => {
    setChordCorrection(draft, clipId, firstBar);
    setChordCorrection(draft, clipId, second);
  });

  expect(result.tracks[0].clips[0].chordCorrections).toEqual([second]);
});

test('removeChordCorrection restores the detected name', () => {
  const [result] = runRecipe(project, draft => {
    setChordCorrection(draft, clipId, firstBar);
    removeChordCorrection(draft, clipId, firstBar);
  });

  expect(result.tracks[0].clips[0].chordCorrections).toEqual([]);
});
