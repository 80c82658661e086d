import { useState } from 'react';

import { BenefitList } from './BenefitList';
import { CheckoutButton } from './CheckoutButton';
import { CheckoutNotice } from './CheckoutNotice';
import { PaywallFrame } from './PaywallFrame';
import { PlanPicker } from './PlanPicker';
import { PlanTerms } from './PlanTerms';
import { usePlans } from '../../hooks/billing';
import { useIsWindowShort } from '../../hooks/windowLayout';
import { t } from '../../i18n';

// The window height that shows the benefits, both plans and the footer together.
const FULL_OFFER_HEIGHT = 760;

/** A short window shows the plans and their terms first, so the price is in view with Subscribe. */
export function PremiumOffer({ checkout }) {
  const isWindowShort = useIsWindowShort(FULL_OFFER_HEIGHT);
  const plansQuery = usePlans();
  const [selectedPlanId, setSelectedPlanId] = useState(null);
  const plans = plansQuery.data ?? [];
  const selectedPlan = plans.find(({ id }) => id === selectedPlanId) ?? plans[0];
  const isBusy = checkout.pendingAction !== null;

  return (
    <PaywallFrame
      title={t('premium.paywall.title')}
      checkout={checkout}
      footer={
        <>
          <CheckoutNotice checkout={checkout} />
          <CheckoutButton checkout={checkout} plansQuery={plansQuery} selectedPlan={selectedPlan} />
          {!isWindowShort && <PlanTerms plan={selectedPlan} disabled={isBusy} />}
        </>
      }
    >
      {!isWindowShort && <BenefitList />}
      <PlanPicker
        plansQuery={plansQuery}
        selectedPlan={selectedPlan}
        disabled={isBusy}
        onSelect={setSelectedPlanId}
      />
      {isWindowShort && (
        <>
          <PlanTerms plan={selectedPlan} disabled={isBusy} />
          <BenefitList />
        </>
      )}
    </PaywallFrame>
  );
}
