import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/Toast';
import { useAppRuntime } from '../../contexts/AppContext';
import type { PlanId } from '../../model/entitlement';
import { logFailure } from '../../services/diagnosticLog';
import type { Plan } from '../../services/interfaces/Billing';
import { runWithTimeout } from '../../services/runWithTimeout';

/** Purchases and restores have no timeout, because the user may be signing in to the store. */
const PLANS_TIMEOUT_MS = 15000;

type PlansState = { status: 'loading' | 'unreachable' } | { status: 'ready'; plans: Plan[] };
type StoreRequest = 'purchasePlan' | 'restorePurchases';
type Problem = 'refused' | 'unreachable' | 'nothingToRestore';

export function usePurchase() {
  const { t } = useTranslation('settings');
  const { services, entitlements } = useAppRuntime();
  const [plansState, setPlansState] = useState<PlansState>({ status: 'loading' });
  const [activeRequest, setActiveRequest] = useState<StoreRequest | null>(null);
  const [problem, setProblem] = useState<Problem | null>(null);

  const loadPlans = useCallback(async () => {
    setProblem(null);
    setPlansState({ status: 'loading' });
    try {
      const plans = await runWithTimeout(PLANS_TIMEOUT_MS, () => services.billing.getPlans());
      setPlansState({ status: 'ready', plans });
    } catch (error) {
      logFailure('getPlans', error);
      setPlansState({ status: 'unreachable' });
    }
  }, [services]);
  useEffect(() => void loadPlans(), [loadPlans]);

  async function runRequest(request: StoreRequest, run: () => Promise<void>) {
    setProblem(null);
    setActiveRequest(request);
    try {
      await run();
    } catch (error) {
      logFailure(request, error);
      setProblem('unreachable');
    }
    setActiveRequest(null);
  }

  return {
    plansState,
    activeRequest,
    problem: problem ?? (plansState.status === 'unreachable' ? 'unreachable' : null),
    loadPlans,
    purchasePlan: (planId: PlanId) =>
      runRequest('purchasePlan', async () => {
        const status = await entitlements.purchasePlan(planId);
        if (status === 'purchased') showToast(t('ads.thanks'));
        if (status === 'refused') setProblem('refused');
      }),
    restorePurchases: () =>
      runRequest('restorePurchases', async () => {
        if (await entitlements.restorePurchases()) showToast(t('ads.restored'));
        else setProblem('nothingToRestore');
      }),
  };
}
