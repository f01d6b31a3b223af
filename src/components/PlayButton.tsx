import { useTranslation } from 'react-i18next';
import { usePlaybackState } from '../contexts/playbackHooks';
import { useOpenProject } from '../contexts/ProjectContext';
import { IconButton } from './IconButton';

interface PlayButtonProps {
  /** The smaller grey button that stands beside a sheet's filled button. */
  isSecondary?: boolean;
  isDisabled?: boolean;
  /** Replaces playing from the playhead. */
  onPlay?: () => void;
}

export function PlayButton({ isSecondary, isDisabled, onPlay }: PlayButtonProps) {
  const { t } = useTranslation();
  const { playback } = useOpenProject();
  const isPlaying = usePlaybackState(state => state.isPlaying);
  const startPlayback = onPlay ?? (() => playback.play());
  return (
    <IconButton
      icon={isPlaying ? 'pause' : 'play'}
      label={t(isPlaying ? 'pause' : 'play')}
      size={isSecondary ? 50 : 56}
      iconSize={isSecondary ? 26 : 32}
      color={isSecondary ? 'textPrimary' : 'onAccent'}
      background={isSecondary ? 'surfaceRaised' : 'accent'}
      isDisabled={isDisabled}
      onPress={isPlaying ? () => playback.pause() : startPlayback}
    />
  );
}
