import { Notice } from './Notice';
import { useHasStaleAlerts } from '../hooks/staleAlerts';
import { t } from '../i18n';

/** Warns above a list whose alerts predate a profile or blacklist change, unless it is updating. */
export function StaleAlertsBanner({ analyses, isFetching }) {
  const hasStaleAlerts = useHasStaleAlerts(analyses);
  return hasStaleAlerts && !isFetching ? <Notice message={t('history.staleAlerts')} /> : null;
}
