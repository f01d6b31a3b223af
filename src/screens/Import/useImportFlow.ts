import { useEffect, useRef, useState } from 'react';
import { useErrorToast } from '../../components/Toast';
import { useAppRuntime } from '../../contexts/AppContext';
import { useJob } from '../../contexts/useJob';
import type { AudioAsset } from '../../model/asset';
import { hasAssets } from '../../model/projectQueries';
import type { ScreenProps } from '../../navigation/routes';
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
  const target = route.params?.target;

  useEffect(
    () => () => {
      if (!unplacedAsset.current) return;
      deleteAssetFiles(services, unplacedAsset.current.fileUri).catch(error =>
        logFailure('deleteAssetFiles', error),
      );
    },
    [services],
  );

  function openDestination(asset: AudioAsset, projectId: string | undefined) {
    return projectId
      ? workspace.openProject(projectId)
      : workspace.createProject(getAssetTitle(asset));
  }

  function showEditor(isSameProject: boolean) {
    const hasEditor = navigation.getState().routes.some(({ name }) => name === 'Editor');
    if (isSameProject && hasEditor) navigation.popTo('Editor');
    else navigation.reset({ routes: [{ name: 'Library' }, { name: 'Editor' }] });
  }

  /** Adds the imported audio to the project with `projectId`, or else to a new one. */
  async function placeAsset(projectId?: string) {
    const asset = unplacedAsset.current;
    if (!asset) return;
    unplacedAsset.current = null;
    try {
      const openProject = workspace.getOpenProject();
      const isSameProject =
        openProject !== null && openProject.session.getProject().id === projectId;
      const { session } = isSameProject ? openProject : await openDestination(asset, projectId);
      await addAssetToProject(session, asset, target === 'newTrack' ? undefined : target);
      showEditor(isSameProject);
    } catch (error) {
      unplacedAsset.current = asset;
      showError('placeAsset', error);
    }
  }

  async function importFrom(getFile: () => Promise<IncomingFile | null>) {
    const project = workspace.getOpenProject()?.session.getProject();
    const sampleRate = project && hasAssets(project) ? project.sampleRate : undefined;
    const asset = await startJob(async options => {
      const incomingFile = await getFile();
      if (!options.signal.aborted) setFile(incomingFile);
      return incomingFile && importFile(services, incomingFile, { ...options, sampleRate });
    });
    if (asset === null) resetJob();
    if (!asset) return;
    unplacedAsset.current = asset;
    if (target) await placeAsset(project?.id);
  }

  function restartFlow() {
    setFile(null);
    resetJob();
  }

  return {
    state,
    file,
    importFrom,
    placeAsset,
    restartFlow,
  };
}
