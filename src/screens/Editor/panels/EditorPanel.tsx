import { useTranslation } from 'react-i18next';
import { PlayDoneRow } from '../../../components/PlayDoneRow';
import { Sheet } from '../../../components/Sheet';
import { useProject } from '../../../contexts/ProjectContext';
import { listClips } from '../../../model/projectQueries';
import { useClipDescription } from '../useClipDescription';
import { CropControls } from './CropControls';
import { LoopControls } from './LoopControls';
import { MoveControls } from './MoveControls';
import { SoundControls } from './SoundControls';

const TITLE_KEYS = { crop: 'crop', move: 'move', sound: 'clipSound', loop: 'loopRegion' } as const;

export type PanelKind = keyof typeof TITLE_KEYS;

interface EditorPanelProps {
  kind: PanelKind;
  clipId: string | undefined;
  onClose: () => void;
}

/** Takes the toolbar's place and leaves the timeline live. Each change is applied at once. */
export function EditorPanel({ kind, clipId, onClose }: EditorPanelProps) {
  const { t } = useTranslation('editor');
  const clip = useProject(project => listClips(project).find(({ id }) => id === clipId));
  return (
    <Sheet
      title={t(TITLE_KEYS[kind])}
      subtitle={useClipDescription(kind === 'loop' ? undefined : clipId)}
      footer={<PlayDoneRow onDone={onClose} />}
      onClose={onClose}
    >
      {kind === 'loop' && <LoopControls clip={clip} />}
      {kind === 'crop' && clip && <CropControls clip={clip} />}
      {kind === 'move' && clip && <MoveControls clip={clip} />}
      {kind === 'sound' && clip && <SoundControls clip={clip} />}
    </Sheet>
  );
}
