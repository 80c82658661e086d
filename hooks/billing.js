import { useMutation, useQuery } from '@tanstack/react-query';

import { usePurchaseDelivery } from './deliveries';
import { useServices } from '../contexts/ServicesContext';
import { useShowToast } from '../contexts/ToastContext';
import { t } from '../i18n';
import { queryKeys } from '../services/api/queryKeys';
import { playSuccessHaptic } from '../utils/haptics';

const ACTIVATED_OUTCOMES = ['purchased', 'restored'];

export function usePlans() {
  const { billing } = useServices();
  // Not cached, because a purchase or another store account changes the eligibility for a trial.
  return useQuery({ queryKey: queryKeys.storePlans, queryFn: () => billing.getPlans(), gcTime: 0 });
}

/** The Paywall's actions. They share one mutation, so only the latest outcome is shown. */
export function useCheckout({ onActivated }) {
  const delivery = usePurchaseDelivery();
  const showToast = useShowToast();
  const mutation = useMutation({ mutationFn: ({ runAction }) => runAction() });

  function handleOutcome(outcome) {
    if (ACTIVATED_OUTCOMES.includes(outcome)) {
      playSuccessHaptic();
      showToast(t(`premium.paywall.outcomes.${outcome}`));
      onActivated();
    }
  }

  function startAction(name, runAction) {
    mutation.mutate({ name, runAction }, { onSuccess: handleOutcome });
  }

  return {
    /** @type {import('../services/billing/purchaseDelivery').PurchaseOutcome | undefined} */
    outcome: mutation.data,
    error: mutation.error,
    /** @type {'purchase' | 'restore' | null} */
    pendingAction: mutation.isPending ? mutation.variables.name : null,
    purchasePlan: (planId) => startAction('purchase', () => delivery.purchasePlan(planId)),
    retryActivation: () => startAction('purchase', () => delivery.activateEntitlement('purchased')),
    restorePurchase: () => startAction('restore', delivery.restorePurchase),
  };
}
