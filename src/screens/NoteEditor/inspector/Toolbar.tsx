import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Row } from '../../../components/layout';
import { PlayButton } from '../../../components/PlayButton';
import { ToolbarButton } from '../../../components/ToolbarButton';
import { usePlayFromView } from '../controls/usePlayFromView';
import { useNoteEditor } from '../NoteEditorContext';
import { useFocusSec } from '../useFocusSec';
import { useNoteCommands } from '../useNoteCommands';

export function Toolbar() {
  const { t } = useTranslation('notes');
  const getFocusSec = useFocusSec();
  const { clip, polyphonic, chords, updateUi } = useNoteEditor();
  const { canSplit, canMerge, splitSelection, requestMerge } = useNoteCommands();
  const playFromView = usePlayFromView();

  function openRevoice() {
    const timeSec = getFocusSec();
    const ownChords = chords.filter(chord => chord.clipId === clip.id);
    const segment =
      ownChords.find(chord => chord.endSec > timeSec) ?? ownChords[ownChords.length - 1];
    updateUi({ panel: { name: 'revoice', segment } });
  }

  return (
    <Container>
      <Row $flex>
        <ToolbarButton
          icon="auto-fix"
          label={t('tools.tune')}
          onPress={() => updateUi({ panel: { name: 'tune' } })}
        />
        <ToolbarButton
          icon="metronome"
          label={t('tools.timing')}
          onPress={() => updateUi({ panel: { name: 'timing' } })}
        />
      </Row>
      <PlayButton onPlay={playFromView} />
      <Row $flex>
        {polyphonic ? (
          <ToolbarButton icon="piano" label={t('tools.revoice')} onPress={openRevoice} />
        ) : (
          <ToolbarButton
            icon="account-multiple-outline"
            label={t('tools.harmony')}
            onPress={() => updateUi({ panel: { name: 'harmony' } })}
          />
        )}
        {canMerge ? (
          <ToolbarButton icon="set-merge" label={t('tools.merge')} onPress={requestMerge} />
        ) : (
          <ToolbarButton
            icon="content-cut"
            label={t('tools.split')}
            isDisabled={!canSplit}
            onPress={splitSelection}
          />
        )}
      </Row>
    </Container>
  );
}

const Container = styled(Row)`
  gap: 6px;
  padding: 8px 4px 0;
`;
