import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { moveSlider, pressControl } from '../../../test/support/launchApp';
import {
  dragCanvas,
  getCanvas,
  launchTake,
  MIDDLE_NOTE,
  selectMiddleNote,
  startTakeAnalysis,
  tapCanvas,
} from '../../../test/support/noteCanvas';
import { launchNoteEditor } from '../../../test/support/noteEditor';
import { ROW_HEIGHT } from '../../../test/support/threeNoteTake';
import { getEditedMidi, isNoteEdited, type Note } from '../../model/note';
import type { Project } from '../../model/project';

interface App {
  readSavedProject(): Promise<Project>;
}

async function readNotes(app: App, trackIndex = 0): Promise<Note[]> {
  return (await app.readSavedProject()).tracks[trackIndex].clips[0].noteMap.notes ?? [];
}

function waitForDescription(text: string | RegExp) {
  return waitFor(() => expect(getCanvas()).toHaveAccessibilityValue({ text }));
}

async function chooseMenuItem(label: string) {
  await pressControl('More');
  await pressControl(label);
}

const moveUp = (semitones: number) => ({ x: 0, y: -semitones * ROW_HEIGHT });

describe('analysis', () => {
  test('Cancel stops a running analysis and returns to the timeline', async () => {
    const { services } = await startTakeAnalysis({
      configureServices: ({ engine }) =>
        jest.spyOn(engine, 'analyseClip').mockReturnValue(new Promise(() => {})),
    });
    const cancelJob = jest.spyOn(services.engine, 'cancelJob');
    await screen.findByText('Analysing…');

    await pressControl('Cancel');

    expect(cancelJob).toHaveBeenCalled();
    expect(await screen.findByRole('button', { name: 'Edit notes' })).toBeOnTheScreen();
  });

  test('Retry shows the notes after a failed analysis', async () => {
    const { services } = await startTakeAnalysis({
      configureServices: ({ engine }) =>
        jest.spyOn(engine, 'analyseClip').mockRejectedValue(new Error('[io]')),
    });
    await screen.findByText("The notes couldn't be detected");
    jest.mocked(services.engine.analyseClip).mockRestore();

    await pressControl('Retry');

    expect(await screen.findByRole('heading', { name: '3 notes' })).toBeOnTheScreen();
  });

  test('a clip with no pitch shows "No notes found"', async () => {
    await startTakeAnalysis({ pitches: [-100] });

    expect(await screen.findByText('No notes found')).toBeOnTheScreen();
  });
});

describe('gestures', () => {
  test('a tap plays the note that it selects', async () => {
    const { services } = await launchTake();
    const auditionNote = jest.spyOn(services.engine, 'auditionNote');

    await selectMiddleNote();

    expect(auditionNote.mock.lastCall?.[0].range.startSec).toBeCloseTo(1.2, 1);
    expect(auditionNote.mock.lastCall?.[0].range.endSec).toBeCloseTo(2, 1);
  });

  test('a drag from a note that is not selected edits nothing', async () => {
    const app = await launchTake();

    await dragCanvas(MIDDLE_NOTE, [moveUp(2)]);

    expect(await readNotes(app)).toEqual([]);
  });

  test('a drag over three semitones ticks three times and is one undo step', async () => {
    const app = await launchTake();
    await selectMiddleNote();

    await dragCanvas(MIDDLE_NOTE, [moveUp(1), moveUp(1.2), moveUp(2), moveUp(3)]);
    await waitForDescription(/^E♭4, /);
    await pressControl('Undo');

    await waitForDescription(/^C4, /);
    expect(app.services.device.hapticTickCount).toBe(3);
  });

  test('a cancelled drag edits nothing', async () => {
    const app = await launchTake();
    await selectMiddleNote();

    await dragCanvas(MIDDLE_NOTE, [moveUp(2)], State.CANCELLED);

    expect(await readNotes(app)).toEqual([]);
  });

  test('Free snap moves a note by cents', async () => {
    const app = await launchTake();
    await selectMiddleNote();
    await pressControl('Snap: Semitone');
    await pressControl(/^Free/, 'radio');

    await dragCanvas(MIDDLE_NOTE, [moveUp(0.4)]);

    expect((await readNotes(app))[1].pitchOffsetCents).toBe(40);
  });

  test('a drag that starts sideways changes the timing and not the pitch', async () => {
    const app = await launchTake();
    await selectMiddleNote();

    await dragCanvas(MIDDLE_NOTE, [
      { x: 15, y: 0 },
      { x: 15, y: -60 },
    ]);

    const [, note] = await readNotes(app);
    expect(note.timeOffsetSec).toBeCloseTo(0.13, 1);
    expect(note.pitchOffsetCents).toBe(0);
  });

  test('a double tap puts a flat note in tune', async () => {
    const app = await launchTake({ pitches: [57, 59.7, 63] });

    await tapCanvas(MIDDLE_NOTE, MIDDLE_NOTE);

    expect(getEditedMidi((await readNotes(app))[1])).toBeCloseTo(60, 3);
  });

  test('the first-use hint goes after the first edit', async () => {
    await launchTake({ hasSeenNoteHint: false });
    await selectMiddleNote();
    expect(screen.getByText(/^Drag it up or down/)).toBeOnTheScreen();

    await pressControl('Increase Pitch');

    expect(screen.queryByText(/^Drag it up or down/)).toBeNull();
  });
});

