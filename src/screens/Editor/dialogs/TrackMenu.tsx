import { useTranslation } from 'react-i18next';
import { MenuSheet } from '../../../components/MenuSheet';
import { useCommittedProject, useOpenProject } from '../../../contexts/ProjectContext';
import type { Track } from '../../../model/project';
import { deleteTrack, moveTrack } from '../../../reducers/tracks';
import type { DialogProps } from './dialog';

export function TrackMenu({ track, onShowDialog, onClose }: DialogProps & { track: Track }) {
  const { t } = useTranslation(['editor', 'common']);
  const { session } = useOpenProject();
  const tracks = useCommittedProject(project => project.tracks);
  const trackId = track.id;
  const index = tracks.indexOf(track);
  const moveTo = (targetIndex: number) =>
    session.applyEdit('track.move', draft => moveTrack(draft, trackId, targetIndex));

  return (
    <MenuSheet
      title={track.name}
      subtitle={t('clipCount', { count: track.clips.length })}
      onClose={onClose}
      items={[
        {
          icon: 'plus',
          label: t('addClip'),
          onPress: () => onShowDialog({ kind: 'addAudio', trackId }),
        },
        {
          icon: 'pencil-outline',
          label: t('common:rename'),
          onPress: () => onShowDialog({ kind: 'renameTrack', trackId }),
        },
        {
          icon: 'arrow-up',
          label: t('moveUp'),
          isDisabled: index === 0,
          onPress: () => moveTo(index - 1),
        },
        {
          icon: 'arrow-down',
          label: t('moveDown'),
          isDisabled: index === tracks.length - 1,
          onPress: () => moveTo(index + 1),
        },
        {
          icon: 'delete-outline',
          label: t('deleteTrack'),
          isDestructive: true,
          onPress: () => session.applyEdit('track.delete', draft => deleteTrack(draft, trackId)),
        },
      ]}
    />
  );
}
