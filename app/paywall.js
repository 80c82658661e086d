import { PremiumOffer } from '../components/paywall/PremiumOffer';
import { SubscribedSummary } from '../components/paywall/SubscribedSummary';
import { useAccount } from '../hooks/account';
import { useCheckout } from '../hooks/billing';
import { useNavigateBack } from '../hooks/useNavigateBack';

export default function PaywallScreen() {
  const { data: account } = useAccount();
  const navigateBack = useNavigateBack();
  const checkout = useCheckout({ onActivated: navigateBack });

  return account?.plan === 'premium' ? (
    <SubscribedSummary account={account} onClose={navigateBack} />
  ) : (
    <PremiumOffer checkout={checkout} />
  );
}
