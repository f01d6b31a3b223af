import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useErrorToast } from '../components/Toast';
import { useAppRuntime } from '../contexts/AppContext';

export function usePlaybackFailureToast(): void {
  const playback = useStore(useAppRuntime().workspace.store, state => state.openProject?.playback);
  const showError = useErrorToast();
  useEffect(
    () =>
      playback?.store.subscribe(({ failure }, previous) => {
        if (failure && failure !== previous.failure) showError('playback', failure.error);
      }),
    [playback, showError],
  );
}
