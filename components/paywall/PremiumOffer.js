import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { BenefitList } from './BenefitList';
import { CheckoutActions } from './CheckoutActions';
import { PlanPicker } from './PlanPicker';
import { usePlans } from '../../hooks/billing';
import { t } from '../../i18n';
import { PageHeading } from '../PageHeading';
import { ScrollContent } from '../ScrollContent';

export function PremiumOffer({ checkout }) {
  const plansQuery = usePlans();
  const [selectedPlanId, setSelectedPlanId] = useState(null);
  const plans = plansQuery.data ?? [];
  const selectedPlan = plans.find(({ id }) => id === selectedPlanId) ?? plans[0];
  const scrollViewRef = useRef(null);

  // Restore is in the header, so on a small screen its notice could appear out of view.
  function scrollToNotice() {
    if (checkout.outcome || checkout.error) {
      scrollViewRef.current.scrollToEnd({ animated: false });
    }
  }

  return (
    <ScrollContent
      ref={scrollViewRef}
      onContentSizeChange={scrollToNotice}
      contentStyle={styles.content}
    >
      <PageHeading
        align="center"
        overline={t('premium.paywall.overline')}
        title={t('premium.paywall.title')}
      />
      <BenefitList />
      <PlanPicker
        plansQuery={plansQuery}
        selectedPlan={selectedPlan}
        disabled={checkout.pendingAction !== null}
        onSelect={setSelectedPlanId}
      />
      <CheckoutActions checkout={checkout} plansQuery={plansQuery} selectedPlan={selectedPlan} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
});
