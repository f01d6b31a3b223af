import type { ExportFormat } from '@pitchloom/audio-engine';
import { useTranslation } from 'react-i18next';
import { Field } from '../../components/Field';
import { Row } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { OptionTile } from '../../components/OptionTile';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { usePlaybackState } from '../../contexts/playbackHooks';
import { useProject } from '../../contexts/ProjectContext';
import { formatDuration, useFormatters } from '../../i18n/formatters';
import { MAX_NAME_LENGTH } from '../../model/limits';
import { EXPORT_FORMATS, isLossless } from '../../services/export/exportFormats';
import { getOutputDurationSec } from '../../services/export/exportProject';
import type { ExportSettings } from '../../services/storage/jobRecords';

const FORMAT_ROWS: ExportFormat[][] = [
  ['m4a', 'aac', 'mp3'],
  ['alac', 'flac', 'wav'],
];
const BITRATES_KBPS = [128, 192, 256, 320];

interface ExportOptionsProps {
  settings: ExportSettings;
  onChange: (changes: Partial<ExportSettings>) => void;
}

export function ExportOptions({ settings, onChange }: ExportOptionsProps) {
  const { t } = useTranslation('export');
  const { formatQuantity } = useFormatters();
  const project = useProject(visibleProject => visibleProject);
  const loopRange = usePlaybackState(state => state.loopRange) ?? settings.range;
  const loopLabel = loopRange
    ? t('loop', { duration: formatDuration(getOutputDurationSec(project, loopRange)) })
    : t('noLoop');

  return (
    <>
      <Field label={t('format')}>
        {FORMAT_ROWS.map(formats => (
          <Row key={formats[0]} $gap={8}>
            {formats.map(format => (
              <OptionTile
                key={format}
                label={format.toUpperCase()}
                isSelected={format === settings.format}
                onPress={() => onChange({ format })}
              >
                <Text
                  variant="headline"
                  weight="bold"
                  color={format === settings.format ? 'accent' : 'textPrimary'}
                >
                  {format.toUpperCase()}
                </Text>
                <Text variant="caption" color="textSecondary">
                  {t(`formats.${format}`)}
                </Text>
              </OptionTile>
            ))}
          </Row>
        ))}
      </Field>
      {isLossless(settings.format) ? (
        <Notice color="accent" icon="check-decagram-outline" message={t('losslessQuality')} />
      ) : (
        <Field label={t('quality')}>
          <SegmentedControl
            label={t('quality')}
            segments={BITRATES_KBPS.map(value => ({ value, label: String(value) }))}
            value={settings.bitrateKbps}
            onChange={bitrateKbps => onChange({ bitrateKbps })}
          />
        </Field>
      )}
      <Field label={t('sampleRate')}>
        <SegmentedControl
          label={t('sampleRate')}
          segments={[
            { value: 44100, label: formatQuantity(44.1, 'kHz', 1) },
            { value: 48000, label: formatQuantity(48, 'kHz') },
          ]}
          value={settings.sampleRate}
          onChange={sampleRate => onChange({ sampleRate })}
        />
      </Field>
      <Field label={t('range')}>
        <SegmentedControl
          label={t('range')}
          segments={[
            {
              value: 'whole',
              label: t('wholeSong', { duration: formatDuration(getOutputDurationSec(project)) }),
            },
            { value: 'loop', label: loopLabel, isDisabled: !loopRange },
          ]}
          value={settings.range ? 'loop' : 'whole'}
          onChange={choice => onChange({ range: choice === 'loop' ? loopRange : undefined })}
        />
      </Field>
      <TextField
        label={t('fileName')}
        value={settings.fileName}
        suffix={`.${EXPORT_FORMATS[settings.format].extension}`}
        maxLength={MAX_NAME_LENGTH}
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={fileName => onChange({ fileName })}
      />
    </>
  );
}
