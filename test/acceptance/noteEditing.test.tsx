import { screen, waitFor } from '@testing-library/react-native';
import { readSamples } from '../support/audioFiles';
import { pressControl } from '../support/launchApp';
import { sliceSamples } from '../support/measurements';
import { dragCanvas, launchTake, MIDDLE_NOTE, selectMiddleNote } from '../support/noteCanvas';
import { renderWav } from '../support/renderWav';
import { measureShiftsCents, ROW_HEIGHT } from '../support/threeNoteTake';

/** The middle note sounds from 1.2 s to 2 s. These times lie in the rests around it. */
const BEFORE_NOTE_SEC = 1.1;
const AFTER_NOTE_SEC = 2.1;

test('check 4: a note dragged up a semitone sounds 100 cents higher, and the others are unchanged', async () => {
  const { services, readSavedProject } = await launchTake();
  expect(screen.getByRole('heading', { name: '3 notes' })).toBeOnTheScreen();
  const original = readSamples(await renderWav(services, await readSavedProject()));
  const loadProject = jest.spyOn(services.engine, 'loadProject');

  await selectMiddleNote();
  await dragCanvas(MIDDLE_NOTE, [{ x: 0, y: -ROW_HEIGHT }]);
  await pressControl('Play');

  await screen.findByRole('button', { name: 'Pause' });
  await waitFor(() =>
    expect(loadProject.mock.lastCall?.[0].tracks[0].clips[0].voiceEdits).toBeDefined(),
  );
  const edited = readSamples(await renderWav(services, await readSavedProject()));
  expect(Math.abs(measureShiftsCents(edited)[1] - 100)).toBeLessThan(4);
  const countDifferences = (startSec: number, endSec: number) => {
    const expected = sliceSamples(original, startSec, endSec);
    return sliceSamples(edited, startSec, endSec).filter(
      (sample, index) => sample !== expected[index],
    ).length;
  };
  expect(edited).toHaveLength(original.length);
  expect(countDifferences(0, BEFORE_NOTE_SEC)).toBe(0);
  expect(countDifferences(AFTER_NOTE_SEC, 4)).toBe(0);
});
