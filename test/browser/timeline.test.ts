import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import type { Locator } from 'playwright-core';
import { PreviewDriver } from '../../dev/driver/PreviewDriver';
import { seedDemoProject } from '../../dev/driver/sampleData';
import { createStateContext } from '../../scripts/screenshots/createStateContext';
import { openEditor, selectClip } from '../../scripts/screenshots/states/editor';

let driver: PreviewDriver;

before(async () => {
  driver = await PreviewDriver.start();
});

after(() => driver.close());

async function getBox(locator: Locator) {
  const box = await locator.boundingBox();
  assert.ok(box, `${locator} is not visible`);
  return { ...box, centerY: box.y + box.height / 2 };
}

test('a clip is trimmed, dragged in time and to another track, and zoomed by touch', async () => {
  const context = createStateContext(await driver.launchApp({ seedData: seedDemoProject }));
  const { page, touch } = context;
  const findClip = (label: string) => page.getByRole('button', { name: label });
  await openEditor(context);
  await selectClip(context);
  const vocal = await getBox(findClip('Lead vocal, clip from 0:00.0 to 0:15.0'));
  const piano = await getBox(findClip('Piano, clip from 0:00.0 to 0:15.0'));
  const getX = (timeSec: number) => vocal.x + (vocal.width * timeSec) / 15;

  await touch.drag({ x: getX(15), y: vocal.centerY }, { x: getX(9), y: vocal.centerY });
  await findClip('Lead vocal, clip from 0:00.0 to 0:09.0').waitFor();

  await touch.drag({ x: getX(4), y: vocal.centerY }, { x: getX(7), y: piano.centerY });
  const movedClip = findClip('Piano, clip from 0:03.0 to 0:12.0');
  const { width } = await getBox(movedClip);

  const at = (x: number) => ({ x, y: piano.centerY });
  await touch.pinch([at(155), at(235)], [at(45), at(345)]);
  const zoomedWidth = (await getBox(movedClip)).width;
  assert.ok(zoomedWidth > 1.5 * width, `The clip's width went from ${width} to ${zoomedWidth}`);

  await context.tapControl('Undo');
  await findClip('Lead vocal, clip from 0:00.0 to 0:09.0').waitFor();
  assert.deepEqual(context.pageErrors, []);
});
