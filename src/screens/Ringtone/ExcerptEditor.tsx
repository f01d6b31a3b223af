import type { MixExcerpt } from '@pitchloom/audio-engine';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Row } from '../../components/layout';
import { SliderRow } from '../../components/SliderRow';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { useMixTransform } from '../../contexts/playbackHooks';
import { useOpenProject, useProject } from '../../contexts/ProjectContext';
import { formatPosition, useFormatters } from '../../i18n/formatters';
import { getOutputDurationSec } from '../../services/export/exportProject';
import type { MixTransform } from '../../services/project/Playback';
import { RangeSelector } from './RangeSelector';
import { moveRangePart, type RangeLimits, type RangePart } from './ringtoneRange';

const STEP_SEC = 0.5;
const MAX_FADE_SEC = 5;

interface ExcerptEditorProps {
  excerpt: MixExcerpt;
  limits: RangeLimits;
  onChange: (changes: Partial<MixExcerpt>) => void;
}

/** Plays `excerpt` in a loop while mounted, and then restores the project's own loop and playhead. */
function useLoopedPreview(excerpt: MixExcerpt): void {
  const { playback } = useOpenProject();
  useMixTransform(useCallback<MixTransform>(mix => ({ ...mix, excerpt }), [excerpt]));
  useEffect(() => {
    const { loopRange, isLoopEnabled, positionSec } = playback.store.getState();
    return () => {
      playback.pause();
      playback.setLoop(loopRange, isLoopEnabled);
      playback.seek(positionSec);
    };
  }, [playback]);
  useEffect(() => {
    playback.setLoop(excerpt.range, true);
    playback.seek(excerpt.range.startSec);
  }, [excerpt.range, playback]);
}

export function ExcerptEditor({ excerpt, limits, onChange }: ExcerptEditorProps) {
  const { t } = useTranslation('ringtone');
  const { formatQuantity } = useFormatters();
  const { range } = excerpt;
  const outputSec = useProject(project => getOutputDurationSec(project, range));
  const lengthSec = range.endSec - range.startSec;
  useLoopedPreview(excerpt);

  const movePart = (part: RangePart, deltaSec: number) =>
    onChange({ range: moveRangePart(range, part, deltaSec, limits) });
  const moveStartTo = (startSec: number) => movePart('whole', startSec - range.startSec);

  const renderEdgeStepper = (edge: 'start' | 'end', sec: number) => (
    <Stepper label={t(edge)} onStep={direction => movePart(edge, direction * STEP_SEC)}>
      <Text variant="label" isTabular>
        {formatPosition(sec)}
      </Text>
    </Stepper>
  );
  const renderFadeSlider = (label: string, field: 'fadeInSec' | 'fadeOutSec') => (
    <SliderRow
      label={label}
      value={excerpt[field]}
      valueText={formatQuantity(excerpt[field], 's', 1)}
      min={0}
      max={MAX_FADE_SEC}
      step={0.1}
      onChange={sec => onChange({ [field]: sec })}
      onCommit={sec => onChange({ [field]: sec })}
    />
  );

  return (
    <>
      <Column $isCentered>
        <Text variant="display" isTabular>
          {formatQuantity(outputSec, 's', 1)}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {t('limit')}
        </Text>
      </Column>
      <Card $gap={12} $padding="14px 8px">
        <RangeSelector
          excerpt={excerpt}
          limits={limits}
          onChange={newRange => onChange({ range: newRange })}
        />
        <Row $justify="space-between">
          {renderEdgeStepper('start', range.startSec)}
          {renderEdgeStepper('end', range.endSec)}
        </Row>
      </Card>
      <Card $gap={2} $padding="14px 14px 4px">
        {limits.durationSec > limits.maxLengthSec && (
          <SliderRow
            label={t('position')}
            value={range.startSec}
            valueText={formatPosition(range.startSec)}
            min={0}
            max={limits.durationSec - lengthSec}
            step={Math.max(0.1, Math.floor(limits.durationSec / 300))}
            onChange={moveStartTo}
            onCommit={moveStartTo}
          />
        )}
        {renderFadeSlider(t('fadeIn'), 'fadeInSec')}
        {renderFadeSlider(t('fadeOut'), 'fadeOutSec')}
      </Card>
    </>
  );
}
