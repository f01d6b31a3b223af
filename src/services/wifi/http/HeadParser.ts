import { Buffer } from 'buffer';
import { HTTPParser } from 'http-parser-js';
import { HttpError, type RequestHead } from './messages';

export const MAX_HEAD_BYTE_COUNT = 16 * 1024;
/** The result of `kOnHeadersComplete` that stops the parser before the body. */
const STOP_PARSING = 2;

function collectHeaders(namesAndValues: string[]): Map<string, string> {
  const headers = new Map<string, string>();
  for (let index = 0; index < namesAndValues.length; index += 2) {
    headers.set(namesAndValues[index].toLowerCase(), namesAndValues[index + 1]);
  }
  return headers;
}

/** Parses the request line and the headers of one request. */
export class HeadParser {
  private readonly parser = new HTTPParser(HTTPParser.REQUEST);
  private parsedByteCount = 0;
  private head: RequestHead | undefined;

  constructor() {
    this.parser[HTTPParser.kOnHeadersComplete] = info => {
      const headers = collectHeaders(info.headers);
      this.head = {
        method: HTTPParser.methods[info.method],
        path: info.url.split('?')[0],
        headers,
        bodyByteCount: Number(headers.get('content-length') ?? 0),
      };
      return STOP_PARSING;
    };
  }

  /** Returns undefined while the head is incomplete. Throws an HttpError for an invalid head. */
  parseBytes(bytes: Uint8Array): { head: RequestHead; bodyBytes: Uint8Array } | undefined {
    const allowedBytes = bytes.subarray(0, MAX_HEAD_BYTE_COUNT - this.parsedByteCount);
    const result = this.parser.execute(Buffer.from(allowedBytes));
    if (typeof result !== 'number') throw new HttpError('bad-request');
    this.parsedByteCount += result;
    if (!this.head) {
      if (this.parsedByteCount === MAX_HEAD_BYTE_COUNT) throw new HttpError('head-too-large');
      return undefined;
    }
    // The size and free-space limits are checked before any of the body is read.
    if (this.head.headers.has('transfer-encoding')) throw new HttpError('length-required');
    return { head: this.head, bodyBytes: bytes.subarray(result) };
  }
}
