import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { IconTile, type IconName } from '../../components/Icon';
import { Card, Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { useErrorToast } from '../../components/Toast';
import { useAppRuntime, useServices } from '../../contexts/AppContext';
import type { Entitlement } from '../../model/entitlement';
import type { ColorName } from '../../theme/themes';
import { PurchaseForm } from './PurchaseForm';

/** The stores' own pages for changing or cancelling a subscription. */
const SUBSCRIPTION_URLS = {
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions',
};

const DATE_FORMAT = { day: 'numeric', month: 'short', year: 'numeric' } as const;

function CardTitle(props: { icon: IconName; color: ColorName; title: string; detail: string }) {
  return (
    <Row $gap={12}>
      <IconTile name={props.icon} color={props.color} />
      <Column $flex>
        <Text role="heading" variant="headline">
          {props.title}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {props.detail}
        </Text>
      </Column>
    </Row>
  );
}

function SubscriptionCard({ plan, expiresAt }: Entitlement) {
  const { t, i18n } = useTranslation('settings');
  const { device } = useServices();
  const showError = useErrorToast();
  const details = [t(`ads.plans.${plan ?? 'monthly'}.name`)];
  if (expiresAt !== null && expiresAt > Date.now()) {
    const date = new Date(expiresAt).toLocaleDateString(i18n.language, DATE_FORMAT);
    details.push(t('ads.paidUntil', { date }));
  }
  const openStore = () =>
    Linking.openURL(SUBSCRIPTION_URLS[device.system]).catch(error => showError('openStore', error));
  return (
    <Card $gap={12}>
      <CardTitle
        icon="check-decagram-outline"
        color="green"
        title={t('ads.adFree')}
        detail={details.join(' · ')}
      />
      <Button label={t('ads.manage')} icon="open-in-new" onPress={openStore} />
    </Card>
  );
}

export function RemoveAdsCard() {
  const { t } = useTranslation('settings');
  const { activeEntitlement, isPurchasePending } = useStore(useAppRuntime().entitlements.store);
  if (activeEntitlement) return <SubscriptionCard {...activeEntitlement} />;
  return (
    <Card $gap={10} $padding="14px 14px 2px">
      <CardTitle
        icon="star-four-points-outline"
        color="warning"
        title={t('ads.title')}
        detail={t('ads.detail')}
      />
      <PurchaseForm isPurchasePending={isPurchasePending} />
    </Card>
  );
}
