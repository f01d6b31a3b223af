import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, before, test, type TestContext } from 'node:test';
import type { Browser, Page } from 'playwright-core';
import { launchChromium } from '../../dev/driver/launchChromium';
import { DEMO_VOCAL_PATH } from '../../dev/driver/sampleData';
import { openWifiTransfer } from '../../dev/driver/wifiTransfer';
import { createNodeServices } from '../../dev/host/createNodeServices';
import { waitUntil } from '../support/waitUntil';

let browser: Browser;

before(async () => {
  browser = await launchChromium();
});
after(() => browser.close());

async function openUploadPage(context: TestContext, locale = 'en-GB') {
  const dataDirectory = mkdtempSync(path.join(os.tmpdir(), 'pitchloom-upload-'));
  const { services, close } = createNodeServices({ dataDirectory });
  const { transfer, host, code } = await openWifiTransfer(services);
  const page = await browser.newPage({ locale });
  context.after(async () => {
    await page.close();
    await transfer.closeTransfer();
    close();
    rmSync(dataDirectory, { recursive: true });
  });
  await page.goto(`http://${host}`);
  const getUploads = () => transfer.uploads.store.getState().uploads;
  return { page, code, services, getUploads };
}

async function connectPage(context: TestContext) {
  const session = await openUploadPage(context);
  await session.page.getByRole('textbox').fill(session.code);
  await session.page.getByText('Connected').waitFor();
  return session;
}

async function chooseFile(page: Page, filePath: string) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose files' }).click();
  await (await chooser).setFiles(filePath);
}

async function dropZeroFilledFile(page: Page, name: string, byteCount: number) {
  const dataTransfer = await page.evaluateHandle(
    file => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([new Uint8Array(file.byteCount)], file.name));
      return transfer;
    },
    { name, byteCount },
  );
  await page.getByText('Drop audio or video here').dispatchEvent('drop', { dataTransfer });
}

test('a chosen file arrives unchanged', async context => {
  const { page, getUploads } = await connectPage(context);

  await chooseFile(page, DEMO_VOCAL_PATH);

  await page.getByText('Sent. Tap Import on your phone.').waitFor();
  assert.ok(readFileSync(getUploads()[0].path).equals(readFileSync(DEMO_VOCAL_PATH)));
});

test('a dropped file is sent, and its name stays text', async context => {
  const { page, getUploads } = await connectPage(context);
  const name = '<b>"Lyrics".txt';

  await dropZeroFilledFile(page, name, 100);

  await page.getByText("This file can't be read").waitFor();
  assert.equal(await page.locator('li .name').textContent(), name);
  assert.equal(getUploads()[0].name, 'b Lyrics .txt');
});

test('a wrong code is explained in the language of the browser', async context => {
  const { page, code } = await openUploadPage(context, 'de-AT');

  await page.getByRole('textbox').fill(code === '000000' ? '111111' : '000000');

  assert.equal(
    await page.getByRole('alert').filter({ hasText: /./ }).textContent(),
    'Das ist nicht der Code auf deinem Handy.',
  );
});

test('a file that does not fit can be retried after space is freed', async context => {
  const { page, services, getUploads } = await connectPage(context);
  const { getFreeByteCount } = services.files;
  services.files.getFreeByteCount = async () => 0;
  await chooseFile(page, DEMO_VOCAL_PATH);
  await page.getByText('Not enough storage on your phone').waitFor();
  services.files.getFreeByteCount = getFreeByteCount;

  await page.getByRole('button', { name: 'Retry' }).click();

  await page.getByText('Sent. Tap Import on your phone.').waitFor();
  assert.equal(getUploads().length, 1);
});

test('Cancel ends an upload on the phone as well', async context => {
  const { page, services, getUploads } = await connectPage(context);
  // Writes wait from the second one on, and the file is larger than the sockets' buffers.
  let resumeWrites = () => {};
  const resumed = new Promise<void>(resolve => (resumeWrites = resolve));
  services.files.appendBytes = async () => (getUploads().length > 0 ? resumed : undefined);
  await dropZeroFilledFile(page, 'Long.wav', 6e7);
  await waitUntil(() => getUploads().length === 1);

  await page.getByRole('button', { name: 'Cancel' }).click();
  resumeWrites();

  await waitUntil(() => getUploads().length === 0);
  assert.equal(await page.locator('li .detail').textContent(), 'Cancelled');
});
