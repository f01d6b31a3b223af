import { Buffer } from 'buffer';

/** A phone's socket delivers 16 KiB at a time. Larger blocks need fewer native file calls. */
export const MIN_BLOCK_BYTE_COUNT = 256 * 1024;

/**
 * Regroups a request body into blocks of at least MIN_BLOCK_BYTE_COUNT, unless the whole body is
 * smaller. The last block is no exception, because multipasta misses a closing delimiter that is
 * split between its two final hyphens.
 */
export class BodyBuffer {
  private chunks: Uint8Array[] = [];
  private bufferedByteCount = 0;

  constructor(private missingByteCount: number) {}

  /** Ignores bytes beyond the end of the body. */
  addBytes(bytes: Uint8Array): void {
    const chunk = bytes.subarray(0, this.missingByteCount);
    if (chunk.length === 0) return;
    this.chunks.push(chunk);
    this.bufferedByteCount += chunk.length;
    this.missingByteCount -= chunk.length;
  }

  isComplete(): boolean {
    return this.missingByteCount === 0;
  }

  hasBlock(): boolean {
    return this.isComplete()
      ? this.bufferedByteCount > 0
      : Math.min(this.bufferedByteCount, this.missingByteCount) >= MIN_BLOCK_BYTE_COUNT;
  }

  takeBlock(): Uint8Array | null {
    if (!this.hasBlock()) return null;
    const block = Buffer.concat(this.chunks);
    this.chunks = [];
    this.bufferedByteCount = 0;
    return block;
  }
}
