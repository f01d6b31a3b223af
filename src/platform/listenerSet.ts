import type { Unsubscribe } from '../services/interfaces/Unsubscribe';

/** Lets several subscribers share a native object's single listener. */
export function createListenerSet() {
  const listeners = new Set<() => void>();
  return {
    addListener(listener: () => void): Unsubscribe {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    notifyListeners(): void {
      [...listeners].forEach(listener => listener());
    },
  };
}
