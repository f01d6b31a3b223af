import { screen, waitFor } from '@testing-library/react-native';
import { moveSlider, pressControl } from '../../../../test/support/launchApp';
import { parseKey } from '../../../../test/support/music';
import { launchNoteEditor } from '../../../../test/support/noteEditor';
import { MAX_TRACK_COUNT } from '../../../model/limits';
import { getEditedMidi } from '../../../model/note';
import { getMusicalContext, type Project } from '../../../model/project';
import { snapToGrid } from '../../../music/grid';
import { isOffPitch } from '../../../music/intonation';
import { placeClipNotes } from '../../../music/noteRanges';
import { isInScale } from '../../../music/scales';
import { appendTrack } from '../../../reducers/appendTrack';

function getNotes(project: Project, trackIndex = 0) {
  return project.tracks[trackIndex].clips[0].noteMap.notes ?? [];
}

describe('Tune', () => {
  test('Apply leaves no note off pitch', async () => {
    const app = await launchNoteEditor();
    await pressControl('Tune');

    await pressControl(/^Tune \d+ notes$/);

    const project = await app.readSavedProject();
    expect(getNotes(project).length).toBeGreaterThanOrEqual(20);
    expect(getNotes(project).filter(n => isOffPitch(n, getMusicalContext(project)))).toEqual([]);
  });

  test('the engine plays the preview, and closing discards it', async () => {
    const app = await launchNoteEditor();
    const loadProject = jest.spyOn(app.services.engine, 'loadProject');
    const getLoadedEdits = () => loadProject.mock.lastCall?.[0].tracks[0].clips[0].voiceEdits;
    await pressControl('Tune');
    await waitFor(() => expect(getLoadedEdits()).toBeDefined());

    await pressControl('Close');

    expect(getLoadedEdits()).toBeUndefined();
    expect(getNotes(await app.readSavedProject())).toEqual([]);
  });

  test('All notes widens the edit from the selected note to the clip', async () => {
    await launchNoteEditor();
    await pressControl(/^Check \d+ notes$/);
    await pressControl('Tune');
    expect(screen.getByRole('button', { name: 'Tune 1 note' })).toBeOnTheScreen();

    await pressControl('All notes');

    expect(screen.getByRole('button', { name: /^Tune 2\d notes$/ })).toBeOnTheScreen();
  });

  test('Play starts at the notes in view when the playhead is elsewhere', async () => {
    const app = await launchNoteEditor('Lead vocal', draft => {
      draft.tracks.forEach(track => (track.clips[0].startSec = 60));
    });
    const seekPlayback = jest.spyOn(app.services.engine, 'seekPlayback');
    await pressControl('Tune');

    await pressControl('Play');

    expect(seekPlayback.mock.lastCall?.[0]).toBeGreaterThan(59);
  });

  test('one Undo takes back both the tuning and a scale that was chosen for it', async () => {
    const app = await launchNoteEditor();
    await pressControl('Tune');
    await pressControl('A minor');
    await pressControl('Blues');
    await pressControl(/^Tune \d+ notes$/);
    expect((await app.readSavedProject()).contextOverrides.key).toEqual(parseKey('A blues'));

    await pressControl('Undo');

    const project = await app.readSavedProject();
    expect([getNotes(project), project.contextOverrides]).toEqual([[], {}]);
  });
});

test('Timing at 100% puts the selected phrase on the grid and leaves the last note', async () => {
  const app = await launchNoteEditor();
  await pressControl('More');
  await pressControl('Phrase');
  await pressControl('Timing');
  await moveSlider('Strength', 100);

  await pressControl(/^Quantize \d+ notes$/);

  const project = await app.readSavedProject();
  const placedNotes = placeClipNotes(getNotes(project), project.tracks[0].clips[0]);
  for (const { startSec } of placedNotes.slice(0, 4)) {
    expect(startSec).toBeCloseTo(snapToGrid(startSec, getMusicalContext(project), 8), 4);
  }
  expect(placedNotes[placedNotes.length - 1].note.timeOffsetSec).toBe(0);
});

