import { useTranslation } from 'react-i18next';
import { useCommittedProject, useOpenProject } from '../../../contexts/ProjectContext';
import type { Clip } from '../../../model/project';
import { moveClip, moveClipToTrack } from '../../../reducers/clips';
import { ShortcutChip, ShortcutRow, TimeControls } from './TimeControls';

export function MoveControls({ clip }: { clip: Clip }) {
  const { t } = useTranslation('editor');
  const { session } = useOpenProject();
  const tracks = useCommittedProject(project => project.tracks);
  const trackIndex = tracks.findIndex(track => track.clips.some(({ id }) => id === clip.id));
  const moveToTrack = (index: number) =>
    session.applyEdit('clip.move', draft => moveClipToTrack(draft, clip.id, tracks[index].id));
  return (
    <>
      <TimeControls
        edges={[{ edge: 'start', timeSec: clip.startSec }]}
        onChange={(_edge, timeSec) =>
          session.applyEdit('clip.move', draft => moveClip(draft, clip.id, timeSec))
        }
      />
      <ShortcutRow>
        <ShortcutChip
          icon="arrow-up"
          label={t('trackAbove')}
          disabled={trackIndex === 0}
          onPress={() => moveToTrack(trackIndex - 1)}
        />
        <ShortcutChip
          icon="arrow-down"
          label={t('trackBelow')}
          disabled={trackIndex === tracks.length - 1}
          onPress={() => moveToTrack(trackIndex + 1)}
        />
      </ShortcutRow>
    </>
  );
}
