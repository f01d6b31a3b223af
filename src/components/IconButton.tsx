import styled from 'styled-components/native';
import { getHitSlop, MIN_TOUCH_SIZE } from '../theme/metrics';
import type { ColorName } from '../theme/themes';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  background?: ColorName;
  size?: number;
  iconSize?: number;
  /** The default is a circle. */
  radius?: number;
  isDisabled?: boolean;
  /** For a button that toggles. */
  isSelected?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  background,
  size = MIN_TOUCH_SIZE,
  iconSize,
  radius = size / 2,
  isDisabled,
  isSelected,
}: IconButtonProps) {
  return (
    <Container
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      hitSlop={getHitSlop(size)}
      onPress={() => onPress()}
      $size={size}
      $radius={radius}
      $background={background}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Container>
  );
}

const Container = styled(Touchable)<{ $size: number; $radius: number; $background?: ColorName }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $radius }) => $radius}px;
  align-items: center;
  justify-content: center;
  background-color: ${({ theme, $background }) =>
    $background ? theme.colors[$background] : 'transparent'};
`;
