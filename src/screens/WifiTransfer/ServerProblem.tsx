import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { StatusMessage } from '../../components/StatusMessage';
import type { WifiTransfer } from '../../services/wifi/WifiTransfer';

const APPEARANCES = {
  offline: { icon: 'wifi-off', color: 'warning' },
  denied: { icon: 'wifi-lock', color: 'warning' },
  failed: { icon: 'wifi-alert', color: 'danger' },
} as const;

interface ServerProblemProps {
  problem: keyof typeof APPEARANCES;
  transfer: WifiTransfer;
}

export function ServerProblem({ problem, transfer }: ServerProblemProps) {
  const { t } = useTranslation(['wifi', 'common']);
  const texts = { title: t(`${problem}.title`), message: t(`${problem}.message`) };
  if (problem === 'offline') return <StatusMessage {...APPEARANCES.offline} {...texts} />;
  return (
    <StatusMessage {...APPEARANCES[problem]} {...texts}>
      {problem === 'denied' && (
        <Button
          label={t('common:openSettings')}
          variant="filled"
          onPress={() => transfer.openPermissionSettings()}
        />
      )}
      <Button
        label={t('common:retry')}
        variant={problem === 'denied' ? 'outlined' : 'filled'}
        onPress={() => transfer.retryStart()}
      />
    </StatusMessage>
  );
}
