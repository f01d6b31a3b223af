import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import styled from 'styled-components/native';
import { useServices } from '../contexts/AppContext';
import { MAX_CONTENT_WIDTH, RADII, SCREEN_MARGIN, SIDE_PANEL_WIDTH } from '../theme/metrics';
import { useLayout } from '../theme/useLayout';
import { IconButton } from './IconButton';
import { Column, Row } from './layout';
import { useBottomPadding } from './Screen';
import { SheetBody } from './SheetBody';
import { Text } from './Text';

export interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Called by the close button, a downward drag of the header, and Android's back button. */
  onClose: () => void;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
}

/** A panel leaves most of the screen to the canvas; a modal sheet may cover it. */
type Placement = 'bottom' | 'side' | 'modal';

const ENTRY_OFFSET = 48;
const DISMISS_DISTANCE = 80;
const SLIDE_TIMING = { duration: 180 };

/** An in-screen panel: the last child of a column, or of a row in landscape. */
export function Sheet(props: SheetProps) {
  return <SheetPanel placement={useLayout().isLandscape ? 'side' : 'bottom'} {...props} />;
}

function useBackButton(onPress: () => void) {
  const { device } = useServices();
  const latestOnPress = useRef(onPress);
  useEffect(() => {
    latestOnPress.current = onPress;
  });
  useFocusEffect(
    useCallback(() => device.addBackListener(() => latestOnPress.current()), [device]),
  );
}

export function SheetPanel({
  title,
  subtitle,
  onClose,
  footer,
  children,
  placement,
}: SheetProps & { placement: Placement }) {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const offsetY = useSharedValue(placement === 'side' ? 0 : ENTRY_OFFSET);
  useBackButton(onClose);
  useEffect(() => offsetY.set(withTiming(0, SLIDE_TIMING)), [offsetY]);

  const dismissGesture = usePanGesture({
    enabled: placement !== 'side',
    activeOffsetY: 8,
    onUpdate: event => offsetY.set(Math.max(0, event.translationY)),
    onDeactivate: event => {
      if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      offsetY.set(withTiming(0, SLIDE_TIMING));
    },
  });
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  return (
    <Animated.View style={[PLACEMENT_STYLES[placement], slideStyle]}>
      <Surface $isSide={placement === 'side'} style={{ paddingBottom }}>
        <GestureDetector gesture={dismissGesture}>
          <HeaderArea collapsable={false}>
            {placement !== 'side' && <Grabber />}
            <Row>
              <Column $flex>
                <Text role="heading" variant="title" numberOfLines={2}>
                  {title}
                </Text>
                {subtitle !== undefined && (
                  <Text variant="footnote" color="textSecondary" numberOfLines={2}>
                    {subtitle}
                  </Text>
                )}
              </Column>
              <IconButton icon="close" label={t('close')} color="textSecondary" onPress={onClose} />
            </Row>
          </HeaderArea>
        </GestureDetector>
        <SheetBody>{children}</SheetBody>
        {footer && <Footer $gap={8}>{footer}</Footer>}
      </Surface>
    </Animated.View>
  );
}

const PLACEMENT_STYLES = {
  bottom: { maxHeight: '58%', width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  modal: { flexShrink: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  side: { width: SIDE_PANEL_WIDTH, alignSelf: 'stretch' },
} as const;

const Surface = styled.View<{ $isSide: boolean }>`
  flex-grow: 1;
  flex-shrink: 1;
  border: 1px solid ${({ theme }) => theme.colors.border};
  border-bottom-width: 0;
  border-top-left-radius: ${RADII.sheet}px;
  border-top-right-radius: ${({ $isSide }) => ($isSide ? 0 : RADII.sheet)}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const HeaderArea = styled.View`
  padding: 8px 4px 6px ${SCREEN_MARGIN}px;
`;

const Grabber = styled.View`
  align-self: center;
  width: 36px;
  height: 4px;
  margin: 0 12px 2px 0;
  border-radius: 2px;
  background-color: ${({ theme }) => theme.colors.border};
`;

const Footer = styled(Column)`
  padding: 8px ${SCREEN_MARGIN}px 0;
`;
