import type { PropsWithChildren } from 'react';
import styled from 'styled-components/native';
import { RADII } from '../theme/metrics';
import { getTint } from '../theme/themes';
import { Touchable } from './Touchable';

interface OptionTileProps extends PropsWithChildren {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** For a tile on a card. */
  isRaised?: boolean;
}

/** One of several options in a row, which share its width. */
export function OptionTile({ label, isSelected, onPress, isRaised, children }: OptionTileProps) {
  return (
    <Tile
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      $isSelected={isSelected}
      $isRaised={isRaised}
    >
      {children}
    </Tile>
  );
}

const Tile = styled(Touchable)<{ $isSelected: boolean; $isRaised?: boolean }>`
  flex: 1;
  align-self: stretch;
  justify-content: center;
  min-height: 66px;
  padding: 8px 10px;
  border-radius: ${RADII.button}px;
  border: 1.5px solid ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'accent' : 'border']};
  background-color: ${({ theme, $isSelected, $isRaised }) =>
    $isSelected ? getTint(theme, 'accent') : theme.colors[$isRaised ? 'surfaceRaised' : 'surface']};
`;
