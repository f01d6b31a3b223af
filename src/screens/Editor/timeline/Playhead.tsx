import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { clampNumber } from '../../../model/limits';
import { convertTimeToX, type Viewport } from './viewport';

interface PlayheadProps {
  viewport: DerivedValue<Viewport>;
  timeSec: DerivedValue<number>;
}

const KNOB_SIZE = 11;

/** A view over the ruler and the lanes, so that playback redraws no canvas. */
export function Playhead({ viewport, timeSec }: PlayheadProps) {
  const positionStyle = useAnimatedStyle(() => {
    const x = convertTimeToX(viewport.get(), timeSec.get());
    const visibleX = clampNumber(x, -KNOB_SIZE, viewport.get().width + KNOB_SIZE);
    return { transform: [{ translateX: visibleX - KNOB_SIZE / 2 }] };
  });
  return (
    <Container aria-hidden style={positionStyle}>
      <Knob />
      <Line />
    </Container>
  );
}

const Container = styled(Animated.View)`
  position: absolute;
  top: 6px;
  bottom: 0;
  left: 0;
  align-items: center;
  pointer-events: none;
`;

const Knob = styled.View`
  width: ${KNOB_SIZE}px;
  height: ${KNOB_SIZE}px;
  border-radius: ${KNOB_SIZE}px;
  background-color: ${({ theme }) => theme.colors.textPrimary};
`;

const Line = styled.View`
  flex: 1;
  width: 1.5px;
  background-color: ${({ theme }) => theme.colors.textPrimary};
`;
