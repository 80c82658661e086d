import { useIsOffline } from '../../hooks/useIsOffline';
import { t } from '../../i18n';
import { ErrorNotice, Notice } from '../Notice';
import { OfflineBanner } from '../OfflineBanner';

const INFORMATION_STYLE = { tone: 'neutral', icon: 'information-circle-outline' };
const OUTCOME_STYLES = {
  pending: { tone: 'warning', icon: 'time-outline' },
  undelivered: { tone: 'warning', icon: 'time-outline' },
  refused: { tone: 'danger' },
  cancelled: INFORMATION_STYLE,
  expired: INFORMATION_STYLE,
  nothingToRestore: INFORMATION_STYLE,
};

/** Explains why the last purchase or restore did not start Premium, or why none is possible. */
export function CheckoutNotice({ checkout: { outcome, error } }) {
  const isOffline = useIsOffline();
  if (outcome in OUTCOME_STYLES) {
    return (
      <Notice {...OUTCOME_STYLES[outcome]} message={t(`premium.paywall.outcomes.${outcome}`)} />
    );
  }
  return isOffline ? (
    <OfflineBanner message={t('premium.paywall.offline')} />
  ) : (
    <ErrorNotice error={error} />
  );
}
