import { useTranslation } from 'react-i18next';
import { usePlaybackState } from '../../../contexts/playbackHooks';
import { useCommittedProject, useOpenProject } from '../../../contexts/ProjectContext';
import type { Clip } from '../../../model/project';
import { getAsset, getClipEndSec } from '../../../model/projectQueries';
import { canCropClip, cropClip, restoreClipLength, trimClip } from '../../../reducers/clips';
import { ShortcutChip, ShortcutRow, TimeControls } from './TimeControls';

export function CropControls({ clip }: { clip: Clip }) {
  const { t } = useTranslation('editor');
  const { session } = useOpenProject();
  const loop = usePlaybackState(state => (state.isLoopEnabled ? state.loopRange : null));
  const assetSec = useCommittedProject(project => getAsset(project, clip.assetId).durationSec);
  return (
    <>
      <TimeControls
        edges={[
          { edge: 'start', timeSec: clip.startSec },
          { edge: 'end', timeSec: getClipEndSec(clip) },
        ]}
        onChange={(edge, timeSec) =>
          session.applyEdit('clip.trim', draft => trimClip(draft, clip.id, edge, timeSec))
        }
      />
      <ShortcutRow>
        <ShortcutChip
          icon="repeat"
          label={t('cropToLoop')}
          disabled={!loop || !canCropClip(clip, loop.startSec, loop.endSec)}
          onPress={() =>
            loop &&
            session.applyEdit('clip.crop', draft =>
              cropClip(draft, clip.id, loop.startSec, loop.endSec),
            )
          }
        />
        <ShortcutChip
          icon="restore"
          label={t('restoreLength')}
          disabled={clip.inSec === 0 && clip.outSec === assetSec}
          onPress={() => session.applyEdit('clip.trim', draft => restoreClipLength(draft, clip.id))}
        />
      </ShortcutRow>
    </>
  );
}
