import { memo } from 'react';
import styled from 'styled-components/native';
import { clampNumber } from '../model/limits';
import type { ColorName } from '../theme/themes';

interface WaveformProps {
  peaks: readonly number[];
  height: number;
  color?: ColorName;
  /** Bars after this fraction of the width are dimmed. */
  activeEnd?: number;
  /** The amplitude of a full bar. The default is the highest peak. */
  fullScale?: number;
}

const MIN_BAR_HEIGHT = 2;
/** Keeps near-silence from being enlarged to full height. */
const MIN_FULL_SCALE = 0.02;

/** A thumbnail of up to about 100 bars. Plain views cost less in a list than a canvas per row. */
export const Waveform = memo(function WaveformBars({
  peaks,
  height,
  color = 'accent',
  activeEnd = 1,
  fullScale = Math.max(...peaks),
}: WaveformProps) {
  const heightPerAmplitude = height / Math.max(MIN_FULL_SCALE, fullScale);
  return (
    <Container aria-hidden style={{ height }}>
      {peaks.map((peak, index) => {
        const fraction = (index + 0.5) / peaks.length;
        return (
          <Bar
            key={index}
            $color={fraction <= activeEnd ? color : 'border'}
            style={{
              width: `${55 / peaks.length}%`,
              height: clampNumber(peak * heightPerAmplitude, MIN_BAR_HEIGHT, height),
            }}
          />
        );
      })}
    </Container>
  );
});

const Container = styled.View`
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
`;

const Bar = styled.View<{ $color: ColorName }>`
  border-radius: 3px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;
