import { mkdirSync } from 'node:fs';
import path from 'node:path';
import type { AudioEngine } from '../../src/services/interfaces/AudioEngine';
import { createFakeEngine } from '../fakes/createFakeEngine';
import { loadEngineAddon } from '../node-addon/loadEngineAddon';
import { createNodeDatabase } from './createNodeDatabase';
import { createNodeFileSystem } from './createNodeFileSystem';
import { createNodeKeyValueStore } from './createNodeKeyValueStore';
import { DeviceClock } from './DeviceClock';
import { NodeLocalNetwork } from './NodeLocalNetwork';

export interface HostOptions {
  /** Holds everything that the app stores. */
  dataDirectory: string;
  engineKind?: 'real' | 'fake';
}

/** Copies the methods of a Nitro object to a plain object, in which a test can replace them. */
function bindEngineMethods(engine: AudioEngine, methodNames: string[]): AudioEngine {
  const entries = methodNames.map(name => [name, Reflect.get(engine, name).bind(engine)]);
  return Object.fromEntries(entries);
}

/** The engine, database, files and sockets of one launch of the app, on Node. */
export function createHost({ dataDirectory, engineKind = 'real' }: HostOptions) {
  mkdirSync(dataDirectory, { recursive: true });
  const addon = engineKind === 'real' ? loadEngineAddon() : undefined;
  const fakeEngine = createFakeEngine();
  const engine = addon?.createEngine() ?? fakeEngine;
  const deviceClock = new DeviceClock(addon);
  const services = {
    engine: bindEngineMethods(engine, Object.keys(fakeEngine)),
    database: createNodeDatabase(path.join(dataDirectory, 'pitchloom.sqlite')),
    files: createNodeFileSystem(dataDirectory),
    keyValueStore: createNodeKeyValueStore(path.join(dataDirectory, 'settings')),
    localNetwork: new NodeLocalNetwork(),
  };
  return {
    services,
    deviceClock,
    /** Ends the launch as the end of a process would, with no chance for the app to save. */
    close() {
      deviceClock.stop();
      services.localNetwork.close();
      services.database.close();
      fakeEngine.dispose();
      engine.dispose();
      // The app's timers and effects can outlive the launch in a test.
      Object.assign(services.engine, fakeEngine);
      services.database.executeQuery = services.database.executeTransaction = () =>
        new Promise<never>(() => {});
    },
  };
}

export type Host = ReturnType<typeof createHost>;
