import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { PreviewDriver } from '../../dev/driver/PreviewDriver';
import { seedProject } from '../../dev/driver/sampleData';
import { writeSungTake } from '../../dev/driver/sungTake';
import { createStateContext } from '../../scripts/screenshots/createStateContext';
import {
  getCenter,
  openSampleProject,
  type StateContext,
} from '../../scripts/screenshots/ScreenState';
import { getNoteCanvas } from '../../scripts/screenshots/states/notes';
import { readSamples } from '../support/ffmpeg';
import { measureShiftsCents, ROW_HEIGHT, THREE_NOTE_TAKE } from '../support/threeNoteTake';

const directory = mkdtempSync(path.join(os.tmpdir(), 'pitchloom-tune-'));
const takePath = path.join(directory, 'Take.wav');
let driver: PreviewDriver;

before(async () => {
  writeSungTake(takePath, THREE_NOTE_TAKE);
  driver = await PreviewDriver.start();
});

after(async () => {
  rmSync(directory, { recursive: true });
  await driver.close();
});

/** Opens the only clip's notes, taps the one in the middle of the canvas and returns its position. */
async function selectMiddleNote(context: StateContext) {
  await context.tapControl('Edit notes');
  await context.waitForText('3 notes');
  // Playwright taps only once the screen's entry has ended and the canvas is at rest.
  await getNoteCanvas(context).tap();
  await context.page.getByRole('slider', { name: 'Pitch' }).waitFor();
  return getCenter(getNoteCanvas(context));
}

test('a recording is imported, tuned by a drag, kept over a reload and exported', async () => {
  const context = createStateContext(await driver.launchApp());
  const { page, touch, tapControl, waitForText } = context;

  await tapControl('Import');
  const fileChooser = page.waitForEvent('filechooser');
  await tapControl(/^Files/);
  await (await fileChooser).setFiles(takePath);
  await tapControl('New project');

  const note = await selectMiddleNote(context);
  await touch.drag(note, { x: note.x, y: note.y - ROW_HEIGHT });
  await waitForText('+100¢');
  await tapControl('Back');
  await waitForText(/Saved/);

  await page.reload();
  await selectMiddleNote(context);
  await waitForText('+100¢');

  await tapControl('Back');
  await tapControl('Export');
  await tapControl('WAV', 'radio');
  await tapControl('Export');
  const download = page.waitForEvent('download');
  await tapControl('Share');
  const exportPath = path.join(directory, 'Export.wav');
  await (await download).saveAs(exportPath);

  const shiftsCents = measureShiftsCents(readSamples(exportPath));
  [0, 100, 0].forEach((expectedCents, index) =>
    assert.ok(Math.abs(shiftsCents[index] - expectedCents) < 4, `Shifts: ${shiftsCents} cents`),
  );
  assert.deepEqual(context.pageErrors, []);
});

test('a note that is held at the top edge rises beyond the visible rows', async () => {
  const app = await driver.launchApp({ seedData: runtime => seedProject(runtime, [takePath]) });
  const context = createStateContext(app);
  const { page, touch } = context;
  await openSampleProject(context);
  const note = await selectMiddleNote(context);
  const canvasTop = (await getNoteCanvas(context).boundingBox())!.y;

  await touch.pressDown(note);
  await touch.moveTo({ x: note.x, y: canvasTop });
  await page.waitForTimeout(1000);
  await touch.release();

  const offsetText = await page.getByText(/^\+[\d,]+¢$/).innerText();
  const risenRowCount = Number(offsetText.replace(/\D/g, '')) / 100;
  assert.ok(risenRowCount > (note.y - canvasTop) / ROW_HEIGHT + 2, `Offset: ${offsetText}`);
});
