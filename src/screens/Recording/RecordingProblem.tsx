import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { JobFailure } from '../../components/JobFailure';
import { StatusMessage } from '../../components/StatusMessage';
import { useServices } from '../../contexts/AppContext';
import { formatPosition } from '../../i18n/formatters';
import type { RecorderStatus } from '../../services/recording/Recorder';

export function isProblem(status: RecorderStatus): boolean {
  if (status.name === 'stopped') return status.reason !== 'user';
  return status.name === 'denied' || status.name === 'failed';
}

/** Explains a `status` for which `isProblem` is true. */
export function RecordingProblem({
  status,
  onRetry,
}: {
  status: RecorderStatus;
  onRetry: () => void;
}) {
  const { t } = useTranslation(['recording', 'common']);
  const { device } = useServices();
  const navigation = useNavigation();

  if (status.name === 'failed') {
    return (
      <JobFailure error={status.error} fallbackTitle={t('failed')} advice={t('failedAdvice')}>
        <Button label={t('common:retry')} variant="filled" onPress={onRetry} />
      </JobFailure>
    );
  }
  if (status.name === 'stopped') {
    const isStorageFull = status.reason === 'storageFull';
    return (
      <StatusMessage
        icon={isStorageFull ? 'harddisk-remove' : 'phone-paused-outline'}
        color="warning"
        title={t(isStorageFull ? 'storageFullTitle' : 'interruptedTitle')}
        message={
          status.takeSec > 0
            ? t('takeKept', { duration: formatPosition(status.takeSec) })
            : t('nothingRecorded')
        }
      >
        <Button label={t('backToEditor')} variant="filled" onPress={navigation.goBack} />
        <Button label={t('recordAgain')} onPress={onRetry} />
      </StatusMessage>
    );
  }
  return (
    <StatusMessage
      icon="microphone-off"
      color="warning"
      title={t('deniedTitle')}
      message={t('deniedMessage')}
    >
      <Button
        label={t('common:openSettings')}
        variant="filled"
        onPress={() => device.openAppSettings()}
      />
    </StatusMessage>
  );
}
