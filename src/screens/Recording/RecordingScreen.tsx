import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Card } from '../../components/layout';
import { Screen, ScreenFooter, ScrollContent } from '../../components/Screen';
import { useSetting } from '../../contexts/AppContext';
import { useOpenProject } from '../../contexts/ProjectContext';
import { useKeepAwake } from '../../contexts/useKeepAwake';
import { formatPosition } from '../../i18n/formatters';
import { chooseTrackName } from '../../reducers/tracks';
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
import { useReturnToEditor } from './useReturnToEditor';

export function RecordingScreen() {
  const { t } = useTranslation('recording');
  const { session, playback } = useOpenProject();
  const [startSec, setStartSec] = useState(playback.store.getState().positionSec);
  const [sheet, setSheet] = useState<'input' | 'accompaniment' | null>(null);
  const offsetMs = useSetting('recordingOffsetMs');
  const setup = useRecordingSetup();
  const { recorder, status, openInput } = useRecorder(setup.input.id, setup.monitoringEnabled);
  const isRecording = status.name === 'recording';
  const isBusy = status.name === 'starting' || status.name === 'saving';
  useKeepAwake(isRecording);
  useReturnToEditor(recorder, status);

  function startTake() {
    if (status.name !== 'ready') openInput();
    const project = session.getProject();
    const takeCount = project.tracks.filter(track => track.kind === 'recording').length;
    recorder.startTake({
      startSec,
      trackName: chooseTrackName(project, number => t('takeName', { number }), takeCount + 1),
      countInBars: setup.countInBars,
      latencyOffsetSec: offsetMs / 1000,
    });
  }

  /** A stop during the count-in leaves the screen open, so the meter needs the input again. */
  async function stopTake() {
    await recorder.stopRecorder('user');
    const result = recorder.store.getState().status;
    if (result.name === 'stopped' && result.takeSec === 0) openInput();
  }

  return (
    <Screen>
      <Header title={t('title')} subtitle={t('subtitle', { position: formatPosition(startSec) })}>
        {startSec > 0 && (
          <IconButton
            icon="skip-previous"
            label={t('startAtBeginning')}
            color="accent"
            isDisabled={isRecording || isBusy}
            onPress={() => setStartSec(0)}
          />
        )}
      </Header>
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
              isBusy={isBusy}
              onPress={isRecording ? stopTake : startTake}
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
