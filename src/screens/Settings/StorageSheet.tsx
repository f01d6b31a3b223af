import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { ModalSheet } from '../../components/ModalSheet';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/formatters';
import type { StorageUsage } from '../../services/storage/storageUsage';
import type { ColorName } from '../../theme/themes';

const CATEGORIES = [
  { name: 'audio', icon: 'waveform', color: 'accent' },
  { name: 'edits', icon: 'music-note', color: 'violet' },
  { name: 'cache', icon: 'cached', color: 'blue' },
] as const;

interface StorageSheetProps {
  usage: StorageUsage;
  isClearing: boolean;
  onClearCache: () => void;
  onClose: () => void;
}

export function StorageSheet({ usage, isClearing, onClearCache, onClose }: StorageSheetProps) {
  const { t } = useTranslation('settings');
  const { formatByteCount } = useFormatters();
  const subtitle = [
    t('storage.used', { size: formatByteCount(usage.total) }),
    t('storage.free', { size: formatByteCount(usage.free) }),
  ].join(' · ');
  const footer = (
    <Button
      label={t(usage.cache > 0 ? 'storage.clear' : 'storage.cleared')}
      isDisabled={usage.cache === 0}
      isLoading={isClearing}
      onPress={onClearCache}
    />
  );
  return (
    <ModalSheet title={t('storage.title')} subtitle={subtitle} footer={footer} onClose={onClose}>
      <Row aria-hidden $gap={3}>
        {CATEGORIES.filter(({ name }) => usage[name] > 0).map(({ name, color }) => (
          <Share key={name} $color={color} style={{ flexGrow: usage[name] }} />
        ))}
      </Row>
      <Column>
        {CATEGORIES.map(({ name, icon, color }) => (
          <ListRow
            key={name}
            icon={icon}
            iconColor={color}
            title={t(`storage.${name}.title`)}
            subtitle={t(`storage.${name}.detail`)}
          >
            <Text variant="label" isTabular>
              {formatByteCount(usage[name])}
            </Text>
          </ListRow>
        ))}
      </Column>
    </ModalSheet>
  );
}

const Share = styled.View<{ $color: ColorName }>`
  width: 6px;
  height: 12px;
  border-radius: 4px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;
