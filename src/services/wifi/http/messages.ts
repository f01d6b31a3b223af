import { Buffer } from 'buffer';

/** Each error's name, as clients receive it, and its status. */
const ERROR_STATUSES = {
  'bad-request': '400 Bad Request',
  'wrong-code': '401 Unauthorized',
  'not-found': '404 Not Found',
  timeout: '408 Request Timeout',
  'length-required': '411 Length Required',
  'too-large': '413 Content Too Large',
  locked: '429 Too Many Requests',
  'head-too-large': '431 Request Header Fields Too Large',
  io: '500 Internal Server Error',
  'storage-full': '507 Insufficient Storage',
} as const;

export type HttpErrorName = keyof typeof ERROR_STATUSES;

/** Ends a request with an error response. */
export class HttpError extends Error {
  constructor(readonly errorName: HttpErrorName) {
    super(`The request failed with ${errorName}`);
  }
}

export interface RequestHead {
  method: string;
  /** The request target without its query. */
  path: string;
  /** Names are in lower case. */
  headers: Map<string, string>;
  bodyByteCount: number;
}

export interface HttpRequest extends RequestHead {
  /** Resolves to null after the last block. Rejects when the client stalls or disconnects. */
  readBodyBlock(): Promise<Uint8Array | null>;
}

export interface HttpResponse {
  status: string;
  mediaType: string;
  body: string;
}

export type RequestHandler = (request: HttpRequest) => Promise<HttpResponse>;

export function createTextResponse(mediaType: string, body: string): HttpResponse {
  return { status: '200 OK', mediaType, body };
}

export function createJsonResponse(value: object): HttpResponse {
  return createTextResponse('application/json', JSON.stringify(value));
}

export function createErrorResponse(errorName: HttpErrorName): HttpResponse {
  return { ...createJsonResponse({ error: errorName }), status: ERROR_STATUSES[errorName] };
}

export const CONTINUE_RESPONSE = Buffer.from('HTTP/1.1 100 Continue\r\n\r\n');

export function encodeResponse({ status, mediaType, body }: HttpResponse): Uint8Array {
  const headLines = [
    `HTTP/1.1 ${status}`,
    `Content-Type: ${mediaType}; charset=utf-8`,
    `Content-Length: ${Buffer.byteLength(body)}`,
    "Content-Security-Policy: default-src 'self'; font-src data:; frame-ancestors 'none'",
    'X-Content-Type-Options: nosniff',
    'Cache-Control: no-store',
    'Connection: close',
  ];
  return Buffer.from(`${headLines.join('\r\n')}\r\n\r\n${body}`);
}
