import type { MixExcerpt } from '@pitchloom/audio-engine';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { JobFailure } from '../../components/JobFailure';
import { JobProgress } from '../../components/JobProgress';
import { Row } from '../../components/layout';
import { PlayButton } from '../../components/PlayButton';
import { Screen, ScreenFooter, ScrollContent } from '../../components/Screen';
import { SilentProjectMessage } from '../../components/SilentProjectMessage';
import { StatusMessage } from '../../components/StatusMessage';
import { useServices } from '../../contexts/AppContext';
import { useOpenProject } from '../../contexts/ProjectContext';
import { useJob } from '../../contexts/useJob';
import { hasAudibleClip } from '../../model/projectQueries';
import { createRingtone, type Ringtone } from '../../services/export/createRingtone';
import { ExcerptEditor } from './ExcerptEditor';
import { createInitialRange, getRangeLimits } from './ringtoneRange';
import { RingtoneResult } from './RingtoneResult';

export function RingtoneScreen() {
  const { t } = useTranslation(['ringtone', 'common', 'export']);
  const services = useServices();
  const { session, playback } = useOpenProject();
  const project = session.getProject();
  const limits = getRangeLimits(project);
  const [excerpt, setExcerpt] = useState<MixExcerpt>(() => {
    const { loopRange, positionSec } = playback.store.getState();
    return {
      range: createInitialRange(limits, loopRange, positionSec),
      fadeInSec: 0.5,
      fadeOutSec: 2,
    };
  });
  const { state, startJob, resetJob } = useJob<Ringtone>('createRingtone');
  const startRingtone = () =>
    startJob(options => createRingtone(services, project, excerpt, options));
  const isAudible = hasAudibleClip(project);
  const isEditing = isAudible && state.status === 'idle';

  return (
    <Screen>
      <Header title={t('title')} subtitle={project.title} />
      <ScrollContent hasFooter>
        {!isAudible && <SilentProjectMessage />}
        {isEditing && (
          <ExcerptEditor
            excerpt={excerpt}
            limits={limits}
            onChange={changes => setExcerpt(current => ({ ...current, ...changes }))}
          />
        )}
        {state.status === 'running' && (
          <StatusMessage icon="bell-ring-outline" title={t('rendering')}>
            <JobProgress label={project.title} fraction={state.progress} />
            <Button label={t('common:cancel')} onPress={resetJob} />
          </StatusMessage>
        )}
        {state.status === 'failed' && (
          <JobFailure error={state.error} fallbackTitle={t('failed')} advice={t('failedAdvice')}>
            <Button label={t('common:retry')} variant="filled" onPress={startRingtone} />
            <Button label={t('export:changeOptions')} onPress={resetJob} />
          </JobFailure>
        )}
        {state.status === 'done' && <RingtoneResult ringtone={state.result} />}
      </ScrollContent>
      <ScreenFooter>
        {isEditing && (
          <Row $gap={10}>
            <PlayButton isSecondary />
            <Button
              label={t(services.ringtones.isSupported ? 'setRingtone' : 'createRingtone')}
              icon="bell-ring-outline"
              variant="filled"
              isFlexible
              onPress={startRingtone}
            />
          </Row>
        )}
      </ScreenFooter>
    </Screen>
  );
}
