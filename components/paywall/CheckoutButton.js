import { useIsOffline } from '../../hooks/useIsOffline';
import { t } from '../../i18n';
import { Button } from '../Button';

export function CheckoutButton({ checkout, plansQuery, selectedPlan }) {
  const isDisabled = useIsOffline() || checkout.pendingAction === 'restore';
  if (checkout.outcome === 'undelivered') {
    return (
      <Button
        label={t('premium.paywall.activate')}
        disabled={isDisabled}
        onPress={checkout.retryActivation}
      />
    );
  }
  if (!selectedPlan && plansQuery.isError) {
    return (
      <Button
        label={t('common.tryAgain')}
        disabled={isDisabled}
        onPress={() => plansQuery.refetch()}
      />
    );
  }
  return (
    <Button
      label={t('premium.paywall.subscribe')}
      disabled={isDisabled || !selectedPlan}
      isBusy={checkout.pendingAction === 'purchase'}
      onPress={() => checkout.purchasePlan(selectedPlan.id)}
    />
  );
}
