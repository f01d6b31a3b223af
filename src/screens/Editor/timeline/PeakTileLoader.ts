import { logFailure } from '../../../services/diagnosticLog';
import { getTileKey, type TileAddress } from './peakTiles';

export interface TileUpdate {
  key: string;
  peaks: number[];
  evictedKeys: string[];
}

/** About 1 MB of peaks, and many times what a tablet shows at once. */
export const MAX_TILE_COUNT = 1024;
const MAX_CONCURRENT_LOAD_COUNT = 4;

/** Loads the tiles of the latest request and tracks which are cached, least recently used first. */
export class PeakTileLoader {
  private readonly cachedKeys = new Set<string>();
  private readonly loadingKeys = new Set<string>();
  private queue: TileAddress[] = [];

  constructor(
    private readonly loadPeaks: (address: TileAddress) => Promise<number[]>,
    private readonly onUpdate: (update: TileUpdate) => void,
  ) {}

  /** Replaces the tiles that wait to load, so a fast scroll skips those that it has passed. */
  requestTiles(addresses: TileAddress[]): void {
    this.queue = [];
    for (const address of addresses) {
      const key = getAddressKey(address);
      if (this.cachedKeys.delete(key)) this.cachedKeys.add(key);
      else if (!this.loadingKeys.has(key)) this.queue.push(address);
    }
    this.startLoads();
  }

  private startLoads(): void {
    const freeCount = MAX_CONCURRENT_LOAD_COUNT - this.loadingKeys.size;
    for (const address of this.queue.splice(0, freeCount)) this.loadTile(address);
  }

  /** After a failure the waveform keeps its estimate, and the next request tries again. */
  private async loadTile(address: TileAddress): Promise<void> {
    const key = getAddressKey(address);
    this.loadingKeys.add(key);
    try {
      const peaks = await this.loadPeaks(address);
      this.cachedKeys.add(key);
      this.onUpdate({ key, peaks, evictedKeys: this.evictOldestKeys() });
    } catch (error) {
      logFailure('loadPeaks', error);
    }
    this.loadingKeys.delete(key);
    this.startLoads();
  }

  private evictOldestKeys(): string[] {
    const evictedKeys: string[] = [];
    for (const key of this.cachedKeys) {
      if (this.cachedKeys.size <= MAX_TILE_COUNT) break;
      this.cachedKeys.delete(key);
      evictedKeys.push(key);
    }
    return evictedKeys;
  }
}

function getAddressKey({ assetId, level, index }: TileAddress): string {
  return getTileKey(assetId, level, index);
}
