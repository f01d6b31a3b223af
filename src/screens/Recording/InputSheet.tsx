import { useTranslation } from 'react-i18next';
import { Card, Column } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { ModalSheet } from '../../components/ModalSheet';
import { SliderRow } from '../../components/SliderRow';
import { Text } from '../../components/Text';
import { useAppRuntime, useSetting } from '../../contexts/AppContext';
import { useFormatters } from '../../i18n/formatters';
import type { RecordingSetup } from './useRecordingSetup';

export const INPUT_ICONS = {
  builtin: 'microphone',
  wired: 'headset',
  bluetooth: 'bluetooth',
} as const;

const MAX_OFFSET_MS = 300;

export function InputSheet({ setup, onClose }: { setup: RecordingSetup; onClose: () => void }) {
  const { t } = useTranslation('recording');
  const { formatSigned } = useFormatters();
  const { settings } = useAppRuntime();
  const offsetMs = useSetting('recordingOffsetMs');
  const setOffset = (recordingOffsetMs: number) => settings.updateSettings({ recordingOffsetMs });
  return (
    <ModalSheet title={t('input')} onClose={onClose}>
      <Column role="radiogroup" aria-label={t('input')}>
        {setup.routes.inputs.map(({ id, kind, name }) => (
          <ListRow
            key={id}
            icon={INPUT_ICONS[kind]}
            title={t(`inputKinds.${kind}`)}
            subtitle={kind === 'builtin' ? undefined : name}
            isChecked={id === setup.input.id}
            onPress={() => setup.chooseInput(id)}
          />
        ))}
      </Column>
      <Card $isRaised>
        <SliderRow
          label={t('offset')}
          value={offsetMs}
          valueText={`${formatSigned(offsetMs)} ms`}
          min={-MAX_OFFSET_MS}
          max={MAX_OFFSET_MS}
          origin={0}
          step={5}
          onChange={setOffset}
          onCommit={setOffset}
        />
        <Text variant="footnote" color="textSecondary">
          {t('offsetDetail')}
        </Text>
      </Card>
    </ModalSheet>
  );
}
