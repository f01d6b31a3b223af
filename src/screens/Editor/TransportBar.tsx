import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDerivedValue } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { AnimatedText } from '../../components/AnimatedText';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/layout';
import { PlayButton } from '../../components/PlayButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { usePlaybackState } from '../../contexts/playbackHooks';
import { useCommittedProject, useOpenProject } from '../../contexts/ProjectContext';
import { formatDuration, formatPosition } from '../../i18n/formatters';
import { getProjectDurationSec } from '../../model/projectQueries';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import { enableLoop } from './loopRange';
import type { PlayheadValues } from './usePlayhead';
import { useTrackLimit } from './useTrackLimit';

/** From this position the readout has no room for tenths. */
const HOUR_SEC = 3600;

export function TransportBar({ playhead }: { playhead: PlayheadValues }) {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const { session, playback } = useOpenProject();
  const { isNarrow, isLandscape } = useLayout();
  const runWithinTrackLimit = useTrackLimit();
  const durationSec = useCommittedProject(getProjectDurationSec);
  const isLoopEnabled = usePlaybackState(state => state.isLoopEnabled);
  const { timeSec } = playhead;
  const positionText = useDerivedValue(() =>
    timeSec.get() < HOUR_SEC ? formatPosition(timeSec.get()) : formatDuration(timeSec.get()),
  );
  const isSilent = durationSec === 0;

  function toggleLoop() {
    if (isLoopEnabled) playback.setProjectLoop(playback.store.getState().loopRange, false);
    else enableLoop(playback, session.getProject());
  }

  return (
    <Container $gap={isNarrow || isLandscape ? 4 : 14}>
      <Row $flex>
        <Column $flex>
          <AnimatedText text={positionText} />
          <Text
            variant="caption"
            color="textSecondary"
            aria-label={t('duration', { duration: formatDuration(durationSec) })}
            isTabular
          >
            {formatDuration(durationSec)}
          </Text>
        </Column>

        <IconButton
          icon="stop"
          label={t('stop')}
          isDisabled={isSilent}
          onPress={() => playback.stop()}
        />
      </Row>
      <PlayButton isDisabled={isSilent} />
      <Row $flex $justify="space-between">
        <IconButton
          icon="repeat"
          label={t('loop')}
          color={isLoopEnabled ? 'accent' : 'textSecondary'}
          background={isLoopEnabled ? 'surfaceRaised' : undefined}
          iconSize={22}
          isSelected={isLoopEnabled}
          isDisabled={isSilent}
          onPress={toggleLoop}
        />

        <RecordButton
          aria-label={t('record')}
          onPress={() => runWithinTrackLimit(() => navigation.navigate('Recording'))}
        >
          <RecordDot />
        </RecordButton>
      </Row>
    </Container>
  );
}

const Container = styled(Row)`
  padding: 10px ${SCREEN_MARGIN}px 0;
`;

const RecordButton = styled(Touchable)`
  width: 46px;
  height: 46px;
  align-items: center;
  justify-content: center;
  border: 1.5px solid ${({ theme }) => theme.colors.border};
  border-radius: 23px;
`;

const RecordDot = styled.View`
  width: 20px;
  height: 20px;
  border-radius: 10px;
  background-color: ${({ theme }) => theme.colors.danger};
`;
