import type { PropsWithChildren } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { SCREEN_MARGIN } from '../theme/metrics';
import { ContentColumn } from './layout';

/**
 * Keeps its content clear of the status bar, the side insets and the keyboard. The bottom inset
 * belongs to the last child: a `ScreenFooter`, a `Sheet` or a `ScrollContent`.
 */
export function Screen({ children }: PropsWithChildren) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <Background behavior="padding">
      <SafeArea style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
        {children}
      </SafeArea>
    </Background>
  );
}

/** Returns the padding that keeps the lowest control clear of the home indicator. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom, 12);
}

export function ScrollContent({
  children,
  gap = 12,
  hasFooter,
}: PropsWithChildren<{ gap?: number; hasFooter?: boolean }>) {
  const bottomPadding = useBottomPadding();
  const paddingBottom = hasFooter ? SCREEN_MARGIN / 2 : bottomPadding;
  return (
    <Scroller keyboardShouldPersistTaps="handled">
      <GrowingColumn $gap={gap} style={{ paddingBottom }}>
        {children}
      </GrowingColumn>
    </Scroller>
  );
}

export function ScreenFooter({ children }: PropsWithChildren) {
  return (
    <FooterColumn $gap={8} style={{ paddingBottom: useBottomPadding() }}>
      {children}
    </FooterColumn>
  );
}

const Background = styled.KeyboardAvoidingView`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.background};
`;

const SafeArea = styled.View`
  flex: 1;
`;

const Scroller = styled.ScrollView.attrs({ contentContainerStyle: { flexGrow: 1 } })`
  flex: 1;
`;

const GrowingColumn = styled(ContentColumn)`
  flex-grow: 1;
  padding-top: 8px;
`;

const FooterColumn = styled(ContentColumn)`
  padding-top: 8px;
`;
