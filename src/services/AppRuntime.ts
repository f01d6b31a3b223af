import { EntitlementStore } from './billing/EntitlementStore';
import { FeedbackQueue } from './feedback/FeedbackQueue';
import type { Services } from './interfaces/Services';
import { Workspace } from './project/Workspace';
import { SettingsStore } from './settings/SettingsStore';
import { prepareStorage } from './storage/prepareStorage';

/** The objects that live as long as the app. */
export interface AppRuntime {
  services: Services;
  settings: SettingsStore;
  entitlements: EntitlementStore;
  feedback: FeedbackQueue;
  workspace: Workspace;
}

export function createAppRuntime(services: Services): AppRuntime {
  const settings = new SettingsStore(services.keyValueStore);
  return {
    services,
    settings,
    entitlements: new EntitlementStore(services),
    feedback: new FeedbackQueue(services, settings),
    workspace: new Workspace(services),
  };
}

/** Prepares storage and reopens an interrupted project. Rejects if storage cannot be opened. */
export async function startAppRuntime(runtime: AppRuntime) {
  const { services, settings, entitlements, feedback, workspace } = runtime;
  await settings.loadSettings();
  await prepareStorage(services);
  await workspace.recoverProject();
  await entitlements.startTracking();
  feedback.startDelivery();
  services.device.addForegroundListener(isForeground => {
    if (!isForeground) workspace.saveAllProjects();
  });
}
