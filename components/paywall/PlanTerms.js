import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { formatPlanTerms } from '../../utils/subscriptionTerms';
import { spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { TextButton } from '../TextButton';
import { WrappingRow } from '../WrappingRow';

const LEGAL_PAGES = ['terms', 'privacy'];

/** The price and renewal terms of `plan`, once it has loaded, and the links to the legal pages. */
export function PlanTerms({ plan, disabled }) {
  return (
    <View style={styles.terms}>
      {plan && (
        <AppText variant="caption" align="center">
          {formatPlanTerms(plan)}
        </AppText>
      )}
      <WrappingRow style={styles.links}>
        {LEGAL_PAGES.map((page) => (
          <TextButton
            key={page}
            role="link"
            label={t(`premium.paywall.${page}`)}
            disabled={disabled}
            onPress={() => router.navigate(`/about/${page}`)}
          />
        ))}
      </WrappingRow>
    </View>
  );
}

const styles = StyleSheet.create({
  terms: { marginTop: spacing.xs },
  links: { justifyContent: 'center', columnGap: spacing.xxl },
});
