import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useMusicNames } from '../../../contexts/useMusicNames';
import { clampNumber } from '../../../model/limits';
import type { LaneChord } from '../../../music/chordLane';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';
import { useNoteEditor } from '../NoteEditorContext';
import { convertSecToX, GUTTER_WIDTH } from './viewport';

export const CHORD_LANE_HEIGHT = 28;
const CHORD_HEIGHT = 24;
const CHORD_GAP = 3;
const POSITION_STYLE = {
  position: 'absolute',
  height: MIN_TOUCH_SIZE,
  overflow: 'hidden',
} as const;

interface ChordButtonProps {
  segment: LaneChord;
  isActive: boolean;
  onPress: (segment: LaneChord) => void;
}

function ChordButton({ segment, isActive, onPress }: ChordButtonProps) {
  const { t } = useTranslation('notes');
  const { formatChord, formatChordName } = useMusicNames();
  const { viewport } = useNoteEditor().view;
  const { startSec, endSec, chord, previewChord } = segment;
  const isHighlighted = isActive || previewChord !== undefined;

  // Only the visible part of a chord is laid out, so that its name stays readable as it scrolls.
  const positionStyle = useAnimatedStyle(() => {
    const current = viewport.get();
    const left = clampNumber(convertSecToX(current, startSec), GUTTER_WIDTH, current.width);
    const right = clampNumber(convertSecToX(current, endSec) - CHORD_GAP, left, current.width);
    return { width: right - left, transform: [{ translateX: left }] };
  });

  return (
    <Animated.View style={[POSITION_STYLE, positionStyle]}>
      <Target
        aria-label={t('chordLabel', { name: formatChordName(chord) })}
        aria-selected={isActive}
        onPress={() => onPress(segment)}
      >
        <Pill $isHighlighted={isHighlighted}>
          <Text
            variant="label"
            color={isHighlighted ? 'onAccent' : 'textPrimary'}
            numberOfLines={1}
            ellipsizeMode="clip"
          >
            {formatChord(chord)}
            {previewChord && ` → ${formatChord(previewChord)}`}
          </Text>
        </Pill>
      </Target>
    </Animated.View>
  );
}

interface ChordLaneProps {
  /** The chords near the view. */
  chords: readonly LaneChord[];
  activeStartSec: number | undefined;
  onPress: (segment: LaneChord) => void;
}

/** Lies over the top of the canvas, so that each chord has a full-height touch target. */
export function ChordLane({ chords, activeStartSec, onPress }: ChordLaneProps) {
  return (
    <Lane pointerEvents="box-none">
      {chords.map(segment => (
        <ChordButton
          key={`${segment.clipId}/${segment.startSec}`}
          segment={segment}
          isActive={segment.startSec === activeStartSec}
          onPress={onPress}
        />
      ))}
    </Lane>
  );
}

const Lane = styled.View`
  position: absolute;
  top: 0;
  right: 0;
  left: 0;
  height: ${MIN_TOUCH_SIZE}px;
`;

const Target = styled(Touchable)`
  flex: 1;
`;

const Pill = styled.View<{ $isHighlighted: boolean }>`
  height: ${CHORD_HEIGHT}px;
  justify-content: center;
  padding-left: 8px;
  border-radius: 7px;
  background-color: ${({ theme, $isHighlighted }) =>
    theme.colors[$isHighlighted ? 'accent' : 'surfaceRaised']};
`;
