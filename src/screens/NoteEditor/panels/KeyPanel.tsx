import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DetectionStatus } from '../../../components/DetectionStatus';
import { Column } from '../../../components/layout';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SettingRow } from '../../../components/SettingRow';
import { Stepper } from '../../../components/Stepper';
import { TempoSettings } from '../../../components/TempoSettings';
import { Text } from '../../../components/Text';
import { useMusicNames } from '../../../contexts/useMusicNames';
import { useFormatters } from '../../../i18n/formatters';
import { REFERENCE_HZ_RANGE } from '../../../music/tuningReference';
import type { ProjectRecipe } from '../../../reducers/history';
import { setContextOverrides } from '../../../reducers/musicalContext';
import { EditPanel } from './EditPanel';
import { KeyPicker } from './KeyPicker';
import { KeyStatus } from './KeyStatus';
import type { PanelProps } from './panelProps';
import { useContextChanges } from './useContextChanges';

const TABS = ['key', 'tempo'] as const;

/** The project's key, tuning reference and grid. */
export function KeyPanel({ onClose }: PanelProps) {
  const { t } = useTranslation(['panels', 'music']);
  const { formatKey } = useMusicNames();
  const { formatQuantity } = useFormatters();
  const { context, detectedContext, changes, isChanged, addChanges } = useContextChanges();
  const [tab, setTab] = useState<(typeof TABS)[number]>('key');
  const recipe = useMemo<ProjectRecipe | null>(
    () => (isChanged ? draft => setContextOverrides(draft, changes) : null),
    [changes, isChanged],
  );

  const { key, referenceHz } = context;
  const detectedHz = detectedContext.referenceHz;
  return (
    <EditPanel
      title={t('key.title')}
      subtitle={t('key.hint')}
      recipe={recipe}
      historyLabel="context.change"
      applyLabel={t('apply')}
      onClose={onClose}
    >
      <SegmentedControl
        label={t('key.title')}
        segments={TABS.map(value => ({ value, label: t(`music:${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'tempo' ? (
        <TempoSettings
          context={context}
          detectedContext={detectedContext}
          onChange={addChanges}
          onPreview={addChanges}
        />
      ) : (
        <Column $gap={6}>
          <SettingRow label={t('music:key')}>
            <KeyStatus value={key} onChange={value => addChanges({ key: value })} />
            <Text weight="semibold" color="accent">
              {formatKey(key)}
            </Text>
          </SettingRow>
          <KeyPicker value={key} onChange={value => addChanges({ key: value })} />
          <SettingRow label={t('key.reference')}>
            <DetectionStatus
              valueText={formatQuantity(referenceHz, 'Hz')}
              detectedText={detectedHz ? formatQuantity(detectedHz, 'Hz') : undefined}
              onRestore={() => addChanges({ referenceHz: detectedHz })}
            />
            <Stepper
              label={t('key.reference')}
              canDecrease={referenceHz > REFERENCE_HZ_RANGE.min}
              canIncrease={referenceHz < REFERENCE_HZ_RANGE.max}
              onStep={direction => addChanges({ referenceHz: referenceHz + direction })}
            >
              <Text weight="semibold" color="accent" isTabular>
                {formatQuantity(referenceHz, 'Hz')}
              </Text>
            </Stepper>
          </SettingRow>
        </Column>
      )}
    </EditPanel>
  );
}
