import type { SkCanvas, SkFont, SkPaint } from '@shopify/react-native-skia';
import { useTranslation } from 'react-i18next';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import styled from 'styled-components/native';
import { getAdjustableProps } from '../../../components/adjustableProps';
import { setFill } from '../../../components/canvasPaints';
import { useCanvasFont } from '../../../components/useCanvasFont';
import { WorkletCanvas } from '../../../components/WorkletCanvas';
import { usePlaybackState } from '../../../contexts/playbackHooks';
import { useOpenProject } from '../../../contexts/ProjectContext';
import { formatPosition } from '../../../i18n/formatters';
import { clampNumber } from '../../../model/limits';
import { getBarSec, getBeatSec } from '../../../music/grid';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';
import { useNoteEditor } from '../NoteEditorContext';
import { listVisibleBeats, type Backdrop } from './drawGrid';
import { drawLabel } from './drawLabel';
import { drawBox } from './Painter';
import { convertSecToX, convertXToSec, GUTTER_WIDTH, type Viewport } from './viewport';

const RULER_HEIGHT = MIN_TOUCH_SIZE;
/** The centre line of the bar numbers and of the playhead's knob. */
export const RULER_LABEL_Y = 20;
const LABEL_INDENT = 5;
const TICK_BOTTOM = 38;
const TICK_HEIGHTS = { numbered: 24, plain: 8 };
const LOOP_BAR_HEIGHT = 3;
/** Bars that are narrower than this are not all numbered. */
const MIN_NUMBER_SPACING = 32;

interface RulerFrame {
  viewport: Viewport;
  backdrop: Backdrop;
  font: SkFont | null;
}

function drawRuler(canvas: SkCanvas, paint: SkPaint, { viewport, backdrop, font }: RulerFrame) {
  'worklet';
  const painter = { canvas, paint };
  const { colors, grid, loopRange } = backdrop;
  const barSec = getBarSec(grid);
  const barsPerNumber = Math.ceil(MIN_NUMBER_SPACING / (barSec * viewport.pointsPerSec));
  for (const { timeSec, barNumber, beatIndex } of listVisibleBeats(viewport, grid, barSec)) {
    const x = convertSecToX(viewport, timeSec);
    const isNumbered = beatIndex === 0 && (barNumber - 1) % barsPerNumber === 0;
    const tickHeight = isNumbered ? TICK_HEIGHTS.numbered : TICK_HEIGHTS.plain;
    setFill(paint, colors.border);
    drawBox(painter, x - 0.5, TICK_BOTTOM - tickHeight, 1, tickHeight);
    if (isNumbered && font) {
      const text = String(barNumber);
      drawLabel(painter, text, x + LABEL_INDENT, RULER_LABEL_Y, font, colors.textSecondary);
    }
  }
  if (loopRange) {
    const x = convertSecToX(viewport, loopRange.startSec);
    const width = convertSecToX(viewport, loopRange.endSec) - x;
    setFill(paint, colors.accent);
    drawBox(painter, x, RULER_HEIGHT - 2 * LOOP_BAR_HEIGHT, width, LOOP_BAR_HEIGHT, 1.5);
  }
  setFill(paint, colors.background);
  drawBox(painter, 0, 0, GUTTER_WIDTH, RULER_HEIGHT);
}

interface RulerProps {
  backdrop: Backdrop;
  /** The time under the finger while the ruler is touched. The playhead is drawn there. */
  scrubSec: SharedValue<number | null>;
}

/** Bar numbers and the loop. A tap or a drag moves the playhead. */
export function Ruler({ backdrop, scrubSec }: RulerProps) {
  const { t } = useTranslation('notes');
  const { playback } = useOpenProject();
  const { viewport } = useNoteEditor().view;
  const font = useCanvasFont();
  const positionText = usePlaybackState(({ isPlaying, positionSec }) =>
    isPlaying ? undefined : formatPosition(positionSec),
  );

  function finishScrub(timeSec: number) {
    playback.seek(timeSec);
    scrubSec.set(null);
  }

  function scrubTo({ x }: { x: number }) {
    'worklet';
    const current = viewport.get();
    const visibleX = clampNumber(x, GUTTER_WIDTH, current.width - 1);
    scrubSec.set(Math.max(convertXToSec(current, visibleX), 0));
  }

  const gesture = usePanGesture({
    testID: 'ruler-pan',
    minDistance: 1,
    maxPointers: 1,
    onBegin: scrubTo,
    onUpdate: scrubTo,
    onFinalize: () => {
      const timeSec = scrubSec.get();
      if (timeSec !== null) scheduleOnRN(finishScrub, timeSec);
    },
  });

  const frame = useDerivedValue<RulerFrame | null>(() => ({
    viewport: viewport.get(),
    backdrop,
    font,
  }));

  const seekByBeat = (direction: 1 | -1) =>
    playback.seek(playback.store.getState().positionSec + direction * getBeatSec(backdrop.grid));

  return (
    <GestureDetector gesture={gesture}>
      <Surface
        collapsable={false}
        {...getAdjustableProps(t('playhead'), seekByBeat)}
        aria-valuetext={positionText}
      >
        <WorkletCanvas frame={frame} drawFrame={drawRuler} />
      </Surface>
    </GestureDetector>
  );
}

const Surface = styled.View`
  height: ${RULER_HEIGHT}px;
`;
