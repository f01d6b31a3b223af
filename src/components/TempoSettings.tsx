import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useOpenProject } from '../contexts/ProjectContext';
import { useFormatters } from '../i18n/formatters';
import { BPM_RANGE, clampNumber } from '../model/limits';
import type { MusicalContext } from '../model/musicalContext';
import { getBeatSec, getFirstDownbeatSec } from '../music/grid';
import { addTap, estimateTappedBpm } from '../music/tapTempo';
import type { ContextValues } from '../reducers/musicalContext';
import { Chip } from './Chip';
import { DetectionStatus } from './DetectionStatus';
import { Column, Row } from './layout';
import { SegmentedControl } from './SegmentedControl';
import { SettingRow } from './SettingRow';
import { Slider } from './Slider';
import { Stepper } from './Stepper';
import { Text } from './Text';

interface TempoSettingsProps {
  context: MusicalContext;
  detectedContext: ContextValues;
  /** Called once per finished change, with only the fields that it sets. */
  onChange: (values: ContextValues) => void;
  /** Called while the tempo slider moves. */
  onPreview?: (values: ContextValues) => void;
}

const TIME_SIGNATURES = ['2/4', '3/4', '4/4', '5/4', '6/8', '7/8'];
const DOWNBEAT_STEP_SEC = 0.01;

/** Tempo with tap tempo, time signature and downbeat. */
export function TempoSettings(props: TempoSettingsProps) {
  const { context, onChange } = props;
  const { t } = useTranslation('music');
  return (
    <Column $gap={10}>
      <BpmControls {...props} />
      <SegmentedControl
        label={t('timeSignature')}
        segments={TIME_SIGNATURES.map(value => ({ value, label: value }))}
        value={`${context.beatsPerBar}/${context.beatUnit}`}
        onChange={signature => {
          const [beatsPerBar, beatUnit] = signature.split('/').map(Number);
          onChange({ beatsPerBar, beatUnit });
        }}
      />
      <DownbeatControls {...props} />
    </Column>
  );
}

function BpmControls({ context, detectedContext, onChange, onPreview }: TempoSettingsProps) {
  const { t } = useTranslation('music');
  const { formatBpm } = useFormatters();
  const [draggedBpm, setDraggedBpm] = useState<number>();
  const tapTimesMs = useRef<number[]>([]);
  const bpm = draggedBpm ?? context.bpm;

  function setBpm(value: number) {
    setDraggedBpm(undefined);
    onChange({ bpm: clampNumber(value, BPM_RANGE.min, BPM_RANGE.max) });
  }

  function handleTap() {
    tapTimesMs.current = addTap(tapTimesMs.current, Date.now());
    const tappedBpm = estimateTappedBpm(tapTimesMs.current);
    if (tappedBpm !== undefined) setBpm(tappedBpm);
  }

  return (
    <Column $gap={4}>
      <SettingRow label={t('tempo')}>
        <DetectionStatus
          valueText={formatBpm(bpm)}
          detectedText={detectedContext.bpm ? formatBpm(detectedContext.bpm) : undefined}
          onRestore={() => onChange({ bpm: detectedContext.bpm })}
        />
        <Text weight="semibold" color="accent" isTabular>
          {formatBpm(bpm)}
        </Text>
      </SettingRow>
      <Stepper
        label={t('tempo')}
        canDecrease={bpm > BPM_RANGE.min}
        canIncrease={bpm < BPM_RANGE.max}
        onStep={direction => setBpm(Math.round(bpm) + direction)}
      >
        <Column $flex>
          <Slider
            {...BPM_RANGE}
            label={t('tempo')}
            value={bpm}
            valueText={formatBpm(bpm)}
            step={1}
            onChange={value => {
              setDraggedBpm(value);
              onPreview?.({ bpm: value });
            }}
            onCommit={setBpm}
          />
        </Column>
      </Stepper>
      <ActionRow $gap={8}>
        <WideChip icon="gesture-tap" label={t('tapTempo')} onPress={handleTap} />
        <Chip
          label="÷ 2"
          aria-label={t('halveTempo')}
          disabled={bpm / 2 < BPM_RANGE.min}
          onPress={() => setBpm(bpm / 2)}
        />
        <Chip
          label="× 2"
          aria-label={t('doubleTempo')}
          disabled={bpm * 2 > BPM_RANGE.max}
          onPress={() => setBpm(bpm * 2)}
        />
      </ActionRow>
    </Column>
  );
}

function DownbeatControls({ context, detectedContext, onChange }: TempoSettingsProps) {
  const { t } = useTranslation('music');
  const { formatQuantity } = useFormatters();
  const { playback } = useOpenProject();
  const detectedSec = detectedContext.gridOffsetSec;
  const formatDownbeat = (gridOffsetSec: number) =>
    formatQuantity(getFirstDownbeatSec({ ...context, gridOffsetSec }), 's', 2);
  const shiftDownbeat = (deltaSec: number) =>
    onChange({ gridOffsetSec: context.gridOffsetSec + deltaSec });

  return (
    <Column $gap={4}>
      <SettingRow label={t('downbeat')}>
        <DetectionStatus
          valueText={formatDownbeat(context.gridOffsetSec)}
          detectedText={detectedSec === undefined ? undefined : formatDownbeat(detectedSec)}
          onRestore={() => onChange({ gridOffsetSec: detectedSec })}
        />
        <Stepper
          label={t('downbeat')}
          onStep={direction => shiftDownbeat(direction * DOWNBEAT_STEP_SEC)}
        >
          <Text weight="semibold" color="accent" isTabular>
            {formatDownbeat(context.gridOffsetSec)}
          </Text>
        </Stepper>
      </SettingRow>
      <ActionRow $gap={8}>
        <WideChip
          label={t('downbeatAtPlayhead')}
          onPress={() => onChange({ gridOffsetSec: playback.store.getState().positionSec })}
        />
        <WideChip label={t('downbeatLater')} onPress={() => shiftDownbeat(getBeatSec(context))} />
      </ActionRow>
    </Column>
  );
}

const ActionRow = styled(Row)`
  padding: 5px 0;
`;

const WideChip = styled(Chip)`
  flex: 1 1 auto;
`;