describe('inspector', () => {
  test('a screen reader steps to any note and raises it a semitone', async () => {
    const app = await launchTake();
    const increment = { nativeEvent: { actionName: 'increment' } };

    await act(async () => fireEvent(getCanvas(), 'accessibilityAction', increment));
    await act(async () => fireEvent(getCanvas(), 'accessibilityAction', increment));
    await pressControl('Increase Pitch');

    expect((await readNotes(app)).map(note => note.pitchOffsetCents)).toEqual([0, 100, 0]);
  });

  test('the review visits the off-pitch notes, and then all of them', async () => {
    await launchTake({ pitches: [57.3, 60, 62.7] });

    await pressControl('Check 2 notes');
    await waitForDescription(/^A3, \d+¢ sharp/);
    await pressControl('Put in tune');
    await pressControl('Next note');
    await waitForDescription(/^E♭4, \d+¢ flat/);
    await pressControl('Put in tune');
    await pressControl('Previous note');

    await waitForDescription(/^C4, /);
    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  });

  test('a slider sets its value on every selected note', async () => {
    const app = await launchTake();
    await pressControl('Select all');
    await pressControl('Volume');

    await moveSlider('Volume', -6);

    expect((await readNotes(app)).map(note => note.volumeDb)).toEqual([-6, -6, -6]);
  });

  test('Reset removes every edit of a note', async () => {
    const app = await launchTake();
    await selectMiddleNote();
    await pressControl('Increase Pitch');
    await pressControl('Mute');
    await waitForDescription(/, Muted$/);

    await pressControl('Reset');

    expect((await readNotes(app)).map(isNoteEdited)).toEqual([false, false, false]);
  });
});

describe('listening', () => {
  test('the edits are left out only while Original is held', async () => {
    const { services } = await launchTake();
    const loadProject = jest.spyOn(services.engine, 'loadProject');
    const getLoadedEdits = () => loadProject.mock.lastCall?.[0].tracks[0].clips[0].voiceEdits;
    await selectMiddleNote();
    await pressControl('Increase Pitch');
    const original = screen.getByRole('button', { name: 'Original' });

    await act(async () => fireEvent(original, 'pressIn'));
    expect(getLoadedEdits()).toBeUndefined();
    await act(async () => fireEvent(original, 'pressOut'));

    expect(getLoadedEdits()).toBeDefined();
  });

  test('a panel that opens while Original is held plays the edits', async () => {
    const { services } = await launchTake({ pitches: [57.3, 60, 62.7] });
    const loadProject = jest.spyOn(services.engine, 'loadProject');
    await act(async () => fireEvent(screen.getByRole('button', { name: 'Original' }), 'pressIn'));

    await pressControl('Tune');

    expect(loadProject.mock.lastCall?.[0].tracks[0].clips[0].voiceEdits).toBeDefined();
  });

  test('leaving the screen while Original is held stops its playback', async () => {
    const { services } = await launchTake();
    const pausePlayback = jest.spyOn(services.engine, 'pausePlayback');
    await act(async () => fireEvent(screen.getByRole('button', { name: 'Original' }), 'pressIn'));

    await pressControl('Back');

    await waitFor(() => expect(pausePlayback).toHaveBeenCalled());
  });

  test("the timeline's loop is off in the Note Editor and on again after it", async () => {
    const { services } = await launchTake();
    await pressControl('Back');
    await pressControl('Loop');
    const setLoop = jest.spyOn(services.engine, 'setLoop');

    await pressControl('Edit notes');
    await waitFor(() => expect(setLoop).toHaveBeenLastCalledWith(undefined));
    await pressControl('Back');

    await waitFor(() => expect(setLoop.mock.lastCall?.[0]).toMatchObject({ startSec: 0 }));
  });

  test('a phrase loops alone, and leaving the screen restores the mix and ends the loop', async () => {
    const { services } = await launchNoteEditor();
    const setLoop = jest.spyOn(services.engine, 'setLoop');
    const loadProject = jest.spyOn(services.engine, 'loadProject');
    const listAudible = () => loadProject.mock.lastCall?.[0].tracks.map(track => track.isAudible);

    await pressControl('Loop the phrase');
    await pressControl('Hear this track alone');
    expect(setLoop.mock.lastCall?.[0]?.startSec).toBeLessThan(0.6);
    expect(listAudible()).toEqual([true, false]);
    await pressControl('Back');

    await waitFor(() => expect(setLoop).toHaveBeenLastCalledWith(undefined));
    expect(listAudible()).toEqual([true, true]);
  });
});

