import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { useProject } from '../../contexts/ProjectContext';
import { formatPosition } from '../../i18n/formatters';
import { getMusicalContext } from '../../model/project';
import { getBeatSec } from '../../music/grid';
import type { Recorder } from '../../services/recording/Recorder';

/** The take's length, or the beats that remain of the count-in. */
export function TakeClock({ recorder }: { recorder: Recorder }) {
  const { t } = useTranslation('recording');
  const beatSec = useProject(project => getBeatSec(getMusicalContext(project)));
  const phase = useStore(recorder.store, ({ input }) => input.phase);
  const text = useStore(recorder.store, ({ input }) =>
    input.phase === 'counting'
      ? String(Math.max(1, Math.ceil(-input.elapsedSec / beatSec - 0.05)))
      : formatPosition(input.elapsedSec),
  );
  const colorByPhase = phase === 'ready' ? 'textSecondary' : 'textPrimary';
  return (
    <Row role="timer" $gap={12} $justify="center">
      {phase === 'recording' && <RecordingDot />}
      {phase === 'counting' && (
        <Text variant="headline" color="warning">
          {t('getReady')}
        </Text>
      )}
      <Text variant="display" color={phase === 'counting' ? 'warning' : colorByPhase} isTabular>
        {text}
      </Text>
    </Row>
  );
}

const RecordingDot = styled.View`
  width: 10px;
  height: 10px;
  border-radius: 5px;
  background-color: ${({ theme }) => theme.colors.danger};
`;
