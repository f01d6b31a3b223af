import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { OptionTile } from '../../components/OptionTile';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../contexts/AppContext';
import type { PlanId } from '../../model/entitlement';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { usePurchase } from './usePurchase';

export function PurchaseForm({ isPurchasePending }: { isPurchasePending: boolean }) {
  const { t } = useTranslation(['settings', 'common']);
  const { device } = useServices();
  const { plansState, activeRequest, problem, loadPlans, purchasePlan, restorePurchases } =
    usePurchase();
  const [planId, setPlanId] = useState<PlanId>('yearly');
  const [areTermsShown, setAreTermsShown] = useState(false);
  const isBusy = activeRequest !== null;
  const isPurchasing = activeRequest === 'purchasePlan';

  return (
    <>
      {plansState.status === 'loading' && (
        <Row accessible role="progressbar" aria-label={t('ads.loading')} $gap={8}>
          <PlanSkeleton />
          <PlanSkeleton />
        </Row>
      )}
      {plansState.status === 'ready' && (
        <Row role="radiogroup" aria-label={t('ads.title')} $gap={8}>
          {plansState.plans.map(({ id, priceText }) => (
            <OptionTile
              key={id}
              label={`${t(`ads.plans.${id}.name`)}, ${priceText}`}
              isSelected={id === planId}
              isRaised
              onPress={() => isBusy || setPlanId(id)}
            >
              <Text variant="footnote" color="textSecondary">
                {t(`ads.plans.${id}.name`)}
              </Text>
              <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
                {priceText}
              </Text>
            </OptionTile>
          ))}
        </Row>
      )}
      {problem && <Notice message={t(`ads.problems.${problem}`)} />}
      {isPurchasePending && !problem && (
        <Notice color="accent" icon="clock-outline" message={t('ads.pending')} />
      )}

      <Column>
        {plansState.status === 'unreachable' ? (
          <Button label={t('common:retry')} isDisabled={isBusy} onPress={loadPlans} />
        ) : (
          <Button
            label={
              plansState.status === 'loading'
                ? t('ads.loading')
                : t(isPurchasing ? 'ads.purchasing' : `ads.plans.${planId}.subscribe`)
            }
            variant="filled"
            isLoading={plansState.status === 'loading' || isPurchasing}
            isDisabled={isBusy}
            onPress={() => purchasePlan(planId)}
          />
        )}
        <Row $gap={8} $justify="space-between">
          <Link aria-expanded={areTermsShown} onPress={() => setAreTermsShown(!areTermsShown)}>
            <Text variant="caption" color="textSecondary">
              {t('ads.renews')}
            </Text>
            <Icon
              name={areTermsShown ? 'chevron-up' : 'chevron-down'}
              size={16}
              color="textSecondary"
            />
          </Link>
          <Link aria-label={t('ads.restore')} disabled={isBusy} onPress={restorePurchases}>
            {activeRequest === 'restorePurchases' && <Spinner />}
            <Text variant="label" color="accent" align="right">
              {t('ads.restore')}
            </Text>
          </Link>
        </Row>
        {areTermsShown && (
          <Terms variant="footnote" color="textSecondary">
            {t(`ads.terms.${device.system}`)}
          </Terms>
        )}
      </Column>
    </>
  );
}

const PlanSkeleton = styled.View`
  flex: 1;
  height: 66px;
  border-radius: ${RADII.button}px;
  background-color: ${({ theme }) => theme.colors.surfaceRaised};
`;

const Link = styled(Touchable)`
  flex-shrink: 1;
  flex-direction: row;
  align-items: center;
  gap: 4px;
  padding: 6px 0;
  min-height: ${MIN_TOUCH_SIZE}px;
`;

const Terms = styled(Text)`
  padding-bottom: 12px;
`;
