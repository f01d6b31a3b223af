import { Canvas, Circle, Group, Path, Skia } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import styled, { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { Badge } from '../../components/Badge';
import { Divider, Row, Spacer } from '../../components/layout';
import { Text } from '../../components/Text';
import { useProject } from '../../contexts/ProjectContext';
import { useMusicNames } from '../../contexts/useMusicNames';
import { useFormatters } from '../../i18n/formatters';
import { getMusicalContext } from '../../model/project';
import { getIntonationLevel } from '../../music/intonation';
import { getReferenceSemitones } from '../../music/pitch';
import type { Recorder } from '../../services/recording/Recorder';
import { useLayout } from '../../theme/useLayout';

/** About four seconds of input updates. */
const TRACE_LENGTH = 120;
/** The rows from top to bottom, in semitones from the centre. */
const ROW_OFFSETS = [4, 3, 2, 1, 0, -1, -2, -3, -4];
const LABEL_WIDTH = 34;
const READOUT_WIDTH = 52;
const MIDDLE_C = 60;
/** The readout changes in steps, because single cents flicker too fast to read. */
const READOUT_STEP_CENTS = 2;
const LEVEL_COLORS = { inTune: 'accent', slightlyOff: 'warning', farOff: 'danger' } as const;

/** Returns the recent pitches, 0 where unvoiced, and a centre row that follows the voice. */
function usePitchTrace(recorder: Recorder, referenceSemitones: number) {
  const trace = useSharedValue<number[]>([]);
  const [centerPitch, setCenterPitch] = useState<number>();
  useEffect(() => {
    let pitches: number[] = [];
    return recorder.store.subscribe(({ input: { pitchMidi } }) => {
      const pitch = pitchMidi && pitchMidi - referenceSemitones;
      const isStable = pitch > 0 && Math.abs(pitch - pitches[pitches.length - 1]) < 1;
      pitches = [...pitches.slice(1 - TRACE_LENGTH), pitch];
      trace.set(pitches);
      if (!isStable) return;
      setCenterPitch(center =>
        center && Math.abs(pitch - center) < ROW_OFFSETS[0] ? center : Math.round(pitch),
      );
    });
  }, [recorder, referenceSemitones, trace]);
  return { trace, centerPitch: centerPitch ?? MIDDLE_C, hasHeardVoice: centerPitch !== undefined };
}

function PitchReadout({
  recorder,
  referenceSemitones,
}: {
  recorder: Recorder;
  referenceSemitones: number;
}) {
  const { formatCents } = useFormatters();
  const { formatPitch } = useMusicNames();
  const totalCents = useStore(
    recorder.store,
    ({ input: { pitchMidi } }) =>
      pitchMidi &&
      Math.round(((pitchMidi - referenceSemitones) * 100) / READOUT_STEP_CENTS) *
        READOUT_STEP_CENTS,
  );
  if (totalCents === 0) return null;
  const pitch = Math.round(totalCents / 100);
  const cents = totalCents - pitch * 100;
  return (
    <Readout>
      <Text variant="headline">{formatPitch(pitch)}</Text>
      <Text variant="label" color={LEVEL_COLORS[getIntonationLevel(cents)]} isTabular>
        {formatCents(cents)}
      </Text>
    </Readout>
  );
}

export function LivePitch({ recorder }: { recorder: Recorder }) {
  const { t } = useTranslation('recording');
  const { colors } = useTheme();
  const { formatPitch } = useMusicNames();
  const rowHeight = useLayout().isShort ? 14 : 18;
  const [width, setWidth] = useState(0);
  const referenceSemitones = useProject(project =>
    getReferenceSemitones(getMusicalContext(project).referenceHz),
  );
  const { trace, centerPitch, hasHeardVoice } = usePitchTrace(recorder, referenceSemitones);
  const endX = width - READOUT_WIDTH - 8;
  const zeroPitchY = (centerPitch + ROW_OFFSETS.length / 2) * rowHeight;

  const path = useDerivedValue(() => {
    const pitches = trace.get();
    const stepX = (endX - LABEL_WIDTH) / TRACE_LENGTH;
    const builder = Skia.PathBuilder.Make();
    pitches.forEach((pitch, index) => {
      const x = endX - (pitches.length - 1 - index) * stepX;
      if (pitch > 0 && pitches[index - 1] > 0) builder.lineTo(x, zeroPitchY - pitch * rowHeight);
      else if (pitch > 0) builder.moveTo(x, zeroPitchY - pitch * rowHeight);
    });
    return builder.detach();
  });
  // An unvoiced pitch of 0 puts the dot far below the canvas.
  const dotY = useDerivedValue(
    () => zeroPitchY - (trace.get()[trace.get().length - 1] ?? 0) * rowHeight,
  );

  return (
    <Container
      accessible
      aria-label={t('singHint')}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {ROW_OFFSETS.map(offset => (
        <Row key={offset} style={{ height: rowHeight }}>
          <RowLabel variant="caption" color="textSecondary" allowFontScaling={false}>
            {formatPitch(centerPitch + offset)}
          </RowLabel>
          <Spacer>
            <Divider />
          </Spacer>
        </Row>
      ))}
      <Canvas style={StyleSheet.absoluteFill}>
        <Group color={colors.accent}>
          <Path path={path} style="stroke" strokeWidth={2.5} strokeJoin="round" strokeCap="round" />
          <Circle cx={endX} cy={dotY} r={5.5} />
        </Group>
      </Canvas>
      {!hasHeardVoice && (
        <Hint>
          <Badge label={t('singHint')} />
        </Hint>
      )}
      <PitchReadout recorder={recorder} referenceSemitones={referenceSemitones} />
    </Container>
  );
}

const Container = styled.View`
  justify-content: center;
  padding-right: ${READOUT_WIDTH}px;
`;

const RowLabel = styled(Text)`
  width: ${LABEL_WIDTH}px;
`;

const Readout = styled.View`
  position: absolute;
  right: 0;
  width: ${READOUT_WIDTH}px;
  align-items: flex-end;
`;

const Hint = styled.View`
  position: absolute;
  align-self: center;
  border-radius: 8px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
