import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { seedDemoProject } from '../../../dev/driver/sampleData';
import {
  launchApp,
  moveSlider,
  openSampleProject,
  pressControl,
} from '../../../test/support/launchApp';
import { MAX_TRACK_COUNT } from '../../model/limits';
import { listClips } from '../../model/projectQueries';
import { appendTrack, canAddTracks } from '../../reducers/appendTrack';
import type { ProjectRecipe } from '../../reducers/history';
import type { AppRuntime } from '../../services/AppRuntime';

/** With the margins, the 15 s demo song is drawn at 20 points per second from x = 16. */
const LANES_LAYOUT = { x: 0, y: 0, width: 332, height: 480 };

async function launchEditor(recipe: ProjectRecipe = () => {}) {
  async function seedData(runtime: AppRuntime) {
    await seedDemoProject(runtime);
    runtime.workspace.getOpenProject()?.session.applyEdit('project.arrange', recipe);
  }
  const app = await launchApp({ seedData });
  await openSampleProject();
  const lanes = await screen.findByTestId('timeline-lanes');
  await act(async () => fireEvent(lanes, 'layout', { nativeEvent: { layout: LANES_LAYOUT } }));
  return app;
}

function listClipLabels(): string[] {
  const buttons = screen.queryAllByRole('button', { name: /clip from/ });
  return buttons.map(button => button.props.accessibilityLabel);
}

async function advancePlayhead(seconds: number) {
  const nativeEvent = { actionName: 'increment' };
  for (let count = 0; count < seconds; count++) {
    const ruler = screen.getByRole('slider', { name: 'Playhead' });
    await act(async () => fireEvent(ruler, 'accessibilityAction', { nativeEvent }));
  }
}

test('a clip tool asks for a selection when there is none', async () => {
  await launchEditor();

  await pressControl('Split');

  expect(await screen.findByText('Tap a clip to select it first')).toBeOnTheScreen();
});

test("a project's only clip starts selected", async () => {
  await launchEditor(draft => draft.tracks.pop());

  expect(screen.getByRole('button', { name: /^Lead vocal, / })).toBeSelected();
});

test("a screen reader's action selects the next clip", async () => {
  await launchEditor();

  fireEvent(screen.getByRole('button', { name: /^Lead vocal, / }), 'accessibilityAction', {
    nativeEvent: { actionName: 'next' },
  });

  expect(screen.getByRole('button', { name: /^Piano, / })).toBeSelected();
});

test('Split cuts the selected clip at the playhead and selects the second part', async () => {
  await launchEditor();
  await pressControl(/^Lead vocal, /);
  await advancePlayhead(4);

  await pressControl('Split');

  expect(listClipLabels()).toContain('Lead vocal, clip from 0:00.0 to 0:04.0');
  expect(screen.getByRole('button', { name: /^Lead vocal, clip from 0:04.0/ })).toBeSelected();
});

test('a cancelled drag leaves the clip where it was', async () => {
  const { readSavedProject } = await launchEditor();
  await pressControl(/^Lead vocal, /);
  const dragClip = (endState: State) =>
    act(async () =>
      fireGestureHandler(getByGestureTestId('timeline-pan'), [
        { state: State.BEGAN, x: 100, y: 100 },
        { state: State.ACTIVE, x: 110, y: 100 },
        { state: State.ACTIVE, x: 140, y: 100 },
        { state: endState, x: 140, y: 100 },
      ]),
    );

  await dragClip(State.CANCELLED);
  await dragClip(State.END);

  await waitFor(() => expect(listClipLabels()[0]).toMatch('0:02.0'));
  expect((await readSavedProject()).tracks[0].clips[0].startSec).toBeCloseTo(2);
});

test('Crop to loop keeps the looped part of the clip', async () => {
  await launchEditor();
  await pressControl(/^Piano, /);
  await pressControl('More');
  await pressControl('Loop region');
  await pressControl('Loop the clip');
  await advancePlayhead(3);
  await pressControl('Start at playhead');
  await advancePlayhead(2);
  await pressControl('End at playhead');
  await pressControl('Done');

  await pressControl('Crop');
  await pressControl('Crop to loop');

  expect(listClipLabels()).toContain('Piano, clip from 0:03.0 to 0:05.0');
});

test('a panel closes when an undo removes its clip', async () => {
  await launchEditor();
  await pressControl(/^Piano, /);
  await pressControl('More');
  await pressControl('Duplicate');
  await pressControl('Crop');

  await pressControl('Undo');

  expect(await screen.findByRole('button', { name: 'Edit notes' })).toBeOnTheScreen();
});

