import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Field } from '../../components/Field';
import { Card, Column } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDuration, useFormatters } from '../../i18n/formatters';
import type { Upload } from '../../services/wifi/UploadStore';
import { getHitSlop } from '../../theme/metrics';
import { getTint } from '../../theme/themes';

const BUTTON_HEIGHT = 34;

function UploadRow({ upload, onImport }: { upload: Upload; onImport: () => void }) {
  const { t } = useTranslation(['wifi', 'common']);
  const { formatByteCount, formatPercent } = useFormatters();
  const { name } = upload;
  const size = formatByteCount(upload.byteCount);

  if (upload.status === 'rejected') {
    const reason = t(`common:errors.${upload.error}`);
    return (
      <ListRow icon="alert-circle-outline" iconColor="danger" title={name} subtitle={reason} />
    );
  }
  if (upload.status === 'ready') {
    const subtitle = `${formatDuration(upload.durationSec)} · ${size}`;
    return (
      <ListRow icon="check" iconColor="green" title={name} subtitle={subtitle}>
        <ImportButton
          aria-label={t('importNamed', { name })}
          hitSlop={getHitSlop(BUTTON_HEIGHT)}
          onPress={onImport}
        >
          <Text variant="label" color="accent">
            {t('import')}
          </Text>
        </ImportButton>
      </ListRow>
    );
  }
  const fraction = upload.byteCount / upload.bodyByteCount;
  const subtitle = t('progress', { size, total: formatByteCount(upload.bodyByteCount) });
  return (
    <ReceivingRow>
      <ListRow icon="music-note" title={name} subtitle={subtitle}>
        <Text variant="label" color="accent" isTabular>
          {formatPercent(fraction * 100)}
        </Text>
      </ListRow>
      <ProgressBar label={name} fraction={fraction} />
    </ReceivingRow>
  );
}

interface UploadListProps {
  uploads: Upload[];
  onImport: (upload: Upload) => void;
}

export function UploadList({ uploads, onImport }: UploadListProps) {
  const { t } = useTranslation('wifi');
  return (
    <Field label={t('received')}>
      <Card $padding="6px 14px">
        {uploads.length === 0 && (
          <ListRow
            icon="tray-arrow-down"
            iconColor="textSecondary"
            title={t('waitingTitle')}
            subtitle={t('waitingDetail')}
          />
        )}
        {uploads.map(upload => (
          <UploadRow key={upload.path} upload={upload} onImport={() => onImport(upload)} />
        ))}
      </Card>
    </Field>
  );
}

const ReceivingRow = styled(Column)`
  padding-bottom: 8px;
`;

const ImportButton = styled(Touchable)`
  min-height: ${BUTTON_HEIGHT}px;
  justify-content: center;
  padding: 0 12px;
  border-radius: ${BUTTON_HEIGHT / 2}px;
  border: 1px solid ${({ theme }) => theme.colors.accent};
  background-color: ${({ theme }) => getTint(theme, 'accent')};
`;
