import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/layout';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SettingRow } from '../../../components/SettingRow';
import { Stepper } from '../../../components/Stepper';
import { Text } from '../../../components/Text';
import { useOpenProject } from '../../../contexts/ProjectContext';
import { useCommittedMusicalContext } from '../../../contexts/useMusicalContext';
import { formatDuration, useFormatters } from '../../../i18n/formatters';
import { getBarSec, getBeatSec } from '../../../music/grid';
import type { RangeEdge } from '../../../reducers/clipTiming';
import { useLayout } from '../../../theme/useLayout';

interface TimeControlsProps {
  /** The project time of each edge that can be set. */
  edges: { edge: RangeEdge; timeSec: number }[];
  onChange: (edge: RangeEdge, timeSec: number) => void;
}

type StepName = 'fine' | 'short' | 'beat' | 'bar';

/** Returns `0:24.62`. */
function formatHundredths(timeSec: number): string {
  const hundredths = Math.round(timeSec * 100);
  return `${formatDuration(hundredths / 100)}.${String(hundredths % 100).padStart(2, '0')}`;
}

/** The buttons that stand in for dragging an edge along the timeline. */
export function TimeControls({ edges, onChange }: TimeControlsProps) {
  const { t } = useTranslation('editor');
  const { formatQuantity } = useFormatters();
  const { playback } = useOpenProject();
  const context = useCommittedMusicalContext();
  const [stepName, setStepName] = useState<StepName>('short');
  const stepsSec = { fine: 0.01, short: 0.1, beat: getBeatSec(context), bar: getBarSec(context) };

  return (
    <>
      {edges.map(({ edge, timeSec }) => (
        <SettingRow key={edge} label={t(`edge.${edge}`)}>
          <PlayheadButton
            label={t(`atPlayhead.${edge}`)}
            onPress={() => onChange(edge, playback.store.getState().positionSec)}
          />
          <Stepper
            label={t(`edge.${edge}`)}
            canDecrease={timeSec > 0}
            onStep={direction => onChange(edge, timeSec + direction * stepsSec[stepName])}
          >
            <TimeText weight="semibold" color="accent" align="center" isTabular>
              {formatHundredths(timeSec)}
            </TimeText>
          </Stepper>
        </SettingRow>
      ))}
      <SegmentedControl<StepName>
        label={t('step')}
        segments={[
          { value: 'fine', label: formatQuantity(stepsSec.fine, 's', 2) },
          { value: 'short', label: formatQuantity(stepsSec.short, 's', 1) },
          { value: 'beat', label: t('beat') },
          { value: 'bar', label: t('bar') },
        ]}
        value={stepName}
        onChange={setStepName}
      />
    </>
  );
}

function PlayheadButton({ label, onPress }: { label: string; onPress: () => void }) {
  const { t } = useTranslation('editor');
  const { isNarrow, isLandscape } = useLayout();
  const icon = 'map-marker-outline';
  return isNarrow || isLandscape ? (
    <IconButton
      icon={icon}
      label={label}
      background="surfaceRaised"
      size={38}
      iconSize={18}
      onPress={onPress}
    />
  ) : (
    <Chip icon={icon} label={t('playheadShort')} aria-label={label} onPress={onPress} />
  );
}

const TimeText = styled(Text)`
  min-width: 66px;
`;

/** Shortcuts below the controls. */
export const ShortcutRow = styled(Row)`
  flex-wrap: wrap;
  gap: 10px;
  padding: 4px 0;
`;

export const ShortcutChip = styled(Chip)`
  flex-grow: 1;
`;
