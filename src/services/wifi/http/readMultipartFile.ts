// multipasta creates a TextDecoder when it loads, and not every Hermes release has one.
import 'fast-text-encoding';
import { make as createMultipartParser } from 'multipasta';
import { HttpError, type HttpRequest } from './messages';

export interface FileReceiver {
  /** Called once, before any bytes, with the name that the client gave. */
  startFile(name: string): void;
  /** The next block is not read until this resolves. */
  writeBytes(bytes: Uint8Array): Promise<void>;
}

const MAX_PART_COUNT = 8;
const MAX_FIELD_BYTE_COUNT = 4096;

function rejectBody(): never {
  throw new HttpError('bad-request');
}

/** Streams the one file of a multipart/form-data request to `receiver`. Fields are ignored. */
export async function readMultipartFile(request: HttpRequest, receiver: FileReceiver) {
  const chunks: Uint8Array[] = [];
  let hasFile = false;
  let isDone = false;
  const parser = createMultipartParser({
    headers: { 'content-type': request.headers.get('content-type') ?? '' },
    maxParts: MAX_PART_COUNT,
    maxFieldSize: MAX_FIELD_BYTE_COUNT,
    onField() {},
    onFile({ filename = '' }) {
      if (hasFile) rejectBody();
      hasFile = true;
      // Browsers and curl percent-encode these three characters, and no others.
      receiver.startFile(filename.replace(/%(22|0D|0A)/g, decodeURIComponent));
      return chunk => chunk && chunks.push(chunk);
    },
    onError: rejectBody,
    onDone: () => (isDone = true),
  });

  for (let block = await request.readBodyBlock(); block; block = await request.readBodyBlock()) {
    try {
      parser.write(block);
    } catch {
      // The parser throws a URIError of its own for a malformed `filename*` parameter.
      rejectBody();
    }
    for (const chunk of chunks.splice(0)) await receiver.writeBytes(chunk);
  }
  parser.end();
  if (!hasFile || !isDone) rejectBody();
}
