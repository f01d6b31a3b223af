import { runCurl } from '../../../../dev/driver/runCurl';
import { NodeLocalNetwork } from '../../../../dev/host/NodeLocalNetwork';
import {
  createMultipartBody,
  createRequestHead,
  createUploadHead,
  openSocket,
  sendRequest,
} from '../../../../test/support/httpRequests';
import type { TcpServer } from '../../interfaces/LocalNetwork';
import { MAX_HEAD_BYTE_COUNT } from './HeadParser';
import { createJsonResponse } from './messages';
import { readMultipartFile } from './readMultipartFile';
import { MAX_CONNECTION_COUNT, startHttpServer } from './startHttpServer';

const BODY = createMultipartBody('Take.wav', Buffer.alloc(1000));
const SHORT_TIMEOUT_MS = 1000;
let server: TcpServer;

async function startServer(stallTimeoutMs?: number): Promise<string> {
  server = await startHttpServer(new NodeLocalNetwork(), {
    address: '127.0.0.1',
    port: 0,
    stallTimeoutMs,
    async handleRequest(request) {
      await readMultipartFile(request, { startFile() {}, async writeBytes() {} });
      return createJsonResponse({});
    },
  });
  return `127.0.0.1:${server.port}`;
}

afterEach(() => server.close());

test.each([
  ['text that is not HTTP', Buffer.from('hello\r\n\r\n'), 400],
  ['a negative Content-Length', createUploadHead(-1), 400],
  ['a body that is not multipart', createRequestHead('POST /upload', { 'Content-Length': 0 }), 400],
  ['a chunked body', createRequestHead('POST /upload', { 'Transfer-Encoding': 'chunked' }), 411],
  [
    'an oversized head',
    createRequestHead('GET /', { Cookie: 'a'.repeat(MAX_HEAD_BYTE_COUNT) }),
    431,
  ],
])('%s is refused', async (_description, request, statusCode) => {
  expect(await sendRequest(await startServer(), request)).toMatch(`HTTP/1.1 ${statusCode}`);
});

test('a multipart body without its closing delimiter is refused', async () => {
  const body = BODY.subarray(0, 500);

  const response = await sendRequest(await startServer(), createUploadHead(body.length), body);

  expect(response).toMatch('HTTP/1.1 400');
});

test('a request with two files is refused', async () => {
  const form = ['--form', `file=@${__filename}`];

  const { statusCode } = await runCurl(`http://${await startServer()}/upload`, ...form, ...form);

  expect(statusCode).toBe(400);
});

test('a stalled body ends with a timeout response', async () => {
  const host = await startServer(SHORT_TIMEOUT_MS);

  const response = await sendRequest(host, createUploadHead(BODY.length), BODY.subarray(0, 500));

  expect(response).toMatch('HTTP/1.1 408');
});

test('a head that keeps arriving slowly is cut off', async () => {
  const { socket, response } = await openSocket(await startServer(SHORT_TIMEOUT_MS));

  socket.write('GET / HTTP/1.1\r\n');
  const timer = setInterval(() => socket.write('a'), 100);

  expect(await response).toBe('');
  clearInterval(timer);
});

test('a connection beyond the limit is dropped, and earlier ones are still served', async () => {
  const host = await startServer();
  const first = await openSocket(host);
  for (let index = 1; index < MAX_CONNECTION_COUNT; index++) await openSocket(host);
  const request = Buffer.concat([createUploadHead(BODY.length), BODY]);

  expect(await sendRequest(host, request)).toBe('');
  first.socket.write(request);
  expect(await first.response).toMatch('HTTP/1.1 200');
});
