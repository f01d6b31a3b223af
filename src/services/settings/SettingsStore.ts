import { createStore } from 'zustand/vanilla';
import { DEFAULT_SETTINGS, type Settings } from '../../model/settings';
import { logFailure } from '../diagnosticLog';
import type { KeyValueStore } from '../interfaces/KeyValueStore';

const SETTINGS_KEY = 'settings';

export class SettingsStore {
  readonly store = createStore<Settings>(() => DEFAULT_SETTINGS);

  /** Only these are stored, so a later release can change the default of any other setting. */
  private chosenSettings: Partial<Settings> = {};

  constructor(private readonly keyValueStore: KeyValueStore) {}

  /** Unreadable settings leave the defaults in place. */
  async loadSettings(): Promise<void> {
    try {
      this.chosenSettings = JSON.parse((await this.keyValueStore.getItem(SETTINGS_KEY)) ?? '{}');
      this.store.setState(this.chosenSettings);
    } catch (error) {
      logFailure('loadSettings', error);
    }
  }

  async updateSettings(changes: Partial<Settings>): Promise<void> {
    this.chosenSettings = { ...this.chosenSettings, ...changes };
    this.store.setState(changes);
    await this.keyValueStore
      .setItem(SETTINGS_KEY, JSON.stringify(this.chosenSettings))
      .catch(error => logFailure('updateSettings', error));
  }
}
