import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { getHitSlop } from '../theme/metrics';
import { Touchable } from './Touchable';

interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

const TRACK_HEIGHT = 28;
const THUMB_TRAVEL = 18;

export function Switch({ label, value, onChange, isDisabled }: SwitchProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 140 }) }],
  }));
  return (
    <Track
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      hitSlop={getHitSlop(TRACK_HEIGHT)}
      onPress={() => onChange(!value)}
      $isOn={value}
    >
      <Animated.View style={thumbStyle}>
        <Thumb />
      </Animated.View>
    </Track>
  );
}

const Track = styled(Touchable)<{ $isOn: boolean }>`
  width: ${TRACK_HEIGHT + THUMB_TRAVEL}px;
  height: ${TRACK_HEIGHT}px;
  padding: 2px;
  align-items: flex-start;
  border-radius: ${TRACK_HEIGHT / 2}px;
  background-color: ${({ theme, $isOn }) => theme.colors[$isOn ? 'accent' : 'border']};
`;

const Thumb = styled.View`
  width: ${TRACK_HEIGHT - 4}px;
  height: ${TRACK_HEIGHT - 4}px;
  border-radius: ${TRACK_HEIGHT / 2}px;
  background-color: ${({ theme }) => theme.colors.thumb};
`;
