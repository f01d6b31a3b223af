import { useCallback, useEffect, useState } from 'react';
import { useAppRuntime, useServices, useSetting } from '../../contexts/AppContext';
import { useMixTransform } from '../../contexts/playbackHooks';
import { useOpenProject } from '../../contexts/ProjectContext';
import { isTrackAudible } from '../../model/projectQueries';
import { logFailure } from '../../services/diagnosticLog';
import type { AudioRoutes } from '../../services/interfaces/AudioSession';
import type { MixTransform } from '../../services/project/Playback';

const BUILT_IN_ROUTES: AudioRoutes = {
  inputs: [{ id: '', kind: 'builtin', name: '' }],
  outputKind: 'builtin',
};

function useAudioRoutes(): AudioRoutes {
  const { audioSession } = useServices();
  const [routes, setRoutes] = useState(BUILT_IN_ROUTES);
  useEffect(() => {
    const loadRoutes = () =>
      audioSession.getRoutes().then(setRoutes, error => logFailure('getRoutes', error));
    loadRoutes();
    return audioSession.addRouteListener(loadRoutes);
  }, [audioSession]);
  return routes;
}

export type RecordingSetup = ReturnType<typeof useRecordingSetup>;

/** The choices for a take. The defaults follow the audio route, and the accompaniment is heard. */
export function useRecordingSetup() {
  const { session } = useOpenProject();
  const { settings } = useAppRuntime();
  const routes = useAudioRoutes();
  const [chosenInputId, chooseInput] = useState<string>();
  const [monitoringByOutput, setMonitoringByOutput] = useState({
    builtin: false,
    wired: true,
    bluetooth: false,
  });
  const countInBars = useSetting('countInBars');
  const [tracks] = useState(() =>
    session.getProject().tracks.filter(track => track.clips.length > 0),
  );
  const [accompanimentIds, setAccompanimentIds] = useState(() =>
    tracks.filter(track => isTrackAudible(session.getProject(), track)).map(track => track.id),
  );

  useMixTransform(
    useCallback<MixTransform>(
      mix => ({
        ...mix,
        tempoPct: 100,
        tracks: mix.tracks.map(track => ({
          ...track,
          isAudible: accompanimentIds.includes(track.id),
        })),
      }),
      [accompanimentIds],
    ),
  );

  const { inputs, outputKind } = routes;
  // A Bluetooth microphone lowers the quality of both directions, so it is never the default.
  const defaultInput = inputs.find(port => port.kind === 'wired') ?? inputs[0];
  return {
    routes,
    input: inputs.find(port => port.id === chosenInputId) ?? defaultInput,
    chooseInput,
    monitoringEnabled: monitoringByOutput[outputKind],
    setMonitoringEnabled: (isEnabled: boolean) =>
      setMonitoringByOutput({ ...monitoringByOutput, [outputKind]: isEnabled }),
    countInBars,
    setCountInBars: (barCount: number) => settings.updateSettings({ countInBars: barCount }),
    tracks,
    accompanimentIds,
    setAccompanimentIds,
  };
}