describe('Key and tempo', () => {
  test('Apply stores the key, the reference and the time signature', async () => {
    const app = await launchNoteEditor();
    await pressControl('Key and tempo');
    await pressControl('Dorian');
    await pressControl('Increase Tuning A4');
    await pressControl('Tempo', 'radio');
    await pressControl('6/8', 'radio');

    await pressControl('Apply');

    expect((await app.readSavedProject()).contextOverrides).toEqual({
      key: parseKey('A dorian'),
      referenceHz: 441,
      beatsPerBar: 6,
      beatUnit: 8,
    });
  });

  test('an overridden key offers the way back to the detected one', async () => {
    const app = await launchNoteEditor('Lead vocal', draft => {
      draft.contextOverrides.key = parseKey('D major');
    });
    await pressControl('Key and tempo');

    await pressControl('Back to the detected A minor');
    await pressControl('Apply');

    expect((await app.readSavedProject()).contextOverrides).toEqual({});
  });
});

describe('Harmony', () => {
  test('one Undo removes all four voices', async () => {
    const app = await launchNoteEditor();
    await pressControl('Harmony');
    for (const voice of ['5th up', '3rd down', 'Oct down']) await pressControl(voice);
    expect(screen.getByRole('button', { name: '6th up' })).toBeDisabled();
    await pressControl('Add 4 voices');
    expect((await app.readSavedProject()).tracks).toHaveLength(6);

    await pressControl('Undo');

    expect((await app.readSavedProject()).tracks).toHaveLength(2);
  });

  test('a corrected chord name changes the pitch of a voice that follows the chords', async () => {
    const app = await launchNoteEditor();
    await pressControl('Chord: F major');
    await pressControl('F minor');
    await pressControl('Name it F minor');
    await pressControl('Harmony');
    await pressControl('Follow chords', 'radio');

    await pressControl('Add 1 voice');

    const voiceNotes = getNotes(await app.readSavedProject(), 1);
    const aboveF4 = voiceNotes.find(note => Math.round(note.detectedMidi) === 65);
    expect(aboveF4 && Math.round(getEditedMidi(aboveF4))).toBe(68);
  });

  test('a project with 64 tracks names the limit and adds nothing', async () => {
    await launchNoteEditor('Lead vocal', draft => {
      while (draft.tracks.length < MAX_TRACK_COUNT) appendTrack(draft, { name: 'Empty' });
    });

    await pressControl('Harmony');

    expect(screen.getByText('A project can have up to 64 tracks')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose a voice' })).toBeDisabled();
  });
});

test('Detect again removes a corrected chord name', async () => {
  await launchNoteEditor();
  await pressControl('Chord: F major');
  await pressControl('Fmaj7');
  await pressControl('Name it Fmaj7');
  await pressControl('Chord: Fmaj7');

  await pressControl('Detect again');

  expect(await screen.findByRole('button', { name: 'Chord: F major' })).toBeOnTheScreen();
});

test('an undo that changes the open chord closes Re-voice', async () => {
  await launchNoteEditor('Piano');
  await pressControl('Chord: F major');
  await pressControl('F minor');
  await pressControl('Change to F minor');
  await pressControl('Chord: F minor');

  await pressControl('Undo');

  await screen.findByRole('button', { name: 'Chord: F major' });
  expect(screen.queryByRole('heading', { name: 'Re-voice' })).toBeNull();
});

test('fitting the piano to A major moves every note into that key', async () => {
  const app = await launchNoteEditor('Piano');
  await pressControl('Re-voice');
  await pressControl('Fit every chord to a new key');

  await pressControl('Change to A major');

  const project = await app.readSavedProject();
  const { key } = getMusicalContext(project);
  expect(key).toEqual(parseKey('A major'));
  expect(getNotes(project, 1).filter(n => !isInScale(Math.round(getEditedMidi(n)), key))).toEqual(
    [],
  );
  expect(await screen.findByRole('button', { name: 'Chord: F♯ minor' })).toBeOnTheScreen();
});
