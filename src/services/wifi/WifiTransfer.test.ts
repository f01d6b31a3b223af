import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { listFilesWithCurl, runCurl, uploadWithCurl } from '../../../dev/driver/runCurl';
import { DEMO_VOCAL_PATH } from '../../../dev/driver/sampleData';
import { openWifiTransfer, waitForRestart } from '../../../dev/driver/wifiTransfer';
import type { NodeServices } from '../../../dev/host/createNodeServices';
import { createMediaFile } from '../../../test/support/audioFiles';
import {
  createMultipartBody,
  createUploadHead,
  openSocket,
  sendRequest,
} from '../../../test/support/httpRequests';
import { startRuntime } from '../../../test/support/startRuntime';
import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory';
import { waitUntil } from '../../../test/support/waitUntil';
import { getDirectories } from '../storage/directories';
import { RESERVED_BYTE_COUNT } from './UploadStore';
import { WifiTransfer } from './WifiTransfer';

const EXPECT_CONTINUE = ['--header', 'Expect: 100-continue', '--expect100-timeout', '120'];
const openTransfers: WifiTransfer[] = [];

afterEach(() => Promise.all(openTransfers.splice(0).map(transfer => transfer.closeTransfer())));

async function startTransfer(configureServices?: (services: NodeServices) => void) {
  const { services } = await startRuntime();
  configureServices?.(services);
  const { transfer, ...endpoint } = await openWifiTransfer(services);
  openTransfers.push(transfer);
  const directory = getDirectories(services.files).temporary;
  const getUploads = () => transfer.uploads.store.getState().uploads;

  /** Sends the first half of a 4 MB upload, and waits until some of it is on disk. */
  async function startPartialUpload() {
    const body = createMultipartBody('Long.wav', Buffer.alloc(4e6));
    const connection = await openSocket(endpoint.host);
    connection.socket.write(createUploadHead(body.length, endpoint.code));
    connection.socket.write(body.subarray(0, 2e6));
    await waitUntil(() => getUploads().length > 0);
    return connection;
  }

  const listStoredFiles = () => services.files.listFiles(directory);
  return {
    services,
    transfer,
    endpoint,
    directory,
    getUploads,
    listStoredFiles,
    startPartialUpload,
  };
}

describe('uploads', () => {
  test('a file sent with Expect: 100-continue is stored unchanged', async () => {
    const { endpoint, getUploads } = await startTransfer();
    const sourcePath = createMediaFile('Take.wav', 'anoisesrc=d=30');

    const { statusCode } = await uploadWithCurl(endpoint, sourcePath, ...EXPECT_CONTINUE);

    expect(statusCode).toBe(200);
    expect(getUploads()).toMatchObject([{ name: 'Take.wav', status: 'ready', durationSec: 30 }]);
    expect(readFileSync(getUploads()[0].path).equals(readFileSync(sourcePath))).toBe(true);
  });

  test('GET /files lists what was received, without paths', async () => {
    const { endpoint } = await startTransfer();
    await uploadWithCurl(endpoint, DEMO_VOCAL_PATH);

    const { body } = await listFilesWithCurl(endpoint);

    const byteCount = readFileSync(DEMO_VOCAL_PATH).length;
    expect(JSON.parse(body).files).toEqual([
      { name: 'demo_vocal.m4a', byteCount, status: 'ready', error: null },
    ]);
  });

  test.each([
    ['../../documents/assets/song.m4a', 'documents assets song.m4a'],
    ['<b>Canción</b> 歌.m4a', 'b Canción b 歌.m4a'],
    ['..', 'Audio'],
  ])('the name %s is only a label', async (fileName, expectedName) => {
    const { endpoint, directory, getUploads } = await startTransfer();

    await uploadWithCurl(endpoint, `${DEMO_VOCAL_PATH};filename="${fileName}"`);

    const [upload] = getUploads();
    expect(upload.name).toBe(expectedName);
    expect(path.relative(directory, upload.path)).toMatch(/^[a-z0-9]{16}$/);
  });

  test.each([
    ['a text file', 'La la la'],
    ['an empty file', ''],
  ])('%s is listed as unreadable and not kept', async (_description, content) => {
    const { endpoint, getUploads, listStoredFiles } = await startTransfer();
    const filePath = path.join(createTemporaryDirectory(), 'Lyrics.txt');
    writeFileSync(filePath, content);

    await uploadWithCurl(endpoint, filePath);

    expect(getUploads()).toMatchObject([{ status: 'rejected', error: 'unreadable' }]);
    expect(await listStoredFiles()).toEqual([]);
  });
});

