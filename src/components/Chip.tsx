import type { PropsWithChildren } from 'react';
import styled from 'styled-components/native';
import { getHitSlop, SCREEN_MARGIN } from '../theme/metrics';
import { getTint, type ColorName } from '../theme/themes';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  isSelected?: boolean;
  /** The colour while selected. */
  color?: ColorName;
  icon?: IconName;
  trailingIcon?: IconName;
}

const CHIP_HEIGHT = 34;

export function Chip({
  label,
  isSelected = false,
  color = 'accent',
  icon,
  trailingIcon,
  ...touchableProps
}: ChipProps) {
  const contentColor = isSelected ? color : 'textSecondary';
  return (
    <Container
      aria-label={label}
      aria-selected={isSelected}
      hitSlop={getHitSlop(CHIP_HEIGHT)}
      $isSelected={isSelected}
      $color={color}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={16} color={contentColor} />}
      <Text variant="label" color={contentColor} numberOfLines={1}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={contentColor} />}
    </Container>
  );
}

/** A row of chips that scrolls sideways through the screen margins. */
export function ChipScroller({ children }: PropsWithChildren) {
  return (
    <Scroller horizontal showsHorizontalScrollIndicator={false}>
      <ChipRow>{children}</ChipRow>
    </Scroller>
  );
}

const Container = styled(Touchable)<{ $isSelected: boolean; $color: ColorName }>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 5px;
  min-height: ${CHIP_HEIGHT}px;
  padding: 0 12px;
  border-radius: ${CHIP_HEIGHT / 2}px;
  border: 1.5px solid
    ${({ theme, $isSelected, $color }) => theme.colors[$isSelected ? $color : 'surfaceRaised']};
  background-color: ${({ theme, $isSelected, $color }) =>
    $isSelected ? getTint(theme, $color) : theme.colors.surfaceRaised};
`;

const Scroller = styled.ScrollView`
  flex-grow: 0;
  margin: 0 -${SCREEN_MARGIN}px;
`;

const ChipRow = styled.View`
  flex-direction: row;
  gap: 8px;
  padding: ${getHitSlop(CHIP_HEIGHT)}px ${SCREEN_MARGIN}px;
`;
