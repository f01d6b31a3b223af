import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { HistoryButtons } from '../../components/HistoryButtons';
import { JobProgress } from '../../components/JobProgress';
import { Column } from '../../components/layout';
import { NotesIllustration } from '../../components/NotesIllustration';
import { Screen, ScrollContent } from '../../components/Screen';
import { StatusMessage } from '../../components/StatusMessage';
import { Text } from '../../components/Text';
import { useOpenProject } from '../../contexts/ProjectContext';
import { useKeepAwake } from '../../contexts/useKeepAwake';
import type { ClipLocation } from '../../model/projectQueries';
import { useLayout } from '../../theme/useLayout';
import { canSwitchMode, toggleClipMode } from './useModeSwitch';

function StatusScreen({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Screen>
      <Header title={title}>
        <HistoryButtons />
      </Header>
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}

export function AnalysingScreen({ track, clip, progress }: ClipLocation & { progress: number }) {
  const { t } = useTranslation(['notes', 'common']);
  const navigation = useNavigation();
  const { analyses } = useOpenProject();
  const { isLandscape } = useLayout();
  const { polyphonic } = clip.noteMap;
  useKeepAwake(true);

  function cancelAnalysis() {
    analyses.cancelAnalysis(clip.assetId, polyphonic);
    navigation.goBack();
  }

  return (
    <StatusScreen title={track.name}>
      <ProgressColumn $gap={20}>
        <Column $gap={16} $isCentered>
          <NotesIllustration scale={isLandscape ? 0.6 : 1} />
          <Text role="heading" variant="title">
            {t('analysing.title')}
          </Text>
        </Column>
        <JobProgress
          label={t(polyphonic ? 'analysing.chords' : 'analysing.voice')}
          fraction={progress}
        />
        <Button label={t('common:cancel')} onPress={cancelAnalysis} />
      </ProgressColumn>
    </StatusScreen>
  );
}

export function AnalysisFailedScreen({ track, clip }: ClipLocation) {
  const { t } = useTranslation(['notes', 'common']);
  const { analyses } = useOpenProject();
  return (
    <StatusScreen title={track.name}>
      <StatusMessage
        icon="alert-circle-outline"
        color="danger"
        title={t('failed.title')}
        message={t('failed.message')}
      >
        <Button
          variant="filled"
          label={t('common:retry')}
          onPress={() => analyses.requestAnalysis(clip, clip.noteMap.polyphonic)}
        />
      </StatusMessage>
    </StatusScreen>
  );
}

export function NoNotesScreen({ track, clip }: ClipLocation) {
  const { t } = useTranslation('notes');
  const navigation = useNavigation();
  const { session } = useOpenProject();
  const { polyphonic, notes } = clip.noteMap;
  // Stored notes are edits outside the clip's trim, which a switch would discard unseen.
  const offersOtherMode = canSwitchMode(track) && !notes?.length;
  return (
    <StatusScreen title={track.name}>
      <StatusMessage icon="music-note-off" title={t('empty.title')} message={t('empty.message')}>
        <Button variant="filled" label={t('backToTimeline')} onPress={navigation.goBack} />
        {offersOtherMode && (
          <Button
            label={t(polyphonic ? 'mode.useVoice' : 'mode.useChords')}
            onPress={() => toggleClipMode(session, clip)}
          />
        )}
      </StatusMessage>
    </StatusScreen>
  );
}

export function ClipRemovedScreen() {
  const { t } = useTranslation('notes');
  const navigation = useNavigation();
  return (
    <StatusScreen title={t('notes')}>
      <StatusMessage icon="undo" title={t('removed.title')} message={t('removed.message')}>
        <Button variant="filled" label={t('backToTimeline')} onPress={navigation.goBack} />
      </StatusMessage>
    </StatusScreen>
  );
}

const ProgressColumn = styled(Column)`
  flex-grow: 1;
  align-self: center;
  justify-content: center;
  width: 100%;
  max-width: 348px;
`;
