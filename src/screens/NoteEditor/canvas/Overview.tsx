import type { TimeRange } from '@pitchloom/audio-engine';
import { Canvas, Path } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import styled, { useTheme } from 'styled-components/native';
import { getAdjustableProps } from '../../../components/adjustableProps';
import { clampNumber } from '../../../model/limits';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';
import { addOpacity } from '../../../theme/themes';
import { useNoteEditor } from '../NoteEditorContext';
import { revealVisibleRows } from './framing';
import { createOverviewPaths } from './overviewMarks';
import { setCamera } from './useViewport';
import { clampViewport, getVisibleSec } from './viewport';

const STRIP_HEIGHT = 32;
const MARGIN_X = 12;
const MIN_WINDOW_WIDTH = 14;
const WINDOW_STYLE = { position: 'absolute', top: 0, bottom: 0 } as const;

/** A miniature of the whole clip with the visible part marked. A tap or a drag scrolls there. */
export function Overview({ range }: { range: TimeRange }) {
  const { t } = useTranslation('notes');
  const { colors } = useTheme();
  const { boxes, tuning, view, canvasSize } = useNoteEditor();
  const { viewport, camera, bounds, moveView } = view;
  const width = Math.max((canvasSize?.width ?? 0) - 2 * MARGIN_X, MIN_WINDOW_WIDTH);
  const pointsPerSec = width / (range.endSec - range.startSec);
  const paths = useMemo(
    () => createOverviewPaths(boxes, range, tuning, width, STRIP_HEIGHT),
    [boxes, range, tuning, width],
  );

  function scrollTo({ x }: { x: number }) {
    'worklet';
    const current = viewport.get();
    const startSec = range.startSec + (x - MARGIN_X) / pointsPerSec - getVisibleSec(current) / 2;
    setCamera(camera, clampViewport({ ...current, startSec }, bounds.get()));
  }

  const revealNotes = () => moveView(current => revealVisibleRows(current, boxes));
  const gesture = usePanGesture({
    minDistance: 1,
    maxPointers: 1,
    onBegin: scrollTo,
    onUpdate: scrollTo,
    onFinalize: () => scheduleOnRN(revealNotes),
  });

  const windowStyle = useAnimatedStyle(() => {
    const current = viewport.get();
    const windowWidth = clampNumber(getVisibleSec(current) * pointsPerSec, MIN_WINDOW_WIDTH, width);
    const centreX = (current.startSec + getVisibleSec(current) / 2 - range.startSec) * pointsPerSec;
    const translateX = clampNumber(centreX - windowWidth / 2, 0, width - windowWidth);
    return { width: windowWidth, transform: [{ translateX }] };
  });

  function scrollByPage(direction: 1 | -1) {
    moveView(current => {
      const startSec = current.startSec + direction * getVisibleSec(current);
      return revealVisibleRows({ ...current, startSec }, boxes);
    });
  }

  return (
    <GestureDetector gesture={gesture}>
      <Surface collapsable={false} {...getAdjustableProps(t('overview'), scrollByPage)}>
        <Strip>
          <Canvas style={StyleSheet.absoluteFill}>
            {paths.map(({ color, path }) => (
              <Path
                key={color}
                path={path}
                color={colors[color]}
                opacity={color === 'accent' ? 0.75 : 1}
                style="stroke"
                strokeWidth={2.5}
                strokeCap="round"
              />
            ))}
          </Canvas>
          <Animated.View style={[WINDOW_STYLE, windowStyle]}>
            <VisiblePart />
          </Animated.View>
        </Strip>
      </Surface>
    </GestureDetector>
  );
}

const Surface = styled.View`
  height: ${MIN_TOUCH_SIZE}px;
  justify-content: center;
  padding: 0 ${MARGIN_X}px;
`;

const Strip = styled.View`
  height: ${STRIP_HEIGHT}px;
  border-radius: 8px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const VisiblePart = styled.View`
  flex: 1;
  border: 1px solid ${({ theme }) => theme.colors.textSecondary};
  border-radius: 7px;
  background-color: ${({ theme }) => addOpacity(theme.colors.textPrimary, 0.08)};
`;
