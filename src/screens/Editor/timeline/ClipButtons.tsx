import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { useServices } from '../../../contexts/AppContext';
import { useCommittedProject, useOpenProject } from '../../../contexts/ProjectContext';
import { formatPosition } from '../../../i18n/formatters';
import type { Clip } from '../../../model/project';
import { getClipEndSec, getProjectDurationSec } from '../../../model/projectQueries';
import { SCREEN_MARGIN } from '../../../theme/metrics';
import { createScene, sortClipsByStart } from './scene';
import type { TimelineValues } from './timelineValues';
import { getClipHeight, TRACK_HEADER_HEIGHT } from './viewport';

interface ClipButtonsProps {
  timeline: TimelineValues;
  trackHeight: number;
  selectedClipId: string | undefined;
  onSelectClip: (clipId: string) => void;
}

interface ClipButtonProps extends Pick<ClipButtonsProps, 'trackHeight' | 'onSelectClip'> {
  clip: Clip;
  trackName: string;
  trackIndex: number;
  durationSec: number;
  isSelected: boolean;
}

/**
 * Invisible buttons over the drawn clips, for taps and screen readers. They are placed in
 * percentages of one layer, so a scroll or a zoom animates that layer only.
 */
export function ClipButtons({ timeline, selectedClipId, ...buttonProps }: ClipButtonsProps) {
  const { scrollX, scrollY, pointsPerSec } = timeline;
  const tracks = useCommittedProject(project => project.tracks);
  const durationSec = useCommittedProject(getProjectDurationSec);
  const widthStyle = useAnimatedStyle(() => ({ width: durationSec * pointsPerSec.get() }));
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -scrollX.get() }, { translateY: -scrollY.get() }],
  }));
  return (
    <Layer
      pointerEvents="box-none"
      style={[{ height: tracks.length * buttonProps.trackHeight }, widthStyle, scrollStyle]}
    >
      {tracks.flatMap((track, trackIndex) =>
        sortClipsByStart(track.clips).map(clip => (
          <ClipButton
            key={clip.id}
            clip={clip}
            trackName={track.name}
            trackIndex={trackIndex}
            durationSec={durationSec}
            isSelected={clip.id === selectedClipId}
            {...buttonProps}
          />
        )),
      )}
    </Layer>
  );
}

const ClipButton = memo(function ClipButtonContent(props: ClipButtonProps) {
  const { clip, trackName, trackIndex, trackHeight, durationSec, isSelected, onSelectClip } = props;
  const { t } = useTranslation('editor');
  const { device } = useServices();
  const { session } = useOpenProject();

  /** A selected clip scrolls into view, so a screen reader reaches every clip with no drag. */
  function selectAdjacentClip(direction: number) {
    const { clips } = createScene(session.getProject());
    const adjacentClip = clips[clips.findIndex(({ id }) => id === clip.id) + direction];
    if (adjacentClip) onSelectClip(adjacentClip.id);
  }

  return (
    <Target
      role="button"
      aria-label={t(clip.mute ? 'mutedClipLabel' : 'clipLabel', {
        track: trackName,
        start: formatPosition(clip.startSec),
        end: formatPosition(getClipEndSec(clip)),
      })}
      aria-selected={isSelected}
      accessibilityActions={[
        { name: 'next', label: t('nextClip') },
        { name: 'previous', label: t('previousClip') },
      ]}
      onAccessibilityAction={({ nativeEvent }) => {
        if (nativeEvent.actionName === 'next') selectAdjacentClip(1);
        if (nativeEvent.actionName === 'previous') selectAdjacentClip(-1);
      }}
      delayLongPress={250}
      onPress={() => onSelectClip(clip.id)}
      onLongPress={() => {
        device.triggerHapticTick();
        onSelectClip(clip.id);
      }}
      style={{
        top: trackIndex * trackHeight + TRACK_HEADER_HEIGHT,
        height: getClipHeight(trackHeight),
        left: `${(100 * clip.startSec) / durationSec}%`,
        width: `${(100 * (clip.outSec - clip.inSec)) / durationSec}%`,
      }}
    />
  );
});

const Layer = styled(Animated.View)`
  position: absolute;
  top: 0;
  left: ${SCREEN_MARGIN}px;
`;

/** A very short clip keeps a width that a finger can hit. */
const Target = styled.Pressable`
  position: absolute;
  min-width: 16px;
`;
