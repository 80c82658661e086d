import { useAccount } from './account';
import { SUBSCRIPTION_SETTINGS_URLS } from '../config/storeProducts';
import { useServices } from '../contexts/ServicesContext';
import { useShowToast } from '../contexts/ToastContext';
import { t } from '../i18n';
import { DEVICE_STORE } from '../services/billing/deviceStore';

/** Returns a function that opens the settings of the store that bills the user. */
export function useManageSubscription() {
  const { openUrl } = useServices();
  const showToast = useShowToast();
  // A linked account can have subscribed on the other platform.
  const store = useAccount().data?.entitlement?.store ?? DEVICE_STORE;
  return () =>
    openUrl(SUBSCRIPTION_SETTINGS_URLS[store]).catch(() =>
      showToast(t('premium.subscription.manageFailed')),
    );
}
