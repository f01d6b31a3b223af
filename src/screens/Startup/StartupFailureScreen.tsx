import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StatusMessage } from '../../components/StatusMessage';

export function StartupFailureScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <StatusMessage
        icon="database-alert-outline"
        color="danger"
        title={t('startupFailedTitle')}
        message={t('startupFailedMessage')}
      >
        <Button label={t('retry')} variant="filled" onPress={onRetry} />
      </StatusMessage>
    </Screen>
  );
}
