import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast, useErrorToast } from '../../components/Toast';
import { useAppRuntime } from '../../contexts/AppContext';
import { createUniqueName } from '../../model/names';
import type { ProjectSummary } from '../../model/projectSummary';
import { createDemoProject } from '../../services/import/createDemoProject';
import { duplicateProject } from '../../services/storage/projectCatalogue';

export type ProjectActions = ReturnType<typeof useProjectActions>;

export function useProjectActions(projects: ProjectSummary[], refreshList: () => Promise<void>) {
  const { t } = useTranslation('library');
  const { services, workspace } = useAppRuntime();
  const navigation = useNavigation();
  const showError = useErrorToast();
  const isBusy = useRef(false);
  const [runningAction, setRunningAction] = useState<string | null>(null);

  const titles = projects.map(project => project.title);

  /** Ignores a second tap while an action runs. */
  async function runAction(name: string, action: () => Promise<unknown>) {
    if (isBusy.current) return;
    isBusy.current = true;
    setRunningAction(name);
    await action().catch(error => showError(name, error));
    isBusy.current = false;
    setRunningAction(null);
  }

  return {
    isCreatingDemo: runningAction === 'createDemoProject',
    openProject: (project: ProjectSummary, screen: 'Editor' | 'Ringtone') =>
      runAction('openProject', () =>
        workspace.openProject(project.id).then(
          () => navigation.navigate(screen),
          () => {
            showToast(t('openFailed'), 'error');
            return refreshList();
          },
        ),
      ),
    createProject: () =>
      runAction('createProject', async () => {
        await workspace.createUntitledProject(createUniqueName(t('untitled'), titles));
        navigation.navigate('Editor');
      }),
    createDemoProject: () =>
      runAction('createDemoProject', async () => {
        await createDemoProject(services, workspace, {
          title: t('demoTitle'),
          vocalTrack: t('demoVocalTrack'),
          pianoTrack: t('demoPianoTrack'),
        });
        navigation.navigate('Editor');
      }),
    renameProject: (project: ProjectSummary, title: string) =>
      runAction('renameProject', () =>
        workspace.renameProject(project.id, title).then(refreshList),
      ),
    duplicateProject: ({ id, title }: ProjectSummary) =>
      runAction('duplicateProject', async () => {
        await duplicateProject(
          services.database,
          id,
          createUniqueName(t('copyTitle', { title }), titles),
        );
        await refreshList();
      }),
    deleteProject: (project: ProjectSummary) =>
      runAction('deleteProject', () => workspace.deleteProject(project.id).finally(refreshList)),
  };
}
