import { createStore } from 'zustand/vanilla';
import { logFailure } from '../diagnosticLog';

export type SaveStatus = 'saved' | 'pending' | 'failed';

/** Leaves time for the write itself within the limit of 2 s per edit. */
const SAVE_DELAY_MS = 1500;

/** Calls `writeChanges` soon after each change, one call at a time, until a call succeeds. */
export class AutoSaver {
  readonly store = createStore<{ status: SaveStatus }>(() => ({ status: 'saved' }));

  private hasChanges = false;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private lastWrite = Promise.resolve(true);

  constructor(private readonly writeChanges: () => Promise<void>) {}

  /** A later change does not postpone the save, so continuous editing is saved too. */
  scheduleSave(): void {
    if (this.store.getState().status === 'saved') this.store.setState({ status: 'pending' });
    if (!this.hasChanges) this.startTimer();
    this.hasChanges = true;
  }

  /** Resolves to true when every change made before the call is stored. */
  saveNow(): Promise<boolean> {
    this.lastWrite = this.lastWrite.then(() => this.writeIfChanged());
    return this.lastWrite;
  }

  /** Discards unsaved changes. Resolves when no write is in progress. */
  async discardChanges(): Promise<void> {
    await this.lastWrite;
    this.hasChanges = false;
    clearTimeout(this.timer);
  }

  private startTimer(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.saveNow(), SAVE_DELAY_MS);
  }

  private async writeIfChanged(): Promise<boolean> {
    if (!this.hasChanges) return true;
    this.hasChanges = false;
    clearTimeout(this.timer);
    try {
      await this.writeChanges();
      this.store.setState({ status: this.hasChanges ? 'pending' : 'saved' });
      return true;
    } catch (error) {
      logFailure('saveProject', error);
      this.hasChanges = true;
      this.store.setState({ status: 'failed' });
      this.startTimer();
      return false;
    }
  }
}
