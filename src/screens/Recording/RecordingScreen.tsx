import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { Card } from '../../components/layout';
import { Screen, ScreenFooter, ScrollContent } from '../../components/Screen';
import { useSetting } from '../../contexts/AppContext';
import { useOpenProject } from '../../contexts/ProjectContext';
import { useKeepAwake } from '../../contexts/useKeepAwake';
import { formatDuration } from '../../i18n/formatters';
import type { ScreenProps } from '../../navigation/routes';
import { AccompanimentSheet } from './AccompanimentSheet';
import { InputMeter } from './InputMeter';
import { InputSheet } from './InputSheet';
import { LivePitch } from './LivePitch';
import { RecordButton } from './RecordButton';
import { isProblem, RecordingProblem } from './RecordingProblem';
import { SetupCard } from './SetupCard';
import { TakeClock } from './TakeClock';
import { useRecorder } from './useRecorder';
import { useRecordingSetup } from './useRecordingSetup';

export function RecordingScreen({ navigation }: ScreenProps<'Recording'>) {
  const { t } = useTranslation('recording');
  const { session, playback } = useOpenProject();
  const [startSec] = useState(playback.store.getState().positionSec);
  const [sheet, setSheet] = useState<'input' | 'accompaniment' | null>(null);
  const offsetMs = useSetting('recordingOffsetMs');
  const setup = useRecordingSetup();
  const { recorder, status, openInput } = useRecorder(setup.input.id, setup.monitoringEnabled);
  const isRecording = status.name === 'recording';
  useKeepAwake(isRecording);

  const isFinished = status.name === 'stopped' && status.reason === 'user';
  const hasTake = isFinished && status.takeSec > 0;
  useEffect(() => {
    if (hasTake) navigation.popTo('Editor');
  }, [hasTake, navigation]);

  function startTake() {
    if (status.name !== 'ready') openInput();
    const takeCount = session
      .getProject()
      .tracks.filter(track => track.kind === 'recording').length;
    recorder.startTake({
      startSec,
      trackName: t('takeName', { number: takeCount + 1 }),
      countInBars: setup.countInBars,
      latencyOffsetSec: offsetMs / 1000,
    });
  }

  return (
    <Screen>
      <Header title={t('title')} subtitle={t('subtitle', { position: formatDuration(startSec) })} />
      {isProblem(status) ? (
        <ScrollContent>
          <RecordingProblem status={status} onRetry={openInput} />
        </ScrollContent>
      ) : (
        <>
          <ScrollContent gap={10} hasFooter>
            <TakeClock recorder={recorder} />
            <Card $gap={10}>
              <LivePitch recorder={recorder} />
              <InputMeter recorder={recorder} />
            </Card>
            <SetupCard setup={setup} isRecording={isRecording} onShowSheet={setSheet} />
          </ScrollContent>
          <ScreenFooter>
            <RecordButton
              isRecording={isRecording}
              isBusy={status.name === 'starting' || status.name === 'saving'}
              onPress={isRecording ? () => recorder.stopRecorder('user') : startTake}
            />
          </ScreenFooter>
        </>
      )}
      {sheet === 'input' && <InputSheet setup={setup} onClose={() => setSheet(null)} />}
      {sheet === 'accompaniment' && (
        <AccompanimentSheet setup={setup} onClose={() => setSheet(null)} />
      )}
    </Screen>
  );
}
