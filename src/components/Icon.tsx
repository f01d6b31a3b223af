import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import styled, { useTheme } from 'styled-components/native';
import { getTint, type ColorName } from '../theme/themes';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 24, color = 'textPrimary' }: IconProps) {
  const theme = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={theme.colors[color]} />;
}

/** An icon on a tinted rounded square. `size` is the square's. */
export function IconTile({ name, size = 40, color = 'accent' }: IconProps) {
  return (
    <Tile $size={size} $color={color}>
      <Icon name={name} size={Math.round(size * 0.55)} color={color} />
    </Tile>
  );
}

const Tile = styled.View<{ $size: number; $color: ColorName }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $size }) => $size * 0.3}px;
  align-items: center;
  justify-content: center;
  background-color: ${({ theme, $color }) => getTint(theme, $color)};
`;
