import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { JobFailure } from '../../components/JobFailure';
import { JobProgress } from '../../components/JobProgress';
import { ModalSheet } from '../../components/ModalSheet';
import type { ScreenProps } from '../../navigation/routes';
import { getErrorCode } from '../../services/AppError';
import { FileCard } from './FileCard';
import { RouteGrid } from './RouteGrid';
import { useImportFlow } from './useImportFlow';

const CODES_WITH_ADVICE = ['unreadable', 'no-audio', 'too-long', 'too-large'] as const;

export function ImportScreen(props: ScreenProps<'Import'>) {
  const { navigation } = props;
  const { t } = useTranslation(['import', 'common']);
  const { state, file, currentTitle, importFrom, placeAsset, restartFlow } = useImportFlow(props);
  const sheetProps = { title: t('title'), onClose: navigation.goBack };
  const busySheetProps = { ...sheetProps, onBackdropPress: () => {} };

  if (state.status === 'running') {
    const footer = <Button label={t('common:cancel')} onPress={restartFlow} />;
    return (
      <ModalSheet {...busySheetProps} footer={footer}>
        {file && <FileCard name={file.name} />}
        <JobProgress label={t(file ? 'importing' : 'copying')} fraction={state.progress} />
      </ModalSheet>
    );
  }

  if (state.status === 'failed') {
    const adviceKey = CODES_WITH_ADVICE.find(code => code === getErrorCode(state.error)) ?? 'other';
    const footer = <Button label={t('chooseAnother')} variant="filled" onPress={restartFlow} />;
    return (
      <ModalSheet {...sheetProps} subtitle={file?.name} footer={footer}>
        <JobFailure
          error={state.error}
          fallbackTitle={t('failed')}
          advice={t(`advice.${adviceKey}`)}
        />
      </ModalSheet>
    );
  }

  if (state.status === 'done' && state.result) {
    const hasCurrentProject = currentTitle !== undefined;
    const footer = (
      <>
        {hasCurrentProject && (
          <Button
            label={t('addToCurrent')}
            icon="playlist-plus"
            variant="filled"
            onPress={() => placeAsset('current')}
          />
        )}
        <Button
          label={t('newProject')}
          icon="plus"
          variant={hasCurrentProject ? 'outlined' : 'filled'}
          onPress={() => placeAsset('new')}
        />
      </>
    );
    const subtitle = hasCurrentProject
      ? t('destinationSubtitle', { title: currentTitle })
      : t('importedSubtitle');
    return (
      <ModalSheet {...busySheetProps} subtitle={subtitle} footer={footer}>
        <FileCard name={state.result.originalName} asset={state.result} />
      </ModalSheet>
    );
  }

  if (file) {
    const footer = (
      <Button
        label={t('importFile')}
        icon="tray-arrow-down"
        variant="filled"
        onPress={() => importFrom(async () => file)}
      />
    );
    return (
      <ModalSheet {...busySheetProps} subtitle={t('receivedSubtitle')} footer={footer}>
        <FileCard name={file.name} />
      </ModalSheet>
    );
  }

  return (
    <ModalSheet {...sheetProps} subtitle={t('subtitle')}>
      <RouteGrid onPick={importFrom} onWifiTransfer={() => navigation.replace('WifiTransfer')} />
    </ModalSheet>
  );
}
