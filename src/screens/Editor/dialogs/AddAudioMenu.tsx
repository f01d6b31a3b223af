import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MenuSheet, type MenuItem } from '../../../components/MenuSheet';
import { usePlaybackState } from '../../../contexts/playbackHooks';
import { useCommittedProject, useOpenProject } from '../../../contexts/ProjectContext';
import { formatPosition } from '../../../i18n/formatters';
import type { Track } from '../../../model/project';
import { hasAssets } from '../../../model/projectQueries';
import { appendTrack } from '../../../reducers/appendTrack';
import { chooseTrackName } from '../../../reducers/tracks';
import type { DialogProps } from './dialog';

/** The sources of a clip for `track`, or of a new track. */
export function AddAudioMenu({ track, onShowDialog, onClose }: DialogProps & { track?: Track }) {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const { session, playback } = useOpenProject();
  const canReuseAudio = useCommittedProject(hasAssets);
  const position = usePlaybackState(state => formatPosition(state.positionSec));
  const trackId = track?.id;

  function addEmptyTrack() {
    const name = chooseTrackName(session.getProject(), number => t('trackName', { number }));
    session.applyEdit('track.add', draft => appendTrack(draft, { name }));
  }

  const clipItems: MenuItem[] = [
    {
      icon: 'tray-arrow-down',
      label: t('importAudio'),
      onPress: () => {
        const startSec = playback.store.getState().positionSec;
        navigation.navigate('Import', { target: trackId ? { trackId, startSec } : 'newTrack' });
      },
    },
    {
      icon: 'waveform',
      label: t('reuseAudio'),
      isDisabled: !canReuseAudio,
      onPress: () => onShowDialog({ kind: 'chooseAsset', trackId }),
    },
  ];
  const newTrackItems: MenuItem[] = [
    {
      icon: 'microphone-outline',
      label: t('recordTake'),
      onPress: () => navigation.navigate('Recording'),
    },
    { icon: 'playlist-plus', label: t('emptyTrack'), onPress: addEmptyTrack },
  ];

  return (
    <MenuSheet
      title={track ? t('addClipTo', { track: track.name }) : t('addTrack')}
      subtitle={track && t('startsAt', { position })}
      items={track ? clipItems : [...clipItems, ...newTrackItems]}
      onClose={onClose}
    />
  );
}
