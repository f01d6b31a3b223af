import styled from 'styled-components/native';
import { MAX_CONTENT_WIDTH, RADII, SCREEN_MARGIN } from '../theme/metrics';

interface StackProps {
  $gap?: number;
  /** Takes the remaining space of its parent. */
  $flex?: boolean;
}

export const Column = styled.View<StackProps & { $isCentered?: boolean }>`
  gap: ${({ $gap = 0 }) => $gap}px;
  ${({ $flex }) => ($flex ? 'flex: 1;' : '')}
  ${({ $isCentered }) => ($isCentered ? 'align-items: center;' : '')}
`;

export const Row = styled.View<StackProps & { $justify?: 'center' | 'space-between' | 'flex-end' }>`
  flex-direction: row;
  align-items: center;
  gap: ${({ $gap = 0 }) => $gap}px;
  justify-content: ${({ $justify = 'flex-start' }) => $justify};
  ${({ $flex }) => ($flex ? 'flex: 1;' : '')}
`;

export const Spacer = styled.View`
  flex: 1;
`;

/** Applies the screen margins and the maximum width. */
export const ContentColumn = styled(Column)`
  width: 100%;
  max-width: ${MAX_CONTENT_WIDTH}px;
  align-self: center;
  padding: 0 ${SCREEN_MARGIN}px;
`;

/** `$isRaised` is for a card on a sheet. */
export const Card = styled(Column)<{ $isRaised?: boolean; $padding?: string }>`
  padding: ${({ $padding = '14px' }) => $padding};
  border-radius: ${RADII.card}px;
  border: 1px solid ${({ theme }) => theme.colors.border};
  background-color: ${({ theme, $isRaised }) => theme.colors[$isRaised ? 'surfaceRaised' : 'surface']};
`;

export const Divider = styled.View`
  height: 1px;
  background-color: ${({ theme }) => theme.colors.border};
`;
