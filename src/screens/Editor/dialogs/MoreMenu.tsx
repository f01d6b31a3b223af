import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MenuSheet, type MenuItem } from '../../../components/MenuSheet';
import { useCommittedProject, useOpenProject } from '../../../contexts/ProjectContext';
import { createId } from '../../../model/id';
import type { Clip } from '../../../model/project';
import { getProjectDurationSec, listClips } from '../../../model/projectQueries';
import { deleteClip, duplicateClip, updateClip } from '../../../reducers/clips';
import { enableLoop } from '../loopRange';
import type { PanelKind } from '../panels/EditorPanel';
import { useClipDescription } from '../useClipDescription';

interface MoreMenuProps {
  clipId: string | undefined;
  onShowPanel: (panel: PanelKind) => void;
  onClose: () => void;
}

/** The actions on the selected clip, if any, then those on the project. */
export function MoreMenu({ clipId, onShowPanel, onClose }: MoreMenuProps) {
  const { t } = useTranslation(['editor', 'common']);
  const navigation = useNavigation();
  const { session, playback } = useOpenProject();
  const clip = useCommittedProject(project => listClips(project).find(({ id }) => id === clipId));
  const isSilent = useCommittedProject(getProjectDurationSec) === 0;

  const listClipItems = ({ id, mute }: Clip): MenuItem[] => [
    { icon: 'tune-variant', label: t('clipSound'), onPress: () => onShowPanel('sound') },
    { icon: 'cursor-move', label: t('move'), onPress: () => onShowPanel('move') },
    {
      icon: 'content-duplicate',
      label: t('common:duplicate'),
      onPress: () =>
        session.applyEdit('clip.duplicate', draft => duplicateClip(draft, id, createId())),
    },
    {
      icon: mute ? 'volume-high' : 'volume-off',
      label: t(mute ? 'unmuteClip' : 'muteClip'),
      onPress: () =>
        session.applyEdit('clip.mute', draft => updateClip(draft, id, { mute: !mute })),
    },
    {
      icon: 'delete-outline',
      label: t('deleteClip'),
      isDestructive: true,
      onPress: () => session.applyEdit('clip.delete', draft => deleteClip(draft, id)),
    },
  ];

  const projectItems: MenuItem[] = [
    {
      icon: 'repeat',
      label: t('loopRegion'),
      isDisabled: isSilent,
      startsGroup: clip !== undefined,
      onPress: () => {
        enableLoop(playback, session.getProject());
        onShowPanel('loop');
      },
    },
    {
      icon: 'bell-ring-outline',
      label: t('makeRingtone'),
      isDisabled: isSilent,
      onPress: () => navigation.navigate('Ringtone'),
    },
  ];

  return (
    <MenuSheet
      title={clip ? t('clip') : t('common:more')}
      subtitle={useClipDescription(clipId)}
      items={clip ? [...listClipItems(clip), ...projectItems] : projectItems}
      onClose={onClose}
    />
  );
}
