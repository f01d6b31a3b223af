import type { PropsWithChildren, ReactNode } from 'react';
import styled from 'styled-components/native';
import { Column, ContentColumn, Divider } from '../../components/layout';
import { useBottomPadding } from '../../components/Screen';
import { MAX_CONTENT_WIDTH, RADII, SIDE_PANEL_WIDTH } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';

/** The parts that one mode puts around the tracks. */
export interface ModeParts {
  modeSwitch?: ReactNode;
  aboveTracks?: ReactNode;
  belowTracks?: ReactNode;
  toolbar?: ReactNode;
}

interface EditorLayoutProps extends PropsWithChildren, ModeParts {
  transport: ReactNode;
  /** Replaces every other part, and leaves the tracks. */
  panel: ReactNode;
}

/** `children` are the tracks. In landscape every other part moves to a dock at the side. */
export function EditorLayout(props: EditorLayoutProps) {
  const { modeSwitch, aboveTracks, belowTracks, toolbar, transport, panel, children } = props;
  const { isLandscape } = useLayout();
  const bottomPadding = { paddingBottom: useBottomPadding() };
  const isInline = !isLandscape && !panel;
  const switchRow = <ContentColumn>{modeSwitch}</ContentColumn>;

  const dock = isLandscape ? (
    <SideDock style={bottomPadding}>
      {switchRow}
      <SideContent>
        {aboveTracks}
        {toolbar}
        {belowTracks}
      </SideContent>
      <Divider />
      {transport}
    </SideDock>
  ) : (
    <BottomDock style={bottomPadding}>
      {toolbar}
      {toolbar && <Divider />}
      {transport}
    </BottomDock>
  );

  return (
    <Body $isLandscape={isLandscape}>
      <Column $flex style={isLandscape && bottomPadding}>
        {isInline && switchRow}
        {isInline && aboveTracks}
        {children}
        {isInline && belowTracks}
      </Column>
      {panel || dock}
    </Body>
  );
}

const Body = styled.View<{ $isLandscape: boolean }>`
  flex: 1;
  flex-direction: ${({ $isLandscape }) => ($isLandscape ? 'row' : 'column')};
`;

const Dock = styled.View`
  border: 1px solid ${({ theme }) => theme.colors.border};
  border-bottom-width: 0;
  border-top-left-radius: ${RADII.sheet}px;
  border-top-right-radius: ${RADII.sheet}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const BottomDock = styled(Dock)`
  align-self: center;
  width: 100%;
  max-width: ${MAX_CONTENT_WIDTH}px;
`;

const SideDock = styled(Dock)`
  width: ${SIDE_PANEL_WIDTH}px;
  padding-top: 12px;
`;

const SideContent = styled.ScrollView.attrs({
  alwaysBounceVertical: false,
  contentContainerStyle: { flexGrow: 1, justifyContent: 'space-between' },
})`
  flex: 1;
`;
