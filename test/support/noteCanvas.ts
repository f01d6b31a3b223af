import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import path from 'node:path';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { seedProject } from '../../dev/driver/sampleData';
import { writeSungTake } from '../../dev/driver/sungTake';
import type { NodeServices } from '../../dev/host/createNodeServices';
import type { Point } from '../../src/screens/NoteEditor/canvas/viewport';
import { launchApp, openSampleProject, pressControl } from './launchApp';
import { createTemporaryDirectory } from './temporaryDirectory';
import { THREE_NOTE_TAKE } from './threeNoteTake';

const LAYOUT = { x: 0, y: 0, width: 390, height: 440 };

/** The centre of the take's middle note, to the right of the note names. */
export const MIDDLE_NOTE: Point = { x: 215, y: 220 };

interface TakeLaunchOptions {
  pitches?: number[];
  hasSeenNoteHint?: boolean;
  configureServices?: (services: NodeServices) => void;
}

export function getCanvas() {
  return screen.getByRole('slider', { name: 'Notes' });
}

/** Imports a take in the chromatic scale and presses "Edit notes", without waiting for the notes. */
export async function startTakeAnalysis(options: TakeLaunchOptions = {}) {
  const { pitches = THREE_NOTE_TAKE.pitches, hasSeenNoteHint = true, configureServices } = options;
  const takePath = path.join(createTemporaryDirectory(), 'Take.wav');
  writeSungTake(takePath, { ...THREE_NOTE_TAKE, pitches });
  const app = await launchApp({
    configureServices,
    async seedData(runtime) {
      await runtime.settings.updateSettings({ hasSeenNoteHint });
      const { session } = await seedProject(runtime, [takePath]);
      session.applyEdit('context.change', draft => {
        draft.contextOverrides = { key: { tonic: 0, scale: 'chromatic' }, referenceHz: 440 };
      });
    },
  });
  await openSampleProject();
  await pressControl('Edit notes');
  return app;
}

export async function launchTake(options?: TakeLaunchOptions) {
  const app = await startTakeAnalysis(options);
  const canvas = await screen.findByRole('slider', { name: 'Notes' });
  await act(async () => fireEvent(canvas, 'layout', { nativeEvent: { layout: LAYOUT } }));
  // Shared values that depend on the fitted view update on the following animation frames.
  for (let frame = 0; frame < 3; frame++) await act(() => new Promise(requestAnimationFrame));
  return app;
}

export async function tapCanvas(...points: Point[]): Promise<void> {
  await act(async () => {
    for (const point of points) {
      fireGestureHandler(getByGestureTestId('notes-tap'), [{ state: State.ACTIVE, ...point }]);
    }
  });
}

export async function selectMiddleNote(): Promise<void> {
  await tapCanvas(MIDDLE_NOTE);
  await waitFor(() => expect(getCanvas()).toHaveAccessibilityValue({ text: /^C4, / }));
}

/** Drags through each of `offsets` from `origin`. The gesture activates a fifth of the way. */
export async function dragCanvas(origin: Point, offsets: Point[], endState: State = State.END) {
  const points = [{ x: offsets[0].x / 5, y: offsets[0].y / 5 }, ...offsets].map(({ x, y }) => ({
    x: origin.x + x,
    y: origin.y + y,
  }));
  await act(async () =>
    fireGestureHandler(getByGestureTestId('notes-pan'), [
      { state: State.BEGAN, ...origin },
      ...points.map(point => ({ state: State.ACTIVE, ...point })),
      { state: endState, ...points[points.length - 1], velocityX: 0, velocityY: 0 },
    ]),
  );
}
