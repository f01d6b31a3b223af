import styled, { css } from 'styled-components/native';
import { ContentColumn, Divider } from '../../../components/layout';
import { useBottomPadding } from '../../../components/Screen';
import { MAX_CONTENT_WIDTH, RADII, SIDE_PANEL_WIDTH } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { Inspector } from './Inspector';
import { Toolbar } from './Toolbar';

/** The inspector above the toolbar: below the canvas, or at its side in landscape. */
export function Dock() {
  const { isLandscape } = useLayout();
  const inspector = (
    <InspectorColumn>
      <Inspector />
    </InspectorColumn>
  );
  return (
    <Surface $isSide={isLandscape} style={{ paddingBottom: useBottomPadding() }}>
      {isLandscape ? <Scroller>{inspector}</Scroller> : inspector}
      <Divider />
      <ToolbarColumn>
        <Toolbar />
      </ToolbarColumn>
    </Surface>
  );
}

const sideLayout = css`
  width: ${SIDE_PANEL_WIDTH}px;
  border-top-right-radius: 0;
`;

const Surface = styled.View<{ $isSide: boolean }>`
  border: 1px solid ${({ theme }) => theme.colors.border};
  border-bottom-width: 0;
  border-top-left-radius: ${RADII.sheet}px;
  border-top-right-radius: ${RADII.sheet}px;
  background-color: ${({ theme }) => theme.colors.surface};
  ${({ $isSide }) => ($isSide ? sideLayout : '')}
`;

const Scroller = styled.ScrollView.attrs({ alwaysBounceVertical: false })`
  flex: 1;
`;

const InspectorColumn = styled(ContentColumn)`
  padding-top: 2px;
  padding-bottom: 6px;
`;

const ToolbarColumn = styled.View`
  width: 100%;
  max-width: ${MAX_CONTENT_WIDTH}px;
  align-self: center;
`;
