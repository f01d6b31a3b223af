import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/layout';
import { getMeterFraction, METER_FLOOR_DB } from '../../components/meterScale';
import { Notice } from '../../components/Notice';
import type { Recorder } from '../../services/recording/Recorder';
import type { ColorName } from '../../theme/themes';

const SEGMENT_COUNT = 36;
/** A peak shows at once and only its fall is animated. */
const RELEASE = { duration: 60 };
const CLIPPING_LEVEL = 0.99;
const CLIPPING_HOLD_MS = 3000;

const SEGMENT_COLORS = Array.from({ length: SEGMENT_COUNT }, (_, index): ColorName => {
  const db = METER_FLOOR_DB * (1 - index / SEGMENT_COUNT);
  if (db >= -3) return 'danger';
  return db >= -12 ? 'warning' : 'green';
});

function renderSegments(isLit: boolean) {
  return SEGMENT_COLORS.map((color, index) => (
    <Segment key={index} $color={isLit ? color : 'border'} />
  ));
}

export function InputMeter({ recorder }: { recorder: Recorder }) {
  const { t } = useTranslation('recording');
  const [width, setWidth] = useState(0);
  const [isClipping, setIsClipping] = useState(false);
  const litFraction = useSharedValue(0);

  useEffect(() => {
    let holdTimer: ReturnType<typeof setTimeout> | undefined;
    let previousFraction = 0;
    const unsubscribe = recorder.store.subscribe(({ input: { peakLevel } }) => {
      const fraction = getMeterFraction(peakLevel);
      litFraction.set(fraction > previousFraction ? fraction : withTiming(fraction, RELEASE));
      previousFraction = fraction;
      if (peakLevel < CLIPPING_LEVEL) return;
      setIsClipping(true);
      clearTimeout(holdTimer);
      holdTimer = setTimeout(() => setIsClipping(false), CLIPPING_HOLD_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(holdTimer);
    };
  }, [litFraction, recorder]);

  const litStyle = useAnimatedStyle(() => ({
    width: (Math.round(litFraction.get() * SEGMENT_COUNT) / SEGMENT_COUNT) * width,
    position: 'absolute',
    overflow: 'hidden',
  }));

  return (
    <>
      <Row accessible aria-label={t('level')} $gap={8}>
        <Icon name="microphone" size={18} color={isClipping ? 'danger' : 'textSecondary'} />
        <Row $flex onLayout={event => setWidth(event.nativeEvent.layout.width)}>
          {renderSegments(false)}
          <Animated.View style={litStyle}>
            <Row style={{ width }}>{renderSegments(true)}</Row>
          </Animated.View>
        </Row>
      </Row>
      {isClipping && <Notice color="danger" message={t('clipping')} />}
    </>
  );
}

const Segment = styled.View<{ $color: ColorName }>`
  flex: 1;
  height: 10px;
  margin: 0 1px;
  border-radius: 2px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;
