import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Button } from '../../../components/Button';
import { Column, Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { getNoteIds } from '../../../music/noteRanges';
import { useNoteEditor } from '../NoteEditorContext';
import { useNoteStepping } from '../useNoteStepping';

/** What the inspector offers while no note is selected. */
export function NextSteps() {
  const { t } = useTranslation('notes');
  const { shownNotes, polyphonic, reviewQueue, selectNotes } = useNoteEditor();
  const { stepThroughQueue } = useNoteStepping();
  return (
    <Container $gap={6}>
      <Text variant="footnote" color="textSecondary" numberOfLines={1} adjustsFontSizeToFit>
        {t(polyphonic ? 'nextSteps.chords' : 'nextSteps.voice')}
      </Text>
      <Row $gap={10}>
        <Button
          label={t('nextSteps.selectAll')}
          isFlexible
          onPress={() => selectNotes(getNoteIds(shownNotes))}
        />
        <Button
          label={
            reviewQueue.isOffPitchOnly
              ? t('nextSteps.check', { count: reviewQueue.notes.length })
              : t('nextSteps.firstNote')
          }
          isFlexible
          onPress={() => stepThroughQueue(1)}
        />
      </Row>
    </Container>
  );
}

const Container = styled(Column)`
  flex-grow: 1;
  justify-content: space-between;
  padding-bottom: 4px;
`;
