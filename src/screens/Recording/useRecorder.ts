import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../contexts/AppContext';
import { useOpenProject } from '../../contexts/ProjectContext';
import { Recorder } from '../../services/recording/Recorder';

/** Keeps the microphone open while the screen is visible. Leaving it ends and keeps a take. */
export function useRecorder(inputId: string, monitoringEnabled: boolean) {
  const services = useServices();
  const openProject = useOpenProject();
  const [recorder] = useState(() => new Recorder(services, openProject));
  const status = useStore(recorder.store, state => state.status);
  const openInput = () => recorder.openInput({ inputId, monitoringEnabled });

  const refreshInput = useEffectEvent(() => {
    const { name } = recorder.store.getState().status;
    if (name !== 'stopped' && name !== 'saving') openInput();
  });
  useEffect(() => refreshInput(), [inputId, monitoringEnabled]);

  useEffect(() => {
    const { audioSession, device } = services;
    const stopForInterruption = () => recorder.stopRecorder('interruption');
    openProject.playback.pause();
    const subscriptions = [
      audioSession.addInterruptionListener(stopForInterruption),
      device.addForegroundListener(isForeground =>
        isForeground ? refreshInput() : stopForInterruption(),
      ),
    ];
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      recorder.stopRecorder('user');
    };
  }, [openProject, recorder, services]);

  return { recorder, status, openInput };
}
