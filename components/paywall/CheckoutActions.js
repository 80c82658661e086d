import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { CheckoutNotice } from './CheckoutNotice';
import { useIsOffline } from '../../hooks/useIsOffline';
import { t } from '../../i18n';
import { formatPlanTerms } from '../../utils/subscriptionTerms';
import { spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { TextButton } from '../TextButton';
import { WrappingRow } from '../WrappingRow';

const LEGAL_PAGES = ['terms', 'privacy'];

export function CheckoutActions({ checkout, plansQuery, selectedPlan }) {
  return (
    <View style={styles.actions}>
      <CheckoutNotice checkout={checkout} />
      <CheckoutButton checkout={checkout} plansQuery={plansQuery} selectedPlan={selectedPlan} />
      {selectedPlan && (
        <AppText variant="caption" align="center">
          {formatPlanTerms(selectedPlan)}
        </AppText>
      )}
      <WrappingRow style={styles.links}>
        {LEGAL_PAGES.map((page) => (
          <TextButton
            key={page}
            role="link"
            label={t(`premium.paywall.${page}`)}
            disabled={checkout.pendingAction !== null}
            onPress={() => router.navigate(`/about/${page}`)}
          />
        ))}
      </WrappingRow>
    </View>
  );
}

function CheckoutButton({ checkout, plansQuery, selectedPlan }) {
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

const styles = StyleSheet.create({
  actions: { gap: spacing.md, marginTop: 'auto', marginBottom: -spacing.lg },
  // The links' touch targets already supply the vertical space.
  links: { justifyContent: 'center', columnGap: spacing.xxl, marginTop: -spacing.md },
});
