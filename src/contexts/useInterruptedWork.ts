import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast, useErrorToast } from '../components/Toast';
import { recoverTake } from '../services/recording/takes';
import { takeInterruptedJob } from '../services/storage/jobRecords';
import { useServices } from './AppContext';
import { useOpenProject } from './ProjectContext';

/** Once per opened project: recovers an unfinished take, and offers to retry an unfinished job. */
export function useInterruptedWork(): void {
  const { t } = useTranslation('recording');
  const services = useServices();
  const { session } = useOpenProject();
  const navigation = useNavigation();
  const showError = useErrorToast();

  const resumeWork = useEffectEvent(async () => {
    try {
      const projectId = session.getProject().id;
      if (await recoverTake(services, session)) showToast(t('takeRecovered'));
      const exportJob = await takeInterruptedJob(services.database, projectId, 'export');
      if (exportJob) navigation.navigate('Export', { interruptedJob: exportJob });
      const separationJob = await takeInterruptedJob(services.database, projectId, 'separation');
      if (separationJob) navigation.navigate('Separation', { interruptedJob: separationJob });
    } catch (error) {
      showError('resumeWork', error);
    }
  });
  useEffect(() => {
    resumeWork();
  }, []);
}
