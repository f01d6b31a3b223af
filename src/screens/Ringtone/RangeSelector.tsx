import type { MixExcerpt, TimeRange } from '@pitchloom/audio-engine';
import { Canvas, Group, Path, Rect, RoundedRect } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import styled, { useTheme } from 'styled-components/native';
import { Waveform } from '../../components/Waveform';
import { usePlaybackState, usePlayheadSec } from '../../contexts/playbackHooks';
import { useMixPeaks } from '../../contexts/useMixPeaks';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { getTint } from '../../theme/themes';
import { getVisibleRange, moveRangePart, type RangeLimits, type RangePart } from './ringtoneRange';

const HEIGHT = 144;
/** Leaves room for a handle at either end of the waveform. */
const INSET = 6;
const HANDLE = { width: 10, height: 40, r: 5, y: (HEIGHT - 40) / 2 };
const FADE_TOP = 8;

interface RangeSelectorProps {
  excerpt: MixExcerpt;
  limits: RangeLimits;
  onChange: (range: TimeRange) => void;
}

/** The waveform around the range, whose edges and body can be dragged. */
export function RangeSelector({ excerpt, limits, onChange }: RangeSelectorProps) {
  const { range, fadeInSec, fadeOutSec } = excerpt;
  const theme = useTheme();
  const [width, setWidth] = useState(0);
  const visibleRange = getVisibleRange(range, limits);
  const peaks = useMixPeaks(visibleRange);
  const isPlaying = usePlaybackState(state => state.isPlaying);
  const playheadSec = usePlayheadSec();
  const pointsPerSec = (width - 2 * INSET) / (visibleRange.endSec - visibleRange.startSec);
  const originX = INSET - visibleRange.startSec * pointsPerSec;

  const drawnRange = useSharedValue(range);
  useEffect(() => drawnRange.set(range), [drawnRange, range]);
  const startX = useDerivedValue(() => originX + drawnRange.get().startSec * pointsPerSec);
  const endX = useDerivedValue(() => originX + drawnRange.get().endSec * pointsPerSec);
  const rangeWidth = useDerivedValue(() => endX.get() - startX.get());
  const startHandleX = useDerivedValue(() => startX.get() - HANDLE.width / 2);
  const endHandleX = useDerivedValue(() => endX.get() - HANDLE.width / 2);
  const playheadX = useDerivedValue(() => originX + playheadSec.get() * pointsPerSec);
  const fadePath = useDerivedValue(
    () => `M${startX.get() + 2} ${HEIGHT - FADE_TOP} L${startX.get() + 2 + fadeInSec * pointsPerSec} ${FADE_TOP}
      H${endX.get() - 2 - fadeOutSec * pointsPerSec} L${endX.get() - 2} ${HEIGHT - FADE_TOP}`,
  );

  const grab = useSharedValue<{ part: RangePart; x: number }>({ part: 'whole', x: 0 });
  const dragGesture = usePanGesture({
    activeOffsetX: [-4, 4],
    onBegin: ({ x }) => {
      const startDistance = Math.abs(x - startX.get());
      const endDistance = Math.abs(x - endX.get());
      const nearestEdge = startDistance < endDistance ? 'start' : 'end';
      const isOnHandle = Math.min(startDistance, endDistance) < MIN_TOUCH_SIZE / 2;
      grab.set({ part: isOnHandle ? nearestEdge : 'whole', x });
    },
    onUpdate: ({ x }) => {
      const deltaSec = (x - grab.get().x) / pointsPerSec;
      drawnRange.set(moveRangePart(range, grab.get().part, deltaSec, limits));
    },
    onDeactivate: () => scheduleOnRN(onChange, drawnRange.get()),
  });

  const frame = { x: startX, y: 1, width: rangeWidth, height: HEIGHT - 2, r: 10 };
  return (
    <GestureDetector gesture={dragGesture}>
      <Container
        testID="ringtone range"
        collapsable={false}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        <Waveform peaks={peaks} height={HEIGHT - 36} />
        {width > 0 && (
          <Canvas style={StyleSheet.absoluteFill}>
            <Group color={theme.colors.surface} opacity={0.8}>
              <Rect x={0} y={0} width={startX} height={HEIGHT} />
              <Rect x={endX} y={0} width={width} height={HEIGHT} />
            </Group>
            <RoundedRect {...frame} color={getTint(theme, 'accent')} />
            <Path
              path={fadePath}
              style="stroke"
              strokeWidth={1}
              color={theme.colors.textSecondary}
            />
            <RoundedRect {...frame} style="stroke" strokeWidth={2} color={theme.colors.accent} />
            <Group color={theme.colors.textPrimary}>
              {isPlaying && <Rect x={playheadX} y={2} width={1.5} height={HEIGHT - 4} />}
              <RoundedRect x={startHandleX} {...HANDLE} />
              <RoundedRect x={endHandleX} {...HANDLE} />
            </Group>
          </Canvas>
        )}
      </Container>
    </GestureDetector>
  );
}

const Container = styled.View`
  height: ${HEIGHT}px;
  padding: 0 ${INSET}px;
  justify-content: center;
`;
