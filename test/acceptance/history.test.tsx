import { screen, waitFor } from '@testing-library/react-native';
import { DEMO_VOCAL_PATH, seedProject } from '../../dev/driver/sampleData';
import type { Project } from '../../src/model/project';
import { launchApp, moveSlider, openSampleProject, pressControl } from '../support/launchApp';

const TRACK = 'demo_vocal';

async function launchEditor() {
  const app = await launchApp({ seedData: runtime => seedProject(runtime, [DEMO_VOCAL_PATH]) });
  await openSampleProject();
  await screen.findByText(TRACK);
  return app;
}

function getEditedFields({ tracks, globalFx, contextOverrides }: Project) {
  return { tracks, globalFx, contextOverrides };
}

async function pressControls(...labels: string[]) {
  for (const label of labels) await pressControl(label);
}

async function makeThirtyEdits() {
  // Edit 1.
  await pressControl(`Mute ${TRACK}`, 'switch');
  // Edits 2 to 8.
  await pressControls('Crop', 'Increase Start', 'Increase Start', 'Decrease End', 'Done');
  await pressControls('More', 'Duplicate', 'Add track', 'Empty track');
  await pressControls('More', 'Move', 'Track below', 'Decrease Start', 'Done');
  // Edits 9 to 12.
  await pressControls('More', 'Gain, fades and filters');
  await moveSlider('Gain', -3);
  await moveSlider('Fade in', 1);
  await moveSlider('Fade out', 2);
  await pressControl('Hum filter', 'switch');
  // Edits 13 to 20.
  await pressControls('Done', 'Effects', 'Add Echo', 'Add Robot', 'Remove Robot', 'Add Reverb');
  await moveSlider('Room size', 0.9);
  await pressControl('Echo', 'switch');
  await pressControl('Whole mix', 'radio');
  await moveSlider('Speed', 120);
  await pressControl('Chorus', 'switch');
  // Edits 21 to 25.
  await pressControls('Done', 'Options for Track 2', 'Move up', 'More', 'Delete clip');
  await pressControls('Options for Track 2', 'Delete track', 'Project settings', 'Increase Tempo');
  await pressControl('3/4', 'radio');
  // Edits 26 to 30.
  await pressControl('Done');
  await pressControl('Mix', 'radio');
  await pressControl(`Solo ${TRACK}`, 'switch');
  for (const volumeDb of [-6, -12]) await moveSlider(`Volume of ${TRACK}`, volumeDb);
  for (const pan of [-1, 0.5]) await moveSlider(`Pan of ${TRACK}`, pan);
}

test('check 7: 30 undos after 30 edits return to the import, and a redo restores edit 1', async () => {
  const { readSavedProject } = await launchEditor();
  const imported = getEditedFields(await readSavedProject());
  const afterFirstEdit = { ...imported, tracks: [{ ...imported.tracks[0], mute: true }] };
  const waitForProject = (expected: typeof imported) =>
    waitFor(async () => expect(getEditedFields(await readSavedProject())).toEqual(expected));
  await makeThirtyEdits();

  for (let count = 0; count < 29; count++) await pressControl('Undo');
  await waitForProject(afterFirstEdit);
  await pressControl('Undo');
  await waitForProject(imported);
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();

  await pressControl('Redo');
  await waitForProject(afterFirstEdit);
}, 180000);

test('check 8: after a force-quit the draft reopens with its edits and its history', async () => {
  const { dataDirectory, forceQuit } = await launchEditor();
  await pressControl(`Mute ${TRACK}`, 'switch');
  await pressControls('More', 'Duplicate');
  // The app is never backgrounded, so only the auto-draft's timer has saved the edits.
  await screen.findByText(/· Saved$/);

  forceQuit();
  await launchApp({ dataDirectory });

  expect(await screen.findByText('Recovered draft')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^demo_vocal, clip/ })).toHaveLength(2);
  expect(screen.getByRole('switch', { name: `Mute ${TRACK}` })).toBeChecked();
  await pressControls('Undo', 'Undo');
  await screen.findByRole('switch', { name: `Mute ${TRACK}`, checked: false });
  expect(screen.getAllByRole('button', { name: /^demo_vocal, clip/ })).toHaveLength(1);
});
