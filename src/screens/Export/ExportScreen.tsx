import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CancelJobButton } from '../../components/CancelJobButton';
import { Header } from '../../components/Header';
import { JobFailure } from '../../components/JobFailure';
import { JobProgress } from '../../components/JobProgress';
import { Card, Spacer } from '../../components/layout';
import { Screen, ScreenFooter, ScrollContent } from '../../components/Screen';
import { ShareButtons } from '../../components/ShareButtons';
import { SilentProjectMessage } from '../../components/SilentProjectMessage';
import { StatusMessage } from '../../components/StatusMessage';
import { Text } from '../../components/Text';
import { Waveform } from '../../components/Waveform';
import { useServices } from '../../contexts/AppContext';
import { useOpenProject, useProject } from '../../contexts/ProjectContext';
import { INTERRUPTED_JOB_STATE, useJob } from '../../contexts/useJob';
import { useMixPeaks } from '../../contexts/useMixPeaks';
import { formatDuration, useFormatters } from '../../i18n/formatters';
import { getProjectDurationSec, hasAudibleClip } from '../../model/projectQueries';
import type { ScreenProps } from '../../navigation/routes';
import { estimateByteCount } from '../../services/export/exportFormats';
import {
  createExportFileName,
  exportProject,
  getOutputDurationSec,
  type ExportedFile,
} from '../../services/export/exportProject';
import type { ExportSettings } from '../../services/storage/jobRecords';
import { ExportOptions } from './ExportOptions';

export function ExportScreen({ route }: ScreenProps<'Export'>) {
  const { t } = useTranslation(['export', 'common']);
  const { formatByteCount } = useFormatters();
  const services = useServices();
  const { session, playback } = useOpenProject();
  const project = useProject(visibleProject => visibleProject);
  const interruptedJob = route.params?.interruptedJob;
  const [settings, setSettings] = useState<ExportSettings>(
    interruptedJob ?? {
      format: 'm4a',
      sampleRate: project.sampleRate,
      bitrateKbps: 256,
      fileName: project.title,
    },
  );
  const { state, startJob, resetJob } = useJob<ExportedFile>(
    'exportProject',
    interruptedJob && INTERRUPTED_JOB_STATE,
  );
  const projectSec = getProjectDurationSec(project);
  const isAudible = hasAudibleClip(project);
  const peaks = useMixPeaks(settings.range ?? { startSec: 0, endSec: projectSec });
  const outputSec = getOutputDurationSec(project, settings.range);

  function startExport() {
    playback.pause();
    startJob(options => exportProject(services, session, settings, options));
  }

  function renderContent() {
    if (!isAudible) {
      return <SilentProjectMessage />;
    }
    switch (state.status) {
      case 'idle':
        return (
          <>
            <ExportOptions
              settings={settings}
              onChange={changes => setSettings({ ...settings, ...changes })}
            />
            <Spacer />
            <Card $gap={8}>
              <Waveform peaks={peaks} height={42} />
              <Text variant="footnote" color="textSecondary">
                {t('estimate', {
                  duration: formatDuration(outputSec),
                  size: formatByteCount(estimateByteCount(settings, outputSec)),
                })}
              </Text>
            </Card>
          </>
        );
      case 'running':
        return (
          <StatusMessage icon="export-variant" title={t('exporting')} message={t('keepOpen')}>
            <Card $gap={14}>
              <Waveform peaks={peaks} height={56} activeEnd={state.progress} />
              <JobProgress label={createExportFileName(settings)} fraction={state.progress} />
            </Card>
          </StatusMessage>
        );
      case 'done':
        return (
          <StatusMessage icon="check" color="green" title={t('doneTitle')}>
            <Card $gap={2}>
              <Text variant="headline">{state.result.name}</Text>
              <Text variant="footnote" color="textSecondary">
                {`${formatDuration(state.result.durationSec)} · ${formatByteCount(state.result.byteCount)}`}
              </Text>
              <Waveform peaks={peaks} height={56} />
            </Card>
            <Button label={t('exportAgain')} variant="text" onPress={resetJob} />
          </StatusMessage>
        );
      case 'failed':
        return (
          <JobFailure error={state.error} fallbackTitle={t('failed')} advice={t('failedAdvice')}>
            <Button label={t('common:retry')} variant="filled" onPress={startExport} />
            <Button label={t('changeOptions')} onPress={resetJob} />
          </JobFailure>
        );
    }
  }

  return (
    <Screen>
      <Header title={t('title')} subtitle={project.title} />
      <ScrollContent gap={16} hasFooter>
        {renderContent()}
      </ScrollContent>
      <ScreenFooter>
        {state.status === 'idle' && isAudible && (
          <Button label={t('title')} icon="export-variant" variant="filled" onPress={startExport} />
        )}
        {state.status === 'running' && <CancelJobButton onPress={resetJob} />}
        {state.status === 'done' && <ShareButtons file={state.result} />}
      </ScreenFooter>
    </Screen>
  );
}
