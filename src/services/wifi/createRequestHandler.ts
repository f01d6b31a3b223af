import { MAX_IMPORT_BYTE_COUNT } from '../../model/limits';
import type { FileSystem } from '../interfaces/FileSystem';
import type { AccessCode } from './AccessCode';
import { createJsonResponse, HttpError, type RequestHandler } from './http/messages';
import { serveUploadPage } from './uploadPage';
import type { Upload, UploadStore } from './UploadStore';

/** A page of another origin cannot set this header, because the server grants no CORS access. */
const CODE_HEADER = 'x-transfer-code';

/** Leaves out the path on the phone. */
function describeUpload(upload: Upload) {
  const { name, byteCount, status } = upload;
  return { name, byteCount, status, error: upload.status === 'rejected' ? upload.error : null };
}

export function createRequestHandler(
  files: FileSystem,
  accessCode: AccessCode,
  uploads: UploadStore,
): RequestHandler {
  return async request => {
    const route = `${request.method} ${request.path}`;
    if (route === 'POST /upload') {
      accessCode.verifyAttempt(request.headers.get(CODE_HEADER));
      return createJsonResponse(describeUpload(await uploads.receiveUpload(request)));
    }
    if (route === 'GET /files') {
      accessCode.verifyAttempt(request.headers.get(CODE_HEADER));
      return createJsonResponse({
        files: uploads.store.getState().uploads.map(describeUpload),
        maxByteCount: MAX_IMPORT_BYTE_COUNT,
        availableByteCount: await uploads.getAvailableByteCount(),
      });
    }
    if (request.method === 'GET') return serveUploadPage(files, request);
    throw new HttpError('not-found');
  };
}
