import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { PaywallHeader } from '../components/paywall/PaywallHeader';
import { PremiumOffer } from '../components/paywall/PremiumOffer';
import { SubscribedSummary } from '../components/paywall/SubscribedSummary';
import { Screen } from '../components/Screen';
import { useAccount } from '../hooks/account';
import { useCheckout } from '../hooks/billing';
import { useNavigateBack } from '../hooks/useNavigateBack';
import { colors } from '../utils/theme';

const GRADIENT = {
  colors: [colors.primaryBorder, colors.primaryBackground, colors.background],
  // The darkest color ends above the header, whose text needs a contrast of 4.5:1.
  locations: [0, 0.08, 0.3],
};

export default function PaywallScreen() {
  const navigateBack = useNavigateBack();
  const { data: account } = useAccount();
  const checkout = useCheckout({ onActivated: navigateBack });
  const isSubscribed = account?.plan === 'premium';

  return (
    <LinearGradient {...GRADIENT} style={styles.background}>
      <Screen style={styles.screen}>
        <PaywallHeader checkout={checkout} canRestore={!isSubscribed} onClose={navigateBack} />
        {isSubscribed ? (
          <SubscribedSummary account={account} onClose={navigateBack} />
        ) : (
          <PremiumOffer checkout={checkout} />
        )}
      </Screen>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1 },
  screen: { backgroundColor: 'transparent' },
});