describe('menu', () => {
  test('Split and then Merge return to the same notes', async () => {
    const app = await launchTake({ pitches: [60] });
    await pressControl('First note');

    await pressControl('Split');
    expect(await readNotes(app)).toHaveLength(2);
    await chooseMenuItem('All');
    await pressControl('Merge');

    expect(await readNotes(app)).toHaveLength(1);
  });

  test('Octave up renames a note and adds no edit', async () => {
    const app = await launchTake();
    await selectMiddleNote();

    await chooseMenuItem('Octave up');

    await waitForDescription(/^C5, /);
    expect((await readNotes(app)).some(isNoteEdited)).toBe(false);
  });

  test('switching an edited clip to Chords asks first', async () => {
    const app = await launchTake();
    const isPolyphonic = async () =>
      (await app.readSavedProject()).tracks[0].clips[0].noteMap.polyphonic;
    await selectMiddleNote();
    await pressControl('Increase Pitch');

    await pressControl('Chords', 'radio');
    expect(await isPolyphonic()).toBe(false);
    await pressControl('Switch');

    expect(await isPolyphonic()).toBe(true);
  });

  test('Switch track opens the other track in its own mode', async () => {
    await launchNoteEditor();

    await chooseMenuItem('Switch track');
    await pressControl(/^Piano/, 'radio');

    expect(await screen.findByRole('button', { name: 'Re-voice' })).toBeOnTheScreen();
  });

  test('undoing the creation of the open harmony track opens its lead', async () => {
    await launchNoteEditor();
    await pressControl('Harmony');
    await pressControl('Add 1 voice');
    await chooseMenuItem('Switch track');
    await pressControl(/^Harmony/, 'radio');
    await screen.findByRole('heading', { name: 'Harmony · 3rd up' });

    await pressControl('Undo');

    expect(await screen.findByRole('heading', { name: 'Lead vocal' })).toBeOnTheScreen();
  });
});

describe('Chords mode', () => {
  test('a note plays without the rest of its chord', async () => {
    const { services } = await launchNoteEditor('Piano');
    const auditionNote = jest.spyOn(services.engine, 'auditionNote');

    await pressControl('First note');

    expect(auditionNote.mock.lastCall?.[0].soloNoteIndex).toBe(0);
    await expect(auditionNote.mock.results[0].value).resolves.toBeUndefined();
  });

  test('undoing the switch to Chords ends the adding of a note', async () => {
    await launchTake();
    await pressControl('Chords', 'radio');
    await screen.findByRole('button', { name: 'Re-voice' });
    await chooseMenuItem('Add note');
    expect(screen.getByText('Tap where the missed note sounds.')).toBeOnTheScreen();

    await pressControl('Undo');

    await screen.findByRole('button', { name: 'Harmony' });
    expect(screen.queryByText('Tap where the missed note sounds.')).toBeNull();
  });

  test('a screen reader adds a note by choosing its pitch', async () => {
    const app = await launchNoteEditor('Piano');
    await pressControl('First note');
    await chooseMenuItem('Add note');
    await pressControl('Choose pitch');
    await pressControl('Increase Pitch');

    await pressControl(/^Add [A-G]/);

    const notes = await readNotes(app, 1);
    const addedNote = notes.find(note => !/^n\d+$/.test(note.id));
    expect(addedNote).toMatchObject({
      startSec: notes[0].startSec,
      detectedMidi: Math.round(notes[0].detectedMidi) + 1,
    });
  });

  test('a note is not added twice at one pitch', async () => {
    const app = await launchNoteEditor('Piano');
    await pressControl('First note');
    await chooseMenuItem('Add note');
    await pressControl('Choose pitch');

    await pressControl(/^Add [A-G]/);

    expect(await readNotes(app, 1)).toEqual([]);
  });

  test('Add note marks a note at the next tap, and Remove note takes it away', async () => {
    const app = await launchNoteEditor('Piano');

    await chooseMenuItem('Add note');
    await tapCanvas(MIDDLE_NOTE);
    const addedCount = (await readNotes(app, 1)).length;
    await chooseMenuItem('Remove note');

    expect(await readNotes(app, 1)).toHaveLength(addedCount - 1);
    expect((await readNotes(app, 1)).every(note => /^n\d+$/.test(note.id))).toBe(true);
  });
});
