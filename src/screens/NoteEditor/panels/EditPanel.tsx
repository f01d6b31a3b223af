import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/layout';
import { PlayButton } from '../../../components/PlayButton';
import { Sheet, type SheetProps } from '../../../components/Sheet';
import { useOpenProject } from '../../../contexts/ProjectContext';
import type { ProjectRecipe } from '../../../reducers/history';
import { usePlayFromView } from '../controls/usePlayFromView';
import { useNoteEditor } from '../NoteEditorContext';
import { usePreview } from './usePreview';

interface EditPanelProps extends Omit<SheetProps, 'footer'> {
  /** The memoised edit that is previewed and applied, or null while there is nothing to apply. */
  recipe: ProjectRecipe | null;
  historyLabel: string;
  applyLabel: string;
  /** Project time of the notes that the edit changes. The default is to play what is in view. */
  playFromSec?: number;
  /** For an edit of the selection, or of all notes without one. Adds a button that clears it. */
  followsSelection?: boolean;
}

/** Playback starts this long before the edited notes, so that their attack is heard in context. */
const PRE_ROLL_SEC = 0.3;

/** A sheet whose edit is heard and drawn live. Apply is one undo step, and closing discards it. */
export function EditPanel(props: EditPanelProps) {
  const { recipe, historyLabel, applyLabel, playFromSec, followsSelection, ...sheetProps } = props;
  const { t } = useTranslation('panels');
  const { session, playback } = useOpenProject();
  const { selectedNoteIds, selectNotes } = useNoteEditor();
  const playFromView = usePlayFromView();
  usePreview(recipe);

  function startPlayback() {
    if (playFromSec === undefined) return playFromView();
    playback.seek(playFromSec - PRE_ROLL_SEC);
    playback.play();
  }

  function applyRecipe() {
    if (recipe) session.applyEdit(historyLabel, recipe);
    props.onClose();
  }

  return (
    <Sheet
      {...sheetProps}
      footer={
        <Row $gap={10}>
          <PlayButton isSecondary onPlay={startPlayback} />
          {followsSelection && selectedNoteIds.size > 0 && (
            <Button label={t('useAllNotes')} onPress={() => selectNotes(new Set())} />
          )}
          <Button
            variant="filled"
            isFlexible
            label={applyLabel}
            isDisabled={!recipe}
            onPress={applyRecipe}
          />
        </Row>
      }
    />
  );
}
