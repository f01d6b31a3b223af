import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Badge } from '../../../components/Badge';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { useNoteEditor } from '../NoteEditorContext';
import { useNoteStepping } from '../useNoteStepping';
import { useSelectionSummary } from '../useSelectionSummary';

/** Previous and next step through the off-pitch notes, and through all once none is off. */
function ReviewStepper({ noteId }: { noteId: string }) {
  const { t } = useTranslation('notes');
  const { isNarrow, isLandscape } = useLayout();
  const queue = useNoteEditor().reviewQueue;
  const { stepThroughQueue } = useNoteStepping();
  const total = queue.notes.length;
  const position = queue.notes.findIndex(note => note.id === noteId) + 1;
  const isSpelledOut = queue.isOffPitchOnly && !isNarrow && !isLandscape;
  const positionText = t(isSpelledOut ? 'review.positionToCheck' : 'review.position', {
    position,
    total,
  });
  return (
    <Trailing>
      <IconButton
        icon="chevron-left"
        label={t('review.previous')}
        onPress={() => stepThroughQueue(-1)}
      />
      <Position variant="footnote" color="textSecondary" isTabular numberOfLines={1}>
        {position > 0 ? positionText : t('review.remaining', { total })}
      </Position>
      <IconButton
        icon="chevron-right"
        label={t('review.next')}
        onPress={() => stepThroughQueue(1)}
      />
    </Trailing>
  );
}

/** The name and tuning of the selected note, or the count of the selected notes or of all. */
export function SummaryRow() {
  const { t } = useTranslation('notes');
  const { selectedBoxes, selectNotes } = useNoteEditor();
  const { title, status, statusColor } = useSelectionSummary();
  const isOneNote = selectedBoxes.length === 1;
  return (
    <Container aria-live="polite" $gap={8}>
      <Title role="heading" variant={isOneNote ? 'largeTitle' : 'title'} numberOfLines={1}>
        {title}
      </Title>
      <Badge label={status} color={statusColor} />
      {isOneNote && <ReviewStepper noteId={selectedBoxes[0].note.id} />}
      {selectedBoxes.length > 1 && (
        <Trailing>
          <IconButton
            icon="close"
            label={t('select.none')}
            color="textSecondary"
            onPress={() => selectNotes(new Set())}
          />
        </Trailing>
      )}
    </Container>
  );
}

const Container = styled(Row)`
  min-height: ${MIN_TOUCH_SIZE}px;
`;

const Title = styled(Text)`
  flex-shrink: 0;
`;

const Trailing = styled(Row)`
  flex: 1;
  justify-content: flex-end;
  margin: 0 -4px 0 -12px;
`;

const Position = styled(Text)`
  margin: 0 -6px;
  pointer-events: none;
`;
