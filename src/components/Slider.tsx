import NativeSlider from '@react-native-community/slider';
import { useState } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { clampNumber } from '../model/limits';
import { MIN_TOUCH_SIZE } from '../theme/metrics';
import type { ColorName } from '../theme/themes';

export interface SliderProps {
  label: string;
  value: number;
  /** The value as the user reads it, with its unit. */
  valueText: string;
  min: number;
  max: number;
  step: number;
  color?: ColorName;
  /** The value from which the track is filled. The default is `min`. */
  origin?: number;
  /** Called for each movement; previews the value. */
  onChange?: (value: number) => void;
  /** Called once when the gesture ends; commits the value. */
  onCommit: (value: number) => void;
}

const THUMB_SIZE = 24;
/** The native slider reads a value of 0 as absent. */
const NEAR_ZERO = 1e-9;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** A screen reader's adjustment moves at least this fraction of the range. */
const MIN_ACCESSIBILITY_STEP = 0.05;

/** The native slider handles touch. The track is drawn here, so that it can fill from `origin`. */
export function Slider(props: SliderProps) {
  const { label, value, valueText, min, max, step, onChange, onCommit } = props;
  const { color = 'accent', origin = min } = props;
  const theme = useTheme();
  // The native slider stutters when it receives its own values back during a drag.
  const [dragStartValue, setDragStartValue] = useState<number | null>(null);
  const getPercent = (position: number) =>
    (100 * (clampNumber(position, min, max) - min)) / (max - min);
  const roundToStep = (position: number) =>
    Number(clampNumber(min + Math.round((position - min) / step) * step, min, max).toFixed(6));
  const accessibilityStep = Math.max(step, (max - min) * MIN_ACCESSIBILITY_STEP);

  return (
    <Container
      accessible
      role="slider"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => {
        const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
        onCommit(roundToStep(value + direction * accessibilityStep));
      }}
    >
      <Track>
        <Fill
          $color={color}
          style={{
            left: `${getPercent(Math.min(origin, value))}%`,
            right: `${100 - getPercent(Math.max(origin, value))}%`,
          }}
        />
        <Thumb style={{ left: `${getPercent(value)}%` }} />
      </Track>
      <TouchSurface
        aria-hidden
        testID={`${label} slider`}
        value={clampNumber(dragStartValue ?? value, min, max) || NEAR_ZERO}
        minimumValue={min}
        maximumValue={max}
        step={step}
        tapToSeek
        thumbSize={THUMB_SIZE}
        thumbTintColor={theme.colors.thumb}
        minimumTrackTintColor="transparent"
        maximumTrackTintColor="transparent"
        onSlidingStart={() => setDragStartValue(value)}
        onValueChange={position => onChange?.(roundToStep(position))}
        onSlidingComplete={position => {
          setDragStartValue(null);
          onCommit(roundToStep(position));
        }}
      />
    </Container>
  );
}

const Container = styled.View`
  height: ${MIN_TOUCH_SIZE}px;
  justify-content: center;
`;

const TouchSurface = styled(NativeSlider)`
  position: absolute;
  inset: 0;
  height: ${MIN_TOUCH_SIZE}px;
`;

const Track = styled.View`
  height: 4px;
  margin: 0 ${THUMB_SIZE / 2}px;
  border-radius: 2px;
  background-color: ${({ theme }) => theme.colors.border};
`;

const Fill = styled.View<{ $color: ColorName }>`
  position: absolute;
  height: 4px;
  border-radius: 2px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

/** Lies under the native thumb and outlines it on a light surface. */
const Thumb = styled.View`
  position: absolute;
  top: ${1 - THUMB_SIZE / 2}px;
  width: ${THUMB_SIZE + 2}px;
  height: ${THUMB_SIZE + 2}px;
  margin-left: ${-1 - THUMB_SIZE / 2}px;
  border-radius: ${THUMB_SIZE}px;
  background-color: ${({ theme }) => theme.colors.border};
`;
