import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Switch } from '../../components/Switch';
import { useLayout } from '../../theme/useLayout';
import { INPUT_ICONS } from './InputSheet';
import type { RecordingSetup } from './useRecordingSetup';

const COUNT_IN_BARS = [0, 1, 2];

interface SetupCardProps {
  setup: RecordingSetup;
  isRecording: boolean;
  onShowSheet: (sheet: 'input' | 'accompaniment') => void;
}

export function SetupCard({ setup, isRecording, onShowSheet }: SetupCardProps) {
  const { t } = useTranslation(['recording', 'common']);
  const { isNarrow } = useLayout();
  const { input, routes, monitoringEnabled, tracks, accompanimentIds } = setup;
  const isWireless = routes.outputKind === 'bluetooth' || input.kind === 'bluetooth';
  const accompanimentNames = tracks
    .filter(track => accompanimentIds.includes(track.id))
    .map(track => track.name);

  return (
    <Card $padding="6px 14px">
      <ListRow
        icon={INPUT_ICONS[input.kind]}
        title={t('input')}
        subtitle={t(`inputKinds.${input.kind}`)}
        isDisabled={isRecording}
        onPress={() => onShowSheet('input')}
      />
      <ListRow icon="headphones" title={t('monitoring')}>
        <Switch
          label={t('monitoring')}
          value={monitoringEnabled}
          onChange={setup.setMonitoringEnabled}
        />
      </ListRow>
      {monitoringEnabled && isWireless && <Notice message={t('wirelessWarning')} />}
      {monitoringEnabled && !isWireless && routes.outputKind === 'builtin' && (
        <Notice message={t('speakerWarning')} />
      )}
      {tracks.length > 0 && (
        <ListRow
          icon="music-note"
          title={t('accompaniment')}
          subtitle={accompanimentNames.join(', ') || t('noAccompaniment')}
          onPress={() => onShowSheet('accompaniment')}
        />
      )}
      {!monitoringEnabled && routes.outputKind === 'builtin' && accompanimentIds.length > 0 && (
        <Notice color="accent" icon="headphones" message={t('bleedHint')} />
      )}
      <ListRow icon={isNarrow ? undefined : 'metronome'} title={t('countIn')}>
        <SegmentedControl
          label={t('countIn')}
          segments={COUNT_IN_BARS.map(count => ({
            value: count,
            label: count === 0 ? t('common:off') : t('barCount', { count }),
            isDisabled: isRecording,
          }))}
          value={setup.countInBars}
          onChange={setup.setCountInBars}
        />
      </ListRow>
    </Card>
  );
}
