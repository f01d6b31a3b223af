import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/Toast';
import { useAppRuntime } from '../../contexts/AppContext';
import type { ProjectSummary } from '../../model/projectSummary';
import { logFailure } from '../../services/diagnosticLog';
import { listProjects } from '../../services/storage/projectCatalogue';

export type ProjectListState =
  { status: 'loading' | 'failed' } | { status: 'ready'; projects: ProjectSummary[] };

/** Each return to the Library closes the open project and reads the list again. */
export function useProjectList() {
  const { t } = useTranslation('library');
  const { services, workspace } = useAppRuntime();
  const [listState, setListState] = useState<ProjectListState>({ status: 'loading' });

  const refreshList = useCallback(async () => {
    try {
      setListState({ status: 'ready', projects: await listProjects(services.database) });
    } catch (error) {
      logFailure('listProjects', error);
      setListState({ status: 'failed' });
    }
  }, [services]);

  useFocusEffect(
    useCallback(() => {
      workspace.closeProject().then(isSaved => {
        if (!isSaved) showToast(t('saveFailed'), 'error');
        return refreshList();
      });
    }, [refreshList, t, workspace]),
  );

  return { listState, refreshList };
}
