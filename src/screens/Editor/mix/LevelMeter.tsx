import { useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import styled, { useTheme } from 'styled-components/native';
import { Column } from '../../../components/layout';
import { getMeterFraction } from '../../../components/meterScale';
import { useOpenProject } from '../../../contexts/ProjectContext';
import type { ColorName } from '../../../theme/themes';

interface LevelMeterProps {
  trackId: string;
  color: ColorName;
}

/** A peak shows at once and falls back slowly, as on a hardware meter. */
const RELEASE = { duration: 240, easing: Easing.linear };

/** The track's left and right levels. Engine updates move them with no React render. */
export function LevelMeter(props: LevelMeterProps) {
  return (
    <Container aria-hidden $flex $gap={3}>
      <ChannelBar {...props} channel="left" />
      <ChannelBar {...props} channel="right" />
    </Container>
  );
}

function ChannelBar({ trackId, color, channel }: LevelMeterProps & { channel: 'left' | 'right' }) {
  const { playback } = useOpenProject();
  const { colors } = useTheme();
  const fraction = useSharedValue(0);

  useEffect(() => {
    let previousTarget = 0;
    return playback.store.subscribe(({ isPlaying, trackLevels }) => {
      const level = isPlaying ? trackLevels.find(entry => entry.trackId === trackId) : undefined;
      const target = getMeterFraction(level?.[channel] ?? 0);
      if (target === previousTarget) return;
      fraction.set(target > previousTarget ? target : withTiming(target, RELEASE));
      previousTarget = target;
    });
  }, [channel, fraction, playback, trackId]);

  const normalColor = colors[color];
  const overloadColor = colors.danger;
  const fillStyle = useAnimatedStyle(() => ({
    backgroundColor: fraction.get() >= 1 ? overloadColor : normalColor,
    transform: [{ scaleX: fraction.get() }],
  }));
  return (
    <Channel>
      <Fill style={fillStyle} />
    </Channel>
  );
}

const Container = styled(Column)`
  margin-right: 12px;
`;

const Channel = styled.View`
  height: 4px;
  border-radius: 2px;
  overflow: hidden;
  background-color: ${({ theme }) => theme.colors.border};
`;

const Fill = styled(Animated.View)`
  flex: 1;
  transform-origin: left;
`;
