import { dateLocale, t } from '../i18n';

/** Returns "1 February" or "February 1", as the user's region writes it. */
export function formatDayAndMonth(timestamp, options) {
  return new Date(timestamp).toLocaleDateString(dateLocale, {
    day: 'numeric',
    month: 'long',
    ...options,
  });
}

/** Returns "Today", "Yesterday", "5 Jan", or "5 Jan 2026" for an earlier year. */
export function formatScanDate(timestamp) {
  const date = new Date(timestamp);
  const today = new Date();
  const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);
  if (date.toDateString() === today.toDateString()) {
    return t('common.today');
  }
  if (date.toDateString() === yesterday.toDateString()) {
    return t('common.yesterday');
  }
  const year = date.getFullYear() === today.getFullYear() ? undefined : 'numeric';
  return formatDayAndMonth(date, { month: 'short', year });
}
