import { Button } from '../../../components/Button';
import { Row } from '../../../components/layout';
import { PlayButton } from '../../../components/PlayButton';
import { Sheet, type SheetProps } from '../../../components/Sheet';
import { useOpenProject } from '../../../contexts/ProjectContext';
import type { ProjectRecipe } from '../../../reducers/history';
import { usePreview } from './usePreview';

interface EditPanelProps extends Omit<SheetProps, 'footer'> {
  /** The memoised edit that is previewed and applied, or null while there is nothing to apply. */
  recipe: ProjectRecipe | null;
  historyLabel: string;
  applyLabel: string;
  /** Project time of the notes that the edit changes. The default is to play from the playhead. */
  playFromSec?: number;
}

/** Playback starts this long before the edited notes, so that their attack is heard in context. */
const PRE_ROLL_SEC = 0.3;

/** A sheet whose edit is heard and drawn live. Apply is one undo step, and closing discards it. */
export function EditPanel(props: EditPanelProps) {
  const { recipe, historyLabel, applyLabel, playFromSec, ...sheetProps } = props;
  const { session, playback } = useOpenProject();
  usePreview(recipe);

  function startPlayback() {
    if (playFromSec !== undefined) playback.seek(playFromSec - PRE_ROLL_SEC);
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
