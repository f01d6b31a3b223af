import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Header } from '../../components/Header';
import { LeaveConfirmation } from '../../components/LeaveConfirmation';
import { Screen, ScrollContent } from '../../components/Screen';
import { Spinner } from '../../components/Spinner';
import { useKeepAwake } from '../../contexts/useKeepAwake';
import type { ScreenProps } from '../../navigation/routes';
import { AddressCard } from './AddressCard';
import { ServerProblem } from './ServerProblem';
import { UploadList } from './UploadList';
import { useUploadImport } from './useUploadImport';
import { useWifiTransfer } from './useWifiTransfer';

export function WifiTransferScreen({ navigation }: ScreenProps<'WifiTransfer'>) {
  const { t } = useTranslation('wifi');
  const transfer = useWifiTransfer();
  const server = useStore(transfer.store);
  const { uploads, waitingCount, importUpload } = useUploadImport(navigation, transfer.uploads);
  const isListening = server.status === 'listening';
  // Auto-lock would stop the server while the user is at the computer.
  useKeepAwake(isListening);

  function renderServer() {
    if (server.status === 'listening') {
      return <AddressCard host={server.host} accessCode={transfer.accessCode} />;
    }
    if (server.status === 'stopped') return <Spinner />;
    return <ServerProblem problem={server.status} transfer={transfer} />;
  }

  return (
    <Screen>
      <Header title={t('title')} />
      <ScrollContent gap={14}>
        {renderServer()}
        {(isListening || uploads.length > 0) && (
          <UploadList uploads={uploads} onImport={importUpload} />
        )}
      </ScrollContent>
      <LeaveConfirmation
        isRequired={waitingCount > 0}
        title={t('leaveTitle')}
        message={t('leaveMessage', { count: waitingCount })}
        confirmLabel={t('leave')}
      />
    </Screen>
  );
}
