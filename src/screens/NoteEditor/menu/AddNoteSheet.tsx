import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/layout';
import { ModalSheet } from '../../../components/ModalSheet';
import { Stepper } from '../../../components/Stepper';
import { Text } from '../../../components/Text';
import { useMusicNames } from '../../../contexts/useMusicNames';
import { formatPosition } from '../../../i18n/formatters';
import { clampNumber } from '../../../model/limits';
import { findMinimum } from '../../../music/search';
import { useNoteEditor } from '../NoteEditorContext';
import { useFocusSec } from '../useFocusSec';
import { ADDED_PITCH_RANGE, useNoteCommands } from '../useNoteCommands';

/** The button equivalent of tapping a missed note: it is added at the selection or the playhead. */
export function AddNoteSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('notes');
  const { formatPitch } = useMusicNames();
  const { boxes, selectedBoxes } = useNoteEditor();
  const { addNoteAt } = useNoteCommands();
  const { min, max } = ADDED_PITCH_RANGE;
  const getFocusSec = useFocusSec();
  const [timeSec] = useState(getFocusSec);
  const [pitch, setPitch] = useState(() => {
    const nearestBox =
      selectedBoxes[0] ?? findMinimum(boxes, box => Math.abs(box.startSec - timeSec));
    return clampNumber(Math.round(nearestBox.pitch), min, max);
  });
  const name = formatPitch(pitch);

  function addNote() {
    onClose();
    addNoteAt(timeSec, pitch);
  }

  return (
    <ModalSheet
      title={t('repair.add')}
      subtitle={t('addNote.position', { position: formatPosition(timeSec) })}
      footer={<Button variant="filled" label={t('addNote.apply', { name })} onPress={addNote} />}
      onClose={onClose}
    >
      <Stepper
        label={t('parameters.pitch')}
        canDecrease={pitch > min}
        canIncrease={pitch < max}
        onStep={direction => setPitch(pitch + direction)}
      >
        <Column $flex>
          <Text aria-live="polite" variant="largeTitle" align="center">
            {name}
          </Text>
        </Column>
      </Stepper>
    </ModalSheet>
  );
}
