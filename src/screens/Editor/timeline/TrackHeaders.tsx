import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useCommittedProject } from '../../../contexts/ProjectContext';
import type { Track } from '../../../model/project';
import { SCREEN_MARGIN } from '../../../theme/metrics';
import { MuteSoloButtons } from '../MuteSoloButtons';
import { TrackName } from '../TrackName';
import type { TimelineValues } from './timelineValues';
import { TRACK_BOTTOM_PADDING, TRACK_HEADER_HEIGHT } from './viewport';

interface TrackHeadersProps {
  timeline: TimelineValues;
  trackHeight: number;
  onShowTrackMenu: (trackId: string) => void;
  onAddClip: (trackId: string) => void;
}

type TrackHeaderProps = Omit<TrackHeadersProps, 'timeline'> & { track: Track };

export function TrackHeaders({ timeline, ...headerProps }: TrackHeadersProps) {
  const { scrollY } = timeline;
  const tracks = useCommittedProject(project => project.tracks);
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateY: -scrollY.get() }] }));
  return (
    <Layer pointerEvents="box-none" style={scrollStyle}>
      {tracks.map(track => (
        <TrackHeader key={track.id} track={track} {...headerProps} />
      ))}
    </Layer>
  );
}

const TrackHeader = memo(function TrackHeaderContent(props: TrackHeaderProps) {
  const { track, trackHeight, onShowTrackMenu, onAddClip } = props;
  const { t } = useTranslation('editor');
  return (
    <View pointerEvents="box-none" style={{ height: trackHeight }}>
      <HeaderRow>
        <TrackName track={track} variant="label" />
        <MuteSoloButtons track={track} />
        <IconButton
          icon="dots-horizontal"
          iconSize={20}
          color="textSecondary"
          label={t('trackOptions', { track: track.name })}
          onPress={() => onShowTrackMenu(track.id)}
        />
      </HeaderRow>
      {track.clips.length === 0 && (
        <EmptyLaneButton
          aria-label={t('addClipTo', { track: track.name })}
          onPress={() => onAddClip(track.id)}
        >
          <Icon name="plus" size={18} color="textSecondary" />
          <Text variant="label" color="textSecondary">
            {t('addClip')}
          </Text>
        </EmptyLaneButton>
      )}
    </View>
  );
});

const Layer = styled(Animated.View)`
  position: absolute;
  top: 0;
  left: 0;
  right: 0;
`;

const HeaderRow = styled(Row)`
  height: ${TRACK_HEADER_HEIGHT}px;
  padding: 0 4px 0 ${SCREEN_MARGIN + 6}px;
`;

const EmptyLaneButton = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 6px;
  margin: 0 ${SCREEN_MARGIN}px ${TRACK_BOTTOM_PADDING}px;
  border: 1px dashed ${({ theme }) => theme.colors.border};
  border-radius: 9px;
`;
