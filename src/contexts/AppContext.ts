import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Settings } from '../model/settings';
import type { AppRuntime } from '../services/AppRuntime';
import type { Services } from '../services/interfaces/Services';

export const AppContext = createContext<AppRuntime | null>(null);

export function useAppRuntime(): AppRuntime {
  const runtime = useContext(AppContext);
  if (!runtime) throw new Error('useAppRuntime requires an AppContext provider');
  return runtime;
}

export function useServices(): Services {
  return useAppRuntime().services;
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useAppRuntime().settings.store, settings => settings[name]);
}
