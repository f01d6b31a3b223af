import { useEffect, useRef, useState, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { SCREEN_MARGIN } from '../theme/metrics';
import { Column, Divider } from './layout';

/**
 * A sheet's scrolling content. When it overflows, a scroll bar and an edge line say so, because the
 * cut can fall between two rows and look like the end.
 */
export function SheetBody({ children }: PropsWithChildren) {
  const scrollView = useRef<ScrollView>(null);
  const [visibleHeight, setVisibleHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = Math.floor(contentHeight) > Math.ceil(visibleHeight);
  useEffect(() => {
    if (isOverflowing) scrollView.current?.flashScrollIndicators();
  }, [isOverflowing]);

  return (
    <>
      <ScrollView
        ref={scrollView}
        style={styles.scrollView}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        persistentScrollbar
        onLayout={event => setVisibleHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      >
        <Content $gap={10}>{children}</Content>
      </ScrollView>
      {isOverflowing && <EdgeLine />}
    </>
  );
}

const styles = StyleSheet.create({ scrollView: { flexGrow: 1, flexShrink: 1 } });

const Content = styled(Column)`
  padding: 4px ${SCREEN_MARGIN}px;
`;

/** Takes no height, so that showing it cannot change whether the content overflows. */
const EdgeLine = styled(Divider)`
  margin-top: -1px;
`;
