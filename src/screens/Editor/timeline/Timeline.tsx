import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import styled, { useTheme } from 'styled-components/native';
import { useCanvasFont } from '../../../components/useCanvasFont';
import { WorkletCanvas } from '../../../components/WorkletCanvas';
import { useCommittedProject } from '../../../contexts/ProjectContext';
import type { PlayheadValues } from '../usePlayhead';
import { ClipButtons } from './ClipButtons';
import { drawLanes } from './drawLanes';
import { Playhead } from './Playhead';
import { Ruler } from './Ruler';
import { resizeTimeline, type TimelineValues } from './timelineValues';
import { TrackHeaders } from './TrackHeaders';
import { useAutoScroll } from './useAutoScroll';
import { useClipDrag } from './useClipDrag';
import { useLaneGestures } from './useLaneGestures';
import { usePeakTiles } from './usePeakTiles';
import { chooseTrackHeight } from './viewport';

interface TimelineProps {
  timeline: TimelineValues;
  playhead: PlayheadValues;
  selectedClipId: string | undefined;
  isSnapEnabled: boolean;
  onSelectClip: (clipId: string | undefined) => void;
  onShowTrackMenu: (trackId: string) => void;
  onAddClip: (trackId: string) => void;
}

/** The ruler and the track lanes. One canvas draws the visible part of every lane. */
export function Timeline(props: TimelineProps) {
  const { timeline, playhead, selectedClipId, isSnapEnabled, onSelectClip } = props;
  const { viewport, scene, drag } = timeline;
  const { colors } = useTheme();
  const font = useCanvasFont();
  const [height, setHeight] = useState(0);
  const trackCount = useCommittedProject(project => project.tracks.length);
  const trackHeight = chooseTrackHeight(height, trackCount);

  const tiles = usePeakTiles(timeline);
  const playheadSec = playhead.timeSec;
  const clipDrag = useClipDrag(timeline, { selectedClipId, isSnapEnabled, playheadSec });
  const gesture = useLaneGestures(timeline, clipDrag);
  useAutoScroll(timeline, playheadSec, selectedClipId);

  const frame = useDerivedValue(() => {
    if (viewport.get().width === 0) return null;
    return {
      viewport: viewport.get(),
      scene: scene.get(),
      tiles: tiles.get(),
      drag: drag.get(),
      selectedClipId,
      isGridVisible: isSnapEnabled,
      colors,
      font,
    };
  });

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.width === 0) return;
    setHeight(layout.height);
    scheduleOnUI(resizeTimeline, timeline, layout.width, layout.height);
  }

  return (
    <Container>
      <Ruler viewport={viewport} playhead={playhead} isSnapEnabled={isSnapEnabled} />
      <GestureDetector gesture={gesture}>
        <Lanes testID="timeline-lanes" collapsable={false} onLayout={handleLayout}>
          <WorkletCanvas frame={frame} drawFrame={drawLanes} />
          <Background
            accessible={false}
            focusable={false}
            onPress={() => onSelectClip(undefined)}
          />
          <ClipButtons
            timeline={timeline}
            trackHeight={trackHeight}
            selectedClipId={selectedClipId}
            onSelectClip={onSelectClip}
          />
          <TrackHeaders
            timeline={timeline}
            trackHeight={trackHeight}
            onShowTrackMenu={props.onShowTrackMenu}
            onAddClip={props.onAddClip}
          />
        </Lanes>
      </GestureDetector>
      <Playhead viewport={viewport} timeSec={playheadSec} />
    </Container>
  );
}

const Container = styled.View`
  flex: 1;
  overflow: hidden;
`;

const Lanes = styled.View`
  flex: 1;
  overflow: hidden;
`;

const Background = styled.Pressable`
  position: absolute;
  inset: 0;
`;
