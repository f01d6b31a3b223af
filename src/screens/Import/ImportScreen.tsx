import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CancelJobButton } from '../../components/CancelJobButton';
import { JobFailure } from '../../components/JobFailure';
import { JobProgress } from '../../components/JobProgress';
import { ModalSheet } from '../../components/ModalSheet';
import type { ScreenProps } from '../../navigation/routes';
import { getErrorCode } from '../../services/AppError';
import { DestinationButtons } from './DestinationButtons';
import { FileCard } from './FileCard';
import { RouteGrid } from './RouteGrid';
import { useCurrentProject } from './useCurrentProject';
import { useImportFlow } from './useImportFlow';

const CODES_WITH_ADVICE = ['unreadable', 'no-audio', 'too-long', 'too-large'] as const;

export function ImportScreen(props: ScreenProps<'Import'>) {
  const { navigation } = props;
  const { t } = useTranslation('import');
  const { state, file, importFrom, placeAsset, restartFlow } = useImportFlow(props);
  const currentProject = useCurrentProject();
  const hasTarget = props.route.params?.target !== undefined;
  const sheetProps = { title: t('title'), onClose: navigation.goBack };
  const busySheetProps = { ...sheetProps, onBackdropPress: () => {} };

  if (state.status === 'running') {
    const footer = <CancelJobButton onPress={restartFlow} />;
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
    const footer = <DestinationButtons currentProject={currentProject} onChoose={placeAsset} />;
    const subtitle = currentProject
      ? t('destinationSubtitle', { title: currentProject.title })
      : t('importedSubtitle');
    return (
      <ModalSheet
        {...busySheetProps}
        subtitle={hasTarget ? undefined : subtitle}
        footer={!hasTarget && footer}
      >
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
