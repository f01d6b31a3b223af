import { createStore } from 'zustand/vanilla';
import { createId } from '../../model/id';
import { MAX_IMPORT_BYTE_COUNT } from '../../model/limits';
import { createSafeFileName } from '../../model/names';
import { getErrorCode, type ErrorCode } from '../AppError';
import type { Services } from '../interfaces/Services';
import { getDirectories } from '../storage/directories';
import { HttpError, type HttpRequest } from './http/messages';
import { readMultipartFile } from './http/readMultipartFile';

export type Upload = {
  /** Generated, so that no part of it comes from the client. */
  path: string;
  name: string;
  /** The bytes received so far. */
  byteCount: number;
} & (
  | { status: 'receiving'; bodyByteCount: number }
  | { status: 'ready'; durationSec: number }
  | { status: 'rejected'; error: ErrorCode }
);

/** Keeps an upload from taking the space that saving a project needs. */
export const RESERVED_BYTE_COUNT = 50e6;
/** An allowance for the delimiters and part headers around a file of the maximum size. */
const MULTIPART_OVERHEAD_BYTE_COUNT = 16 * 1024;
const PROGRESS_INTERVAL_MS = 100;
const DEFAULT_FILE_NAME = 'Audio';

/** Receives files into the temporary directory and lists them, newest first. */
export class UploadStore {
  readonly store = createStore<{ uploads: Upload[] }>(() => ({ uploads: [] }));
  /** The space that each running upload has yet to use, by path. */
  private readonly pendingByteCounts = new Map<string, number>();
  private readonly directory: string;

  constructor(private readonly services: Pick<Services, 'engine' | 'files'>) {
    this.directory = getDirectories(services.files).temporary;
  }

  async getAvailableByteCount(): Promise<number> {
    let byteCount = (await this.services.files.getFreeByteCount()) - RESERVED_BYTE_COUNT;
    this.pendingByteCounts.forEach(pendingByteCount => (byteCount -= pendingByteCount));
    return Math.max(0, byteCount);
  }

  /** A failure leaves neither a file nor an entry. */
  async receiveUpload(request: HttpRequest): Promise<Upload> {
    if (request.bodyByteCount > MAX_IMPORT_BYTE_COUNT + MULTIPART_OVERHEAD_BYTE_COUNT) {
      throw new HttpError('too-large');
    }
    if (request.bodyByteCount > (await this.getAvailableByteCount())) {
      throw new HttpError('storage-full');
    }
    const path = `${this.directory}/${createId()}`;
    this.pendingByteCounts.set(path, request.bodyByteCount);
    try {
      const upload = await this.probeFile(await this.writeFile(request, path));
      this.setUpload(upload);
      return upload;
    } catch (error) {
      await this.deleteUpload(path);
      throw error;
    } finally {
      this.pendingByteCounts.delete(path);
    }
  }

  /** Removes the entry of a file that an import has consumed. */
  async removeIfConsumed(path: string): Promise<void> {
    const entries = await this.services.files.listFiles(this.directory);
    if (!entries.some(entry => entry.path === path)) await this.deleteUpload(path);
  }

  async deleteAllUploads(): Promise<void> {
    await Promise.all(this.store.getState().uploads.map(({ path }) => this.deleteUpload(path)));
  }

  private async writeFile(request: HttpRequest, path: string) {
    const { files } = this.services;
    const { bodyByteCount } = request;
    const file = { path, name: '', byteCount: 0 };
    let lastReportTime = 0;
    const reportProgress = () => {
      if (Date.now() - lastReportTime < PROGRESS_INTERVAL_MS) return;
      lastReportTime = Date.now();
      this.setUpload({ ...file, status: 'receiving', bodyByteCount });
    };
    // The system may have emptied the cache since the launch.
    await files.createDirectory(this.directory);
    await readMultipartFile(request, {
      startFile: name => (file.name = createSafeFileName(name) || DEFAULT_FILE_NAME),
      writeBytes: async bytes => {
        await files.appendBytes(path, new Uint8Array(bytes).buffer);
        file.byteCount += bytes.length;
        this.pendingByteCounts.set(path, bodyByteCount - file.byteCount);
        reportProgress();
      },
    });
    return file;
  }

  private async probeFile(file: Pick<Upload, 'path' | 'name' | 'byteCount'>): Promise<Upload> {
    const { engine, files } = this.services;
    if (file.byteCount === 0) return { ...file, status: 'rejected', error: 'unreadable' };
    try {
      const { durationSec } = await engine.probeAudio(file.path);
      return { ...file, status: 'ready', durationSec };
    } catch (error) {
      await files.deletePath(file.path);
      return { ...file, status: 'rejected', error: getErrorCode(error) };
    }
  }

  private setUpload(upload: Upload): void {
    this.store.setState(({ uploads }) => ({
      uploads: uploads.some(({ path }) => path === upload.path)
        ? uploads.map(other => (other.path === upload.path ? upload : other))
        : [upload, ...uploads],
    }));
  }

  private async deleteUpload(path: string): Promise<void> {
    this.store.setState(({ uploads }) => ({
      uploads: uploads.filter(upload => upload.path !== path),
    }));
    await this.services.files.deletePath(path);
  }
}