test("the project's audio is added to a track at the playhead", async () => {
  await launchEditor(draft => appendTrack(draft, { name: 'Chorus' }));
  await advancePlayhead(2);

  await pressControl('Add a clip to Chorus');
  await pressControl('Audio from this project');
  await pressControl(/Piano/);

  expect(listClipLabels()).toContain('Chorus, clip from 0:02.0 to 0:17.0');
});

test('a track is renamed', async () => {
  const { readSavedProject } = await launchEditor();

  await pressControl('Options for Piano');
  await pressControl('Rename');
  fireEvent.changeText(screen.getByLabelText('Name'), '  Grand  piano ');
  await pressControl('Save');

  expect((await readSavedProject()).tracks[1].name).toBe('Grand piano');
});

test('Add track names the limit in a full project', async () => {
  await launchEditor(draft => {
    while (canAddTracks(draft)) appendTrack(draft, { name: 'Take' });
  });

  await act(async () => fireEvent.press(screen.getByText('Add track')));

  expect(screen.getByText(`A project can have up to ${MAX_TRACK_COUNT} tracks`)).toBeOnTheScreen();
});

test('a failed save is shown, and Retry stores the edit', async () => {
  const { services, readSavedProject } = await launchEditor();
  await services.database.executeQuery('PRAGMA query_only = ON');
  await pressControl('Solo Piano', 'switch');
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  await services.database.executeQuery('PRAGMA query_only = OFF');
  await act(async () => fireEvent.press(retryButton));

  expect(screen.getByText(/· Saved$/)).toBeOnTheScreen();
  expect((await readSavedProject()).tracks[1].solo).toBe(true);
});

test('Mix mode stores a volume and shows the pan', async () => {
  const { readSavedProject } = await launchEditor();
  await pressControl('Mix', 'radio');

  await moveSlider('Volume of Piano', -8.5);
  await moveSlider('Pan of Piano', -0.5);

  expect(screen.getByRole('slider', { name: 'Pan of Piano' })).toHaveAccessibilityValue({
    text: 'L50',
  });
  expect(await readSavedProject()).toMatchObject({ mode: 'mix', tracks: [{}, { volumeDb: -8.5 }] });
});

test('an effect slider is heard while it moves, and its gesture is one undo step', async () => {
  const { services, readSavedProject } = await launchEditor();
  await pressControl(/^Lead vocal, /);
  await pressControl('Effects');
  await pressControl('Add Reverb');
  const loadProject = jest.spyOn(services.engine, 'loadProject');
  const slider = screen.getByTestId('Room size slider', { includeHiddenElements: true });

  await act(async () => fireEvent(slider, 'valueChange', 0.7));
  const heardMix = loadProject.mock.lastCall?.[0];
  await moveSlider('Room size', 0.9);
  await pressControl('Done');
  await pressControl('Undo');

  expect(heardMix?.tracks[0].clips[0].effects).toMatchObject([{ params: { size: 0.7 } }]);
  const { effects } = (await readSavedProject()).tracks[0].clips[0];
  expect(effects).toMatchObject([{ type: 'reverb', params: { size: 0.6 } }]);
});

test('without a selection, Effects shows the whole mix only', async () => {
  await launchEditor();

  await pressControl('Effects');

  expect(await screen.findByRole('slider', { name: 'Speed' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'This clip' })).not.toBeOnTheScreen();
});

test('audio on a new track starts at the beginning, wherever the playhead is', async () => {
  await launchEditor();
  await advancePlayhead(2);

  await pressControl('Add track');
  await pressControl('Audio from this project');
  await pressControl(/Piano/);

  expect(listClipLabels()).toContain('Piano 2, clip from 0:00.0 to 0:15.0');
});

test('a take can start at the beginning instead of the playhead', async () => {
  await launchEditor();
  await advancePlayhead(2);
  await pressControl('Record');
  await screen.findByText('New track at 0:02.0');

  await pressControl('Record from the beginning');

  expect(screen.getByText('New track at 0:00.0')).toBeOnTheScreen();
});

test('Export says so when every clip is muted', async () => {
  await launchEditor(draft => listClips(draft).forEach(clip => (clip.mute = true)));

  await pressControl('Export');

  expect(await screen.findByText('Everything is muted')).toBeOnTheScreen();
});
