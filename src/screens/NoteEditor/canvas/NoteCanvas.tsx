import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { getAdjustableProps } from '../../../components/adjustableProps';
import { useCanvasFont } from '../../../components/useCanvasFont';
import { WorkletCanvas } from '../../../components/WorkletCanvas';
import { useNoteEditor } from '../NoteEditorContext';
import { useNoteStepping } from '../useNoteStepping';
import { useSelectionSummary } from '../useSelectionSummary';
import type { Backdrop } from './drawGrid';
import { drawNotes, type NotesFrame } from './drawNotes';
import type { Marquee } from './drawSelection';
import { listInRange } from './noteBoxes';
import type { SceneWindow } from './sceneWindow';
import { useCanvasGesture } from './useCanvasGesture';
import { useCanvasSelection } from './useCanvasSelection';
import type { DrawnClips } from './useDrawnClips';
import { useNoteDrag } from './useNoteDrag';
import { useScene } from './useScene';

interface NoteCanvasProps {
  drawnClips: DrawnClips;
  backdrop: Backdrop;
  sceneWindow: SceneWindow;
}

/** The notes on their grid. A screen reader steps through them as the values of one control. */
export function NoteCanvas({ drawnClips, backdrop, sceneWindow }: NoteCanvasProps) {
  const { t } = useTranslation('notes');
  const { view, selectedNoteIds, isPanelOpen, bypassEdits } = useNoteEditor();
  const { stepThroughAll } = useNoteStepping();
  const summary = useSelectionSummary();
  const labelFont = useCanvasFont();
  const bubbleFont = useCanvasFont('label');
  const scene = useScene(drawnClips, sceneWindow);
  const noteDrag = useNoteDrag();
  const marquee = useSharedValue<Marquee | null>(null);
  const { handleTap, handleMarquee } = useCanvasSelection(drawnClips.otherClips);

  const { viewport } = view;
  const { drag, createTarget } = noteDrag;
  const drawnBoxes = drawnClips.openClip.boxes;
  const targets = useMemo(
    () =>
      listInRange(drawnBoxes, sceneWindow)
        .filter(box => selectedNoteIds.has(box.note.id))
        .map(createTarget),
    [createTarget, drawnBoxes, selectedNoteIds, sceneWindow],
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

  const frame = useDerivedValue<NotesFrame | null>(() => ({
    viewport: viewport.get(),
    drag: drag.get(),
    marquee: marquee.get(),
    backdrop,
    scene,
    targets,
    hasHandles,
    labelFont,
    bubbleFont,
  }));

  return (
    <GestureDetector gesture={gesture}>
      <Surface
        collapsable={false}
        {...getAdjustableProps(t('notes'), stepThroughAll)}
        aria-valuetext={summary.description}
      >
        <WorkletCanvas frame={frame} drawFrame={drawNotes} />
      </Surface>
    </GestureDetector>
  );
}

const Surface = styled.View`
  flex: 1;
`;
