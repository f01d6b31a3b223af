import type { SeparationProgress } from '@pitchloom/audio-engine';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CancelJobButton } from '../../components/CancelJobButton';
import { JobFailure } from '../../components/JobFailure';
import { ModalSheet } from '../../components/ModalSheet';
import { PlayDoneRow } from '../../components/PlayDoneRow';
import { StatusMessage } from '../../components/StatusMessage';
import { useServices } from '../../contexts/AppContext';
import { useOpenProject, useProject } from '../../contexts/ProjectContext';
import { INTERRUPTED_JOB_STATE, useJob } from '../../contexts/useJob';
import { formatDuration } from '../../i18n/formatters';
import { findClip, listClips } from '../../model/projectQueries';
import type { ScreenProps } from '../../navigation/routes';
import { separateClip, type Stems } from '../../services/separation/separateClip';
import { SeparationOptionsView } from './SeparationOptionsView';
import { SeparationProgressView } from './SeparationProgressView';
import { StemSwitches } from './StemSwitches';

const NO_PROGRESS: SeparationProgress = { fraction: 0, vocalsPeaks: [], backingPeaks: [] };

export function SeparationScreen({ navigation, route }: ScreenProps<'Separation'>) {
  const { t } = useTranslation(['separation', 'common']);
  const services = useServices();
  const { session, playback } = useOpenProject();
  const project = useProject(visibleProject => visibleProject);
  const { clipId = listClips(project)[0]?.id, interruptedJob } = route.params;
  const [job, setJob] = useState(interruptedJob ?? { clipId, karaokeEnabled: false });
  const [progress, setProgress] = useState(NO_PROGRESS);
  const { state, startJob, resetJob } = useJob<Stems<string>>(
    'separateClip',
    interruptedJob && INTERRUPTED_JOB_STATE,
  );
  const source = findClip(project, job.clipId);
  const sheetProps = { title: t('title'), onClose: navigation.goBack };

  if (!source) {
    return (
      <ModalSheet {...sheetProps}>
        <StatusMessage
          icon="music-note-plus"
          title={t('noClipTitle')}
          message={t('noClipMessage')}
        />
      </ModalSheet>
    );
  }

  function startSeparation() {
    playback.pause();
    setProgress(NO_PROGRESS);
    const trackNames = { vocals: t('vocals'), backing: t('backing') };
    startJob(({ signal }) =>
      separateClip(services, session, job, { trackNames, signal, onProgress: setProgress }),
    );
  }

  const sourceLabel = `${source.track.name} · ${formatDuration(source.clip.outSec - source.clip.inSec)}`;
  switch (state.status) {
    case 'idle':
      return (
        <ModalSheet
          {...sheetProps}
          subtitle={t('subtitle')}
          footer={<Button label={t('start')} variant="filled" onPress={startSeparation} />}
        >
          <SeparationOptionsView job={job} onChange={setJob} />
        </ModalSheet>
      );
    case 'running':
      return (
        <ModalSheet
          {...sheetProps}
          title={t('runningTitle')}
          subtitle={sourceLabel}
          footer={<CancelJobButton onPress={resetJob} />}
          onBackdropPress={() => {}}
        >
          <SeparationProgressView {...progress} />
        </ModalSheet>
      );
    case 'failed':
      return (
        <ModalSheet
          {...sheetProps}
          subtitle={sourceLabel}
          footer={<Button label={t('common:retry')} variant="filled" onPress={startSeparation} />}
        >
          <JobFailure error={state.error} fallbackTitle={t('failed')} advice={t('failedAdvice')} />
        </ModalSheet>
      );
    case 'done':
      return (
        <ModalSheet
          {...sheetProps}
          title={t('doneTitle')}
          subtitle={t('doneSubtitle')}
          footer={
            <PlayDoneRow onPlay={() => playback.playClip(source.clip)} onDone={navigation.goBack} />
          }
        >
          <StemSwitches trackIds={state.result} />
        </ModalSheet>
      );
  }
}
