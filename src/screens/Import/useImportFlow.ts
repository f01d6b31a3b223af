import { useEffect, useRef, useState } from 'react';
import { useErrorToast } from '../../components/Toast';
import { useAppRuntime } from '../../contexts/AppContext';
import { useJob } from '../../contexts/useJob';
import type { AudioAsset } from '../../model/asset';
import type { ScreenProps } from '../../navigation/routes';
import { canAddTracks } from '../../reducers/appendTrack';
import { AppError } from '../../services/AppError';
import { logFailure } from '../../services/diagnosticLog';
import { addAssetToProject, getAssetTitle } from '../../services/import/addAssetToProject';
import { importFile } from '../../services/import/importFile';
import type { IncomingFile } from '../../services/interfaces/ImportSources';
import { deleteAssetFiles } from '../../services/storage/assetFiles';

/** Takes one file from its source to a project. Leaving the sheet deletes audio that is in none. */
export function useImportFlow({ navigation, route }: ScreenProps<'Import'>) {
  const { services, workspace } = useAppRuntime();
  const showError = useErrorToast();
  const { state, startJob, resetJob } = useJob<AudioAsset | null>('importFile');
  const [file, setFile] = useState(route.params?.file ?? null);
  const unplacedAsset = useRef<AudioAsset | null>(null);
  const placement = route.params?.placement;
  const currentSession = workspace.getOpenProject()?.session;

  useEffect(
    () => () => {
      if (!unplacedAsset.current) return;
      deleteAssetFiles(services, unplacedAsset.current.fileUri).catch(error =>
        logFailure('deleteAssetFiles', error),
      );
    },
    [services],
  );

  async function placeAsset(destination: 'new' | 'current') {
    const asset = unplacedAsset.current;
    if (!asset) return;
    unplacedAsset.current = null;
    try {
      if (destination === 'current' && currentSession) {
        if (!placement?.trackId && !canAddTracks(currentSession.getProject())) {
          throw new AppError('too-many-tracks', 'The open project has no room for another track');
        }
        await addAssetToProject(currentSession, asset, placement);
        navigation.popTo('Editor');
      } else {
        const { session } = await workspace.createProject(getAssetTitle(asset));
        await addAssetToProject(session, asset);
        navigation.reset({ routes: [{ name: 'Library' }, { name: 'Editor' }] });
      }
    } catch (error) {
      unplacedAsset.current = asset;
      showError('placeAsset', error);
    }
  }

  async function importFrom(getFile: () => Promise<IncomingFile | null>) {
    const project = currentSession?.getProject();
    const hasAudio = Object.keys(project?.assets ?? {}).length > 0;
    const asset = await startJob(async options => {
      const incomingFile = await getFile();
      if (!options.signal.aborted) setFile(incomingFile);
      const sampleRate = hasAudio ? project?.sampleRate : undefined;
      return incomingFile && importFile(services, incomingFile, { ...options, sampleRate });
    });
    if (asset === null) resetJob();
    if (!asset) return;
    unplacedAsset.current = asset;
    if (placement) await placeAsset('current');
  }

  function restartFlow() {
    setFile(null);
    resetJob();
  }

  return {
    state,
    file,
    currentTitle: currentSession?.getProject().title,
    importFrom,
    placeAsset,
    restartFlow,
  };
}
