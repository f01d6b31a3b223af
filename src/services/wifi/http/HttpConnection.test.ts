import fc from 'fast-check';
import {
  BOUNDARY,
  createMultipartBody,
  createUploadHead,
} from '../../../../test/support/httpRequests';
import { waitUntil } from '../../../../test/support/waitUntil';
import { MIN_BLOCK_BYTE_COUNT } from './BodyBuffer';
import { HttpConnection } from './HttpConnection';
import { createJsonResponse } from './messages';
import { readMultipartFile, type FileReceiver } from './readMultipartFile';

const FILE_NAME = 'Canción 歌.wav';

/** Connects an in-memory client that delivers `chunks` one at a time, except while paused. */
function startUpload(chunks: Uint8Array[], receiver: FileReceiver) {
  const client = { isPaused: false, deliveredByteCount: 0, response: '' };
  async function deliverChunks() {
    while (!client.isPaused && chunks.length > 0) {
      const [chunk] = chunks.splice(0, 1);
      client.deliveredByteCount += chunk.length;
      connection.onData(chunk);
      await Promise.resolve();
    }
  }
  const connection: HttpConnection = new HttpConnection(
    {
      write: bytes => (client.response += Buffer.from(bytes)),
      pause: () => (client.isPaused = true),
      resume() {
        client.isPaused = false;
        deliverChunks();
      },
      end: () => connection.onClose(),
      destroy: () => connection.onClose(),
    },
    {
      stallTimeoutMs: 20000,
      handleRequest: request =>
        readMultipartFile(request, receiver).then(() => createJsonResponse({})),
    },
  );
  deliverChunks();
  return { client, connection };
}

function createRequest(content: Uint8Array): Buffer {
  const body = createMultipartBody(FILE_NAME, content);
  return Buffer.concat([createUploadHead(body.length), body]);
}

/** A negative offset counts from the end. */
function splitBytes(bytes: Buffer, offsets: number[]): Buffer[] {
  const starts = [
    ...new Set([0, ...offsets.map(offset => (offset < 0 ? offset + bytes.length : offset))]),
  ]
    .filter(start => start >= 0 && start < bytes.length)
    .sort((left, right) => left - right);
  return starts.map((start, index) => bytes.subarray(start, starts[index + 1]));
}

test('a request split at random points yields the same file', async () => {
  const maxByteCount = 4 * MIN_BLOCK_BYTE_COUNT;
  // The content repeats an incomplete delimiter, so that splits also fall inside those.
  const content = fc
    .tuple(
      fc.oneof(fc.nat(300), fc.integer({ min: 2 * MIN_BLOCK_BYTE_COUNT, max: maxByteCount })),
      fc.nat(BOUNDARY.length + 3),
      fc.nat(127),
    )
    .map(([byteCount, prefixLength, byte]) =>
      Buffer.alloc(
        byteCount,
        `${`\r\n--${BOUNDARY}`.slice(0, prefixLength)}!${String.fromCharCode(byte)}`,
      ),
    );
  const offset = fc.oneof(fc.nat(400), fc.integer({ min: -8, max: -1 }), fc.nat(maxByteCount));

  const property = fc.asyncProperty(
    content,
    fc.array(offset, { maxLength: 60, size: 'max' }),
    async (bytes, offsets) => {
      const names: string[] = [];
      const blocks: Uint8Array[] = [];
      const { client, connection } = startUpload(splitBytes(createRequest(bytes), offsets), {
        startFile: name => names.push(name),
        writeBytes: async block => void blocks.push(block),
      });
      await connection.finished;

      expect(client.response).toMatch(/^HTTP\/1.1 200/);
      expect(names).toEqual([FILE_NAME]);
      expect(Buffer.concat(blocks).equals(bytes)).toBe(true);
    },
  );
  await fc.assert(property, { seed: 20270110, numRuns: 200 });
});

test('the socket is paused while the disk is busy', async () => {
  const request = createRequest(Buffer.alloc(20 * MIN_BLOCK_BYTE_COUNT));
  const offsets = Array.from({ length: request.length / 16384 }, (_, index) => index * 16384);
  let isWriting = false;

  const { client, connection } = startUpload(splitBytes(request, offsets), {
    startFile() {},
    writeBytes: () => new Promise(() => (isWriting = true)),
  });
  await waitUntil(() => isWriting && client.isPaused);
  connection.destroy();

  expect(client.deliveredByteCount).toBeLessThan(3 * MIN_BLOCK_BYTE_COUNT);
});

test('data that arrives after a pause does not leave the socket paused for good', async () => {
  const request = createRequest(Buffer.alloc(2.5 * MIN_BLOCK_BYTE_COUNT));
  const [first, late, last] = splitBytes(request, [1.25 * MIN_BLOCK_BYTE_COUNT, -100]);
  const { client, connection } = startUpload([], { startFile() {}, writeBytes: async () => {} });
  connection.onData(first.subarray(0, 400));
  connection.onData(first.subarray(400));

  connection.onData(late);

  expect(client.isPaused).toBe(false);
  connection.onData(last);
  await connection.finished;
});
