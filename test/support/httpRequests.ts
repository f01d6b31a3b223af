import { once } from 'node:events';
import net from 'node:net';

export const BOUNDARY = '----TestBoundary7MA4YWxk';

export function createRequestHead(requestLine: string, headers: Record<string, string | number>) {
  const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
  return Buffer.from(`${requestLine} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
}

export function createUploadHead(bodyByteCount: number, code = ''): Buffer {
  return createRequestHead('POST /upload', {
    'X-Transfer-Code': code,
    'Content-Type': `multipart/form-data; boundary=${BOUNDARY}`,
    'Content-Length': bodyByteCount,
  });
}

export function createMultipartBody(fileName: string, content: Uint8Array): Buffer {
  const disposition = `Content-Disposition: form-data; name="file"; filename="${fileName}"`;
  return Buffer.concat([
    Buffer.from(`--${BOUNDARY}\r\n${disposition}\r\nContent-Type: audio/wav\r\n\r\n`),
    content,
    Buffer.from(`\r\n--${BOUNDARY}--\r\n`),
  ]);
}

/** Connects to a server that the test started. `response` resolves when the socket closes. */
export async function openSocket(host: string) {
  const [address, port] = host.split(':');
  const socket = net.connect(Number(port), address);
  let text = '';
  socket.on('data', bytes => (text += bytes)).on('error', () => socket.destroy());
  const response = new Promise<string>(resolve => socket.on('close', () => resolve(text)));
  await once(socket, 'connect');
  return { socket, response };
}

export async function sendRequest(host: string, ...parts: Uint8Array[]): Promise<string> {
  const { socket, response } = await openSocket(host);
  socket.write(Buffer.concat(parts));
  socket.once('data', () => socket.end());
  return response;
}
