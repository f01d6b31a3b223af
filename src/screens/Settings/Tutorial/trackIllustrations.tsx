import type { PropsWithChildren } from 'react';
import styled from 'styled-components/native';
import { Icon, IconTile, type IconName } from '../../../components/Icon';
import { Row } from '../../../components/layout';
import { ILLUSTRATION_HEIGHT, ILLUSTRATION_WIDTH } from '../../../components/NotesIllustration';
import { Waveform } from '../../../components/Waveform';
import { getTint, type ColorName } from '../../../theme/themes';
import type { IllustrationProps } from './noteIllustrations';

const PEAK_COUNT = 44;
const LANE_HEIGHT = 36;

function createPeaks(getPeak: (index: number) => number): number[] {
  return Array.from({ length: PEAK_COUNT }, (_, index) => getPeak(index));
}

const VOICE_PEAKS = createPeaks(index => Math.sin(index / 4.6) ** 2 * (3 + Math.sin(index * 1.9)));
const BACKING_PEAKS = createPeaks(index => 3 / (1 + (index % 4)) + Math.sin(index) ** 2);
const SONG_PEAKS = createPeaks(index => VOICE_PEAKS[index] + BACKING_PEAKS[index]);

interface LaneProps {
  icon: IconName;
  color: ColorName;
  peaks: number[];
  /** The range of `peaks` that the clip covers. */
  startIndex?: number;
  endIndex?: number;
}

function Lane({ icon, color, peaks, startIndex = 0, endIndex = PEAK_COUNT }: LaneProps) {
  const toPercent = (count: number) => `${(count / PEAK_COUNT) * 100}%` as const;
  const placement = { left: toPercent(startIndex), width: toPercent(endIndex - startIndex) };
  return (
    <Row $gap={8}>
      <IconTile name={icon} color={color} size={LANE_HEIGHT} />
      <Row $flex>
        <Clip $color={color} style={placement}>
          <Waveform peaks={peaks.slice(startIndex, endIndex)} height={24} color={color} />
        </Clip>
      </Row>
    </Row>
  );
}

function Frame({ scale, children }: PropsWithChildren<IllustrationProps>) {
  const size = { width: ILLUSTRATION_WIDTH * scale, height: ILLUSTRATION_HEIGHT * scale };
  return (
    <Lanes aria-hidden style={size}>
      {children}
    </Lanes>
  );
}

export function SeparationIllustration({ scale }: IllustrationProps) {
  return (
    <Frame scale={scale}>
      <Lane icon="music-note" color="textSecondary" peaks={SONG_PEAKS} />
      <Row $justify="center">
        <Icon name="arrow-down" size={18} />
      </Row>
      <Lane icon="microphone" color="accent" peaks={VOICE_PEAKS} />
      <Lane icon="guitar-acoustic" color="blue" peaks={BACKING_PEAKS} />
    </Frame>
  );
}

export function MixIllustration({ scale }: IllustrationProps) {
  return (
    <Frame scale={scale}>
      <Lane icon="microphone" color="accent" peaks={VOICE_PEAKS} endIndex={30} />
      <Lane icon="account-multiple" color="violet" peaks={VOICE_PEAKS} startIndex={15} />
      <Lane icon="piano" color="green" peaks={BACKING_PEAKS} />
      <Playhead />
    </Frame>
  );
}

const Lanes = styled.View`
  justify-content: space-between;
`;

const Clip = styled.View<{ $color: ColorName }>`
  height: ${LANE_HEIGHT}px;
  justify-content: center;
  padding: 0 8px;
  border-radius: 10px;
  background-color: ${({ theme, $color }) => getTint(theme, $color)};
`;

const Playhead = styled.View`
  position: absolute;
  top: -6px;
  bottom: -6px;
  left: 60%;
  width: 2px;
  border-radius: 1px;
  background-color: ${({ theme }) => theme.colors.textPrimary};
`;
