import type { Ringtones } from '../../src/services/interfaces/Ringtones';

export class FakeRingtones implements Ringtones {
  isSupported = true;
  isPermissionGranted = false;
  willGrantPermission = true;
  defaultUri: string | null = null;
  readonly addedRingtones: { path: string; title: string }[] = [];

  hasPermission = async () => this.isPermissionGranted;

  async requestPermission() {
    this.isPermissionGranted = this.willGrantPermission;
    return this.isPermissionGranted;
  }

  async addRingtone(path: string, title: string) {
    return `content://ringtones/${this.addedRingtones.push({ path, title })}`;
  }

  async setDefaultRingtone(uri: string) {
    if (!this.isPermissionGranted) throw new Error('WRITE_SETTINGS is not granted');
    this.defaultUri = uri;
  }
}
