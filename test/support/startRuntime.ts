import type { HostOptions } from '../../dev/host/createHost';
import { createNodeServices } from '../../dev/host/createNodeServices';
import { createAppRuntime, startAppRuntime } from '../../src/services/AppRuntime';
import { createTemporaryDirectory } from './temporaryDirectory';

const runningLaunches = new Set<() => void>();

afterEach(() => runningLaunches.forEach(endProcess => endProcess()));

/** Creates the services of one launch. Pass an earlier launch's `dataDirectory` to relaunch. */
export function createLaunch(options: Partial<HostOptions> = {}) {
  const dataDirectory = options.dataDirectory ?? createTemporaryDirectory();
  const { services, deviceClock, close } = createNodeServices({ ...options, dataDirectory });
  /** Models a force-quit. It is also called after each test. */
  function endProcess() {
    if (runningLaunches.delete(endProcess)) close();
  }
  runningLaunches.add(endProcess);
  return { services, deviceClock, dataDirectory, endProcess };
}

/** Starts the app without its screens, on real SQLite and, by default, the real engine. */
export async function startRuntime(options: Partial<HostOptions> = {}) {
  const launch = createLaunch(options);
  const runtime = createAppRuntime(launch.services);
  await startAppRuntime(runtime);
  return { ...runtime, ...launch };
}
