import { useEffect, useEffectEvent } from 'react';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import styled from 'styled-components/native';
import { usePlaybackState, usePlayheadSec } from '../../../contexts/playbackHooks';
import { useOpenProject } from '../../../contexts/ProjectContext';
import { useNoteEditor } from '../NoteEditorContext';
import { turnPage } from './framing';
import { RULER_LABEL_Y } from './Ruler';
import { convertSecToX, isTimeVisible } from './viewport';

const KNOB_SIZE = 11;
const LINE_WIDTH = 1.5;
const KNOB_TOP = RULER_LABEL_Y - KNOB_SIZE / 2;

const COLUMN_STYLE = {
  position: 'absolute',
  top: KNOB_TOP,
  bottom: 0,
  left: -KNOB_SIZE / 2,
  alignItems: 'center',
  pointerEvents: 'none',
} as const;

/** The view follows the playhead page by page, except after the user has scrolled away from it. */
export function Playhead({ scrubSec }: { scrubSec: SharedValue<number | null> }) {
  const { view, boxes } = useNoteEditor();
  const { viewport, isTouched, moveView } = view;
  const { playback } = useOpenProject();
  const isPlaying = usePlaybackState(state => state.isPlaying);
  const playheadSec = usePlayheadSec();

  function showTime(timeSec: number) {
    moveView(current =>
      isTimeVisible(current, timeSec) ? current : turnPage(current, timeSec, boxes),
    );
  }

  const showPlayhead = useEffectEvent(() => showTime(playback.store.getState().positionSec));
  useEffect(() => {
    if (isPlaying) showPlayhead();
  }, [isPlaying]);

  useAnimatedReaction(
    () => playheadSec.get(),
    (timeSec, previousSec) => {
      if (isTouched.get()) return;
      const current = viewport.get();
      const wasVisible = previousSec !== null && isTimeVisible(current, previousSec);
      if (wasVisible && !isTimeVisible(current, timeSec)) scheduleOnRN(showTime, timeSec);
    },
  );

  const positionStyle = useAnimatedStyle(() => {
    const timeSec = scrubSec.get() ?? playheadSec.get();
    return {
      opacity: isTimeVisible(viewport.get(), timeSec) ? 1 : 0,
      transform: [{ translateX: convertSecToX(viewport.get(), timeSec) }],
    };
  });

  return (
    <Animated.View style={[COLUMN_STYLE, positionStyle]}>
      <Knob />
      <Line />
    </Animated.View>
  );
}

const Knob = styled.View`
  width: ${KNOB_SIZE}px;
  height: ${KNOB_SIZE}px;
  border-radius: ${KNOB_SIZE / 2}px;
  background-color: ${({ theme }) => theme.colors.textPrimary};
`;

const Line = styled.View`
  flex: 1;
  width: ${LINE_WIDTH}px;
  margin-top: -1px;
  background-color: ${({ theme }) => theme.colors.textPrimary};
`;
