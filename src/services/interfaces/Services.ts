import type { AdService } from './AdService';
import type { AudioEngine } from './AudioEngine';
import type { AudioSession } from './AudioSession';
import type { Billing } from './Billing';
import type { Database } from './Database';
import type { Device } from './Device';
import type { FileSystem } from './FileSystem';
import type { ImportSources } from './ImportSources';
import type { KeyValueStore } from './KeyValueStore';
import type { LocalNetwork } from './LocalNetwork';
import type { Ringtones } from './Ringtones';
import type { Sharing } from './Sharing';

/** Everything outside the app. Each entry point passes its own implementations to `App`. */
export interface Services {
  ads: AdService;
  audioSession: AudioSession;
  billing: Billing;
  database: Database;
  device: Device;
  engine: AudioEngine;
  files: FileSystem;
  importSources: ImportSources;
  keyValueStore: KeyValueStore;
  localNetwork: LocalNetwork;
  ringtones: Ringtones;
  sharing: Sharing;
}
