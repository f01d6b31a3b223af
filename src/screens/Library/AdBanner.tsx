import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { Badge } from '../../components/Badge';
import { ContentColumn } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { useBottomPadding } from '../../components/Screen';
import { useAdBanner } from './useAdBanner';

/** The bottom edge of the Library. Without a banner it collapses to the bottom inset. */
export function AdBanner({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation('settings');
  const bottomPadding = useBottomPadding();
  const banner = useAdBanner();
  if (!banner) return <View style={{ height: bottomPadding }} />;
  return (
    <Container style={{ paddingBottom: bottomPadding - 8 }}>
      <ContentColumn>
        <ListRow
          icon="star-four-points-outline"
          iconColor="warning"
          title={t(`banner.${banner.campaign}.title`)}
          subtitle={t(`banner.${banner.campaign}.detail`)}
          onPress={onPress}
        >
          <Badge label={t('banner.badge')} />
        </ListRow>
      </ContentColumn>
    </Container>
  );
}

const Container = styled.View`
  padding-top: 2px;
  border-top-width: 1px;
  border-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.surface};
`;
