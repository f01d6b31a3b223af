import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast, useErrorToast } from '../components/Toast';
import { recoverTake } from '../services/recording/takes';
import { takeInterruptedJob } from '../services/storage/jobRecords';
import { useServices } from './AppContext';
import { useOpenProject } from './ProjectContext';

/** Each time the screen gains focus: recovers an unfinished take, and offers to retry a job. */
export function useInterruptedWork(): void {
  const { t } = useTranslation('recording');
  const services = useServices();
  const { session } = useOpenProject();
  const navigation = useNavigation();
  const showError = useErrorToast();

  useFocusEffect(
    useCallback(() => {
      async function resumeWork() {
        const { database } = services;
        const projectId = session.getProject().id;
        if (await recoverTake(services, session)) showToast(t('takeRecovered'));
        if (!navigation.isFocused()) return;
        const exportJob = await takeInterruptedJob(database, projectId, 'export');
        if (exportJob) return navigation.navigate('Export', { interruptedJob: exportJob });
        const separationJob = await takeInterruptedJob(database, projectId, 'separation');
        if (separationJob) navigation.navigate('Separation', { interruptedJob: separationJob });
      }
      resumeWork().catch(error => showError('resumeWork', error));
    }, [navigation, services, session, showError, t]),
  );
}
