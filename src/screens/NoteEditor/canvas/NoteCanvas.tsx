import { Canvas, Picture } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { useCanvasFont } from '../../../components/useCanvasFont';
import { useNoteEditor } from '../NoteEditorContext';
import { useNoteStepping } from '../useNoteStepping';
import { useSelectionSummary } from '../useSelectionSummary';
import { getAdjustableProps } from './adjustableProps';
import { drawGrid, drawGutter, type Backdrop } from './drawGrid';
import { drawScene } from './drawScene';
import { drawBubble, drawMarquee, drawSelectionFrames, type Marquee } from './drawSelection';
import { listInRange } from './noteBoxes';
import { recordPicture } from './Painter';
import type { SceneWindow } from './sceneWindow';
import { useCanvasGesture } from './useCanvasGesture';
import { useCanvasSelection } from './useCanvasSelection';
import type { DrawnClips } from './useDrawnClips';
import { useNoteDrag } from './useNoteDrag';
import { useScene } from './useScene';

interface NoteCanvasProps {
  drawnClips: DrawnClips;
  backdrop: Backdrop;
  window: SceneWindow;
}

/** The notes on their grid. A screen reader steps through them as the values of one control. */
export function NoteCanvas({ drawnClips, backdrop, window }: NoteCanvasProps) {
  const { t } = useTranslation('notes');
  const { view, selectedNoteIds, isPanelOpen, bypassEdits } = useNoteEditor();
  const { stepThroughAll } = useNoteStepping();
  const summary = useSelectionSummary();
  const labelFont = useCanvasFont();
  const bubbleFont = useCanvasFont('label');
  const scene = useScene(drawnClips, window);
  const noteDrag = useNoteDrag();
  const marquee = useSharedValue<Marquee | null>(null);
  const { handleTap, handleMarquee } = useCanvasSelection(drawnClips.otherClips);

  const { viewport } = view;
  const { drag, createTarget } = noteDrag;
  const drawnBoxes = drawnClips.openClip.boxes;
  const targets = useMemo(
    () =>
      listInRange(drawnBoxes, window)
        .filter(box => selectedNoteIds.has(box.note.id))
        .map(createTarget),
    [createTarget, drawnBoxes, selectedNoteIds, window],
  );
  const canDrag = !isPanelOpen && !bypassEdits;
  const hasHandles = !isPanelOpen && selectedNoteIds.size === 1;

  const gesture = useCanvasGesture({
    view,
    noteDrag,
    marquee,
    targets: canDrag ? targets : [],
    hasHandles,
    grid: backdrop.grid,
    onTap: handleTap,
    onMarquee: handleMarquee,
  });

  const picture = useDerivedValue(() => {
    const current = viewport.get();
    const currentDrag = drag.get();
    const rectangle = marquee.get();
    const bubbleTarget = currentDrag?.target ?? (hasHandles ? targets[0] : undefined);
    return recordPicture(current, painter => {
      drawGrid(painter, current, backdrop);
      drawScene(painter, current, scene, currentDrag, backdrop.colors);
      drawSelectionFrames(painter, current, targets, hasHandles, currentDrag, backdrop.colors);
      if (rectangle) drawMarquee(painter, rectangle, backdrop.colors.accent);
      drawGutter(painter, current, backdrop, labelFont);
      if (bubbleTarget && bubbleFont) {
        drawBubble(painter, current, bubbleTarget, currentDrag, backdrop, bubbleFont);
      }
    });
  });

  return (
    <GestureDetector gesture={gesture}>
      <Surface
        collapsable={false}
        {...getAdjustableProps(t('notes'), stepThroughAll)}
        aria-valuetext={summary.description}
      >
        <Canvas style={StyleSheet.absoluteFill}>
          <Picture picture={picture} />
        </Canvas>
      </Surface>
    </GestureDetector>
  );
}

const Surface = styled.View`
  flex: 1;
`;
