import styled from 'styled-components/native';
import { MIN_TOUCH_SIZE, RADII } from '../theme/metrics';
import type { ColorName } from '../theme/themes';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'filled' | 'outlined' | 'text';

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has one filled button. */
  variant?: ButtonVariant;
  color?: 'accent' | 'danger' | 'warning';
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Takes the remaining width of its row. */
  isFlexible?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'outlined',
  color = 'accent',
  icon,
  isDisabled,
  isLoading,
  isFlexible,
}: ButtonProps) {
  const contentColor = variant === 'filled' ? 'onAccent' : color;
  return (
    <Container
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      $variant={variant}
      $color={color}
      $isFlexible={isFlexible}
    >
      {isLoading && <Spinner color={contentColor} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={contentColor} />}
      <Text weight="semibold" color={contentColor} align="center" numberOfLines={2}>
        {label}
      </Text>
    </Container>
  );
}

const Container = styled(Touchable)<{
  $variant: ButtonVariant;
  $color: ColorName;
  $isFlexible?: boolean;
}>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: ${({ $variant }) => ($variant === 'text' ? MIN_TOUCH_SIZE : 50)}px;
  padding: 2px ${({ $variant }) => ($variant === 'text' ? 4 : 10)}px;
  border-radius: ${RADII.button}px;
  border-width: ${({ $variant }) => ($variant === 'outlined' ? 1.5 : 0)}px;
  border-color: ${({ theme, $color }) => theme.colors[$color]};
  background-color: ${({ theme, $variant, $color }) =>
    $variant === 'filled' ? theme.colors[$color] : 'transparent'};
  ${({ $isFlexible }) => ($isFlexible ? 'flex: 1;' : '')}
`;
