import type { PropsWithChildren } from 'react';
import styled from 'styled-components/native';
import { useBottomPadding } from '../../components/Screen';
import { MAX_CONTENT_WIDTH, RADII, SIDE_PANEL_WIDTH } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';

/** The surface of the toolbar and the transport: at the bottom, or at the side in landscape. */
export function ControlDock({ children }: PropsWithChildren) {
  const Surface = useLayout().isLandscape ? SideSurface : BottomSurface;
  return <Surface style={{ paddingBottom: useBottomPadding() }}>{children}</Surface>;
}

const BaseSurface = styled.View`
  border: 1px solid ${({ theme }) => theme.colors.border};
  border-bottom-width: 0;
  border-top-left-radius: ${RADII.sheet}px;
  border-top-right-radius: ${RADII.sheet}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const BottomSurface = styled(BaseSurface)`
  align-self: center;
  width: 100%;
  max-width: ${MAX_CONTENT_WIDTH}px;
`;

const SideSurface = styled(BaseSurface)`
  justify-content: space-between;
  width: ${SIDE_PANEL_WIDTH}px;
  padding-top: 12px;
`;
