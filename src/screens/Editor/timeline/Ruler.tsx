import type { TimeRange } from '@pitchloom/audio-engine';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue, type DerivedValue } from 'react-native-reanimated';
import styled, { useTheme } from 'styled-components/native';
import { getAdjustableProps } from '../../../components/adjustableProps';
import { useCanvasFont } from '../../../components/useCanvasFont';
import { WorkletCanvas } from '../../../components/WorkletCanvas';
import { usePlaybackState } from '../../../contexts/playbackHooks';
import { useOpenProject } from '../../../contexts/ProjectContext';
import { useCommittedMusicalContext } from '../../../contexts/useMusicalContext';
import { formatPosition } from '../../../i18n/formatters';
import type { PlayheadValues } from '../usePlayhead';
import { drawRuler } from './drawRuler';
import { RULER_HEIGHT } from './rulerGeometry';
import { useRulerGesture } from './useRulerGesture';
import type { Viewport } from './viewport';

interface RulerProps {
  viewport: DerivedValue<Viewport>;
  playhead: PlayheadValues;
  isSnapEnabled?: boolean;
}

const ACCESSIBILITY_STEP_SEC = 1;

/** The time scale and the loop region. To a screen reader it is the playhead's slider. */
export function Ruler({ viewport, playhead, isSnapEnabled }: RulerProps) {
  const { t } = useTranslation('editor');
  const { colors } = useTheme();
  const { playback } = useOpenProject();
  const font = useCanvasFont();
  const context = useCommittedMusicalContext();
  const positionText = usePlaybackState(({ isPlaying, positionSec }) =>
    isPlaying ? undefined : formatPosition(positionSec),
  );
  const activeLoop = usePlaybackState(state => (state.isLoopEnabled ? state.loopRange : null));
  const loop = useSharedValue<TimeRange | null>(activeLoop);
  useEffect(() => loop.set(activeLoop), [activeLoop, loop]);

  const snapGrid = isSnapEnabled ? context : undefined;
  const gesture = useRulerGesture({ viewport, scrubSec: playhead.scrubSec, loop, snapGrid });
  const frame = useDerivedValue(() =>
    viewport.get().width > 0 ? { viewport: viewport.get(), loop: loop.get(), colors, font } : null,
  );

  function stepPlayhead(direction: number) {
    playback.seek(playback.store.getState().positionSec + direction * ACCESSIBILITY_STEP_SEC);
  }

  return (
    <GestureDetector gesture={gesture}>
      <Container
        {...getAdjustableProps(t('playhead'), stepPlayhead)}
        aria-valuetext={positionText}
        collapsable={false}
      >
        <WorkletCanvas frame={frame} drawFrame={drawRuler} />
      </Container>
    </GestureDetector>
  );
}

const Container = styled.View`
  height: ${RULER_HEIGHT}px;
`;
