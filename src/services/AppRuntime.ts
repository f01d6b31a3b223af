import type { Services } from './interfaces/Services';
import { Workspace } from './project/Workspace';
import { SettingsStore } from './settings/SettingsStore';
import { prepareStorage } from './storage/prepareStorage';

/** The objects that live as long as the app. */
export interface AppRuntime {
  services: Services;
  settings: SettingsStore;
  workspace: Workspace;
}

export function createAppRuntime(services: Services): AppRuntime {
  return {
    services,
    settings: new SettingsStore(services.keyValueStore),
    workspace: new Workspace(services),
  };
}

/** Prepares storage and reopens an interrupted project. Rejects if storage cannot be opened. */
export async function startAppRuntime({ services, settings, workspace }: AppRuntime) {
  await settings.loadSettings();
  await prepareStorage(services);
  await workspace.recoverProject();
  services.device.addForegroundListener(isForeground => {
    if (!isForeground) workspace.saveAllProjects();
  });
}
