import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';
import { useMemo, useState } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import styled, { useTheme } from 'styled-components/native';
import { drawRoundedBox, setFill } from '../../../components/canvasPaints';
import { WorkletCanvas } from '../../../components/WorkletCanvas';
import { useCommittedProject } from '../../../contexts/ProjectContext';
import { getClipEndSec } from '../../../model/projectQueries';
import type { Theme } from '../../../theme/themes';
import { Playhead } from '../timeline/Playhead';
import { Ruler } from '../timeline/Ruler';
import { createScene, type Scene } from '../timeline/scene';
import { convertTimeToX, getFittedZoom, type Viewport } from '../timeline/viewport';
import type { PlayheadValues } from '../usePlayhead';

interface OverviewFrame {
  viewport: Viewport;
  scene: Scene;
  colors: Theme['colors'];
}

const MAX_ROW_HEIGHT = 7;
const MAX_HEIGHT = 42;
const BAR_FILL_RATIO = 0.6;

function drawOverview(
  canvas: SkCanvas,
  paint: SkPaint,
  { viewport, scene, colors }: OverviewFrame,
) {
  'worklet';
  const height = viewport.trackHeight * BAR_FILL_RATIO;
  for (const clip of scene.clips) {
    const track = scene.tracks[clip.trackIndex];
    const x = convertTimeToX(viewport, clip.startSec);
    const width = Math.max(1, convertTimeToX(viewport, getClipEndSec(clip)) - x - 1);
    const y = (clip.trackIndex + 1) * viewport.trackHeight - height;
    setFill(paint, colors[track.isAudible && !clip.isMuted ? track.color : 'border']);
    drawRoundedBox(canvas, { x, y, width, height }, height / 2, paint);
  }
}

/** The whole project as a ruler with one thin bar per clip. */
export function MixOverview({ playhead }: { playhead: PlayheadValues }) {
  const { colors } = useTheme();
  const project = useCommittedProject(current => current);
  const scene = useMemo(() => createScene(project), [project]);
  const [width, setWidth] = useState(0);
  const trackHeight = Math.min(MAX_ROW_HEIGHT, MAX_HEIGHT / scene.tracks.length);
  const height = trackHeight * scene.tracks.length;
  const pointsPerSec = getFittedZoom(width, scene.durationSec);
  const viewport = useDerivedValue<Viewport>(() => ({
    width,
    height,
    scrollX: 0,
    scrollY: 0,
    pointsPerSec,
    trackHeight,
  }));
  const frame = useDerivedValue(() =>
    width > 0 ? { viewport: viewport.get(), scene, colors } : null,
  );

  return (
    <Container onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Ruler viewport={viewport} playhead={playhead} />
      <Bars style={{ height }}>
        <WorkletCanvas frame={frame} drawFrame={drawOverview} />
      </Bars>
      <Playhead viewport={viewport} timeSec={playhead.timeSec} />
    </Container>
  );
}

const Container = styled.View`
  overflow: hidden;
`;

const Bars = styled.View`
  margin: 2px 0 4px;
`;