describe('refusals', () => {
  test('a wrong code is refused before curl sends the file', async () => {
    const { endpoint } = await startTransfer();

    const result = await uploadWithCurl(
      { ...endpoint, code: 'wrong' },
      DEMO_VOCAL_PATH,
      ...EXPECT_CONTINUE,
    );

    expect(result).toMatchObject({ statusCode: 401, sentByteCount: 0 });
  });

  test('the file list needs the code', async () => {
    const { endpoint } = await startTransfer();

    expect((await runCurl(`http://${endpoint.host}/files`)).statusCode).toBe(401);
  });

  test('bundled files other than the page are not served', async () => {
    const { endpoint } = await startTransfer();

    expect((await runCurl(`http://${endpoint.host}/credits.json`)).statusCode).toBe(404);
  });

  test('an upload above 4 GB is refused from its head alone', async () => {
    const { endpoint } = await startTransfer();

    const response = await sendRequest(endpoint.host, createUploadHead(4.1e9, endpoint.code));

    expect(response).toMatch('HTTP/1.1 413');
  });

  test('an upload is refused when a running one needs the remaining space', async () => {
    const { endpoint, startPartialUpload } = await startTransfer(({ files }) => {
      files.getFreeByteCount = async () => RESERVED_BYTE_COUNT + 5e6;
    });
    await startPartialUpload();

    const response = await sendRequest(endpoint.host, createUploadHead(4e6, endpoint.code));

    expect(response).toMatch('HTTP/1.1 507');
  });

  test('a failed write is reported and leaves nothing', async () => {
    const { endpoint, listStoredFiles } = await startTransfer(({ files }) => {
      const { appendBytes } = files;
      files.appendBytes = async (filePath, bytes) => {
        await appendBytes(filePath, bytes);
        throw new Error('The disk is full');
      };
    });

    expect((await uploadWithCurl(endpoint, DEMO_VOCAL_PATH)).statusCode).toBe(500);
    expect(await listStoredFiles()).toEqual([]);
  });

  test('an aborted upload leaves nothing', async () => {
    const { transfer, getUploads, listStoredFiles, startPartialUpload } = await startTransfer();
    const { socket } = await startPartialUpload();

    socket.destroy();

    await waitUntil(() => getUploads().length === 0);
    await transfer.closeTransfer();
    expect(await listStoredFiles()).toEqual([]);
  });
});

describe('lifetime', () => {
  test('closing drops connections and deletes partial and finished files', async () => {
    const { transfer, endpoint, listStoredFiles, startPartialUpload } = await startTransfer();
    const { response } = await startPartialUpload();
    await uploadWithCurl(endpoint, DEMO_VOCAL_PATH);

    await transfer.closeTransfer();

    expect(await response).toBe('');
    expect(await listStoredFiles()).toEqual([]);
  });

  test('the server does not listen in the background', async () => {
    const { services, transfer, endpoint } = await startTransfer();

    services.device.foregroundChanges.emit(false);
    await waitForRestart(transfer);

    await expect(openSocket(endpoint.host)).rejects.toMatchObject({ code: 'ECONNREFUSED' });
  });

  test('the code and the files outlast a visit to the background', async () => {
    const { services, transfer, endpoint } = await startTransfer();
    await uploadWithCurl(endpoint, DEMO_VOCAL_PATH);
    services.device.foregroundChanges.emit(false);
    await waitForRestart(transfer);

    services.device.foregroundChanges.emit(true);
    const state = await waitForRestart(transfer);

    const host = state.status === 'listening' ? state.host : '';
    const { body } = await listFilesWithCurl({ host, code: endpoint.code });
    expect(JSON.parse(body).files).toHaveLength(1);
  });

  test('another port is used when the preferred one is taken', async () => {
    const { services } = await startRuntime();
    const { startTcpServer } = services.localNetwork;
    services.localNetwork.startTcpServer = (address, port, accept) =>
      port === 0 ? startTcpServer(address, port, accept) : Promise.reject(new Error('EADDRINUSE'));
    const transfer = new WifiTransfer(services);
    openTransfers.push(transfer);

    transfer.openTransfer();

    expect(await waitForRestart(transfer)).toMatchObject({ status: 'listening' });
  });

  test('a denied permission is not requested again on each return to the app', async () => {
    const requestPermission = jest.fn(async () => false);
    const { services, transfer } = await startTransfer(({ localNetwork }) => {
      localNetwork.requestPermission = requestPermission;
    });

    services.device.foregroundChanges.emit(true);

    expect(await waitForRestart(transfer)).toEqual({ status: 'denied' });
    expect(requestPermission).toHaveBeenCalledTimes(1);
  });
});
