import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useOpenProject } from '../contexts/ProjectContext';
import { IconButton } from './IconButton';

export function HistoryButtons() {
  const { t } = useTranslation();
  const { session } = useOpenProject();
  const canUndo = useStore(session.store, state => state.appliedSeq > 0);
  const canRedo = useStore(session.store, state => state.appliedSeq < state.lastSeq);
  return (
    <>
      <IconButton
        icon="undo"
        label={t('undo')}
        isDisabled={!canUndo}
        onPress={() => session.undoEdit()}
      />
      <IconButton
        icon="redo"
        label={t('redo')}
        isDisabled={!canRedo}
        onPress={() => session.redoEdit()}
      />
    </>
  );
}
