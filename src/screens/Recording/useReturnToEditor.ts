import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { Recorder, RecorderStatus } from '../../services/recording/Recorder';

/**
 * Closes the screen once the user's take is in the project. Going back during a take ends it and
 * waits for the same moment, so that the project cannot close first and a failure is shown.
 */
export function useReturnToEditor(recorder: Recorder, status: RecorderStatus): void {
  const navigation = useNavigation();
  const [isLeaving, setIsLeaving] = useState(false);
  const hasOpenTake = ['starting', 'recording', 'saving'].includes(status.name);
  const isStopped = status.name === 'stopped' && status.reason === 'user';
  const isFinished = isStopped && (isLeaving || status.takeSec > 0);
  if (isLeaving && !hasOpenTake && !isStopped) setIsLeaving(false);

  usePreventRemove(hasOpenTake, () => {
    setIsLeaving(true);
    recorder.stopRecorder('user');
  });

  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);
}
