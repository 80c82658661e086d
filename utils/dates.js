import { dateLocale, t } from '../i18n';

/** Returns "1 February" or "February 1", as the user's region writes it. */
function formatDayAndMonth(timestamp, options) {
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
  return formatDayAndMonth(date, { month: 'short', year: getYearFormat(date) });
}

export function formatMonth(date) {
  return date.toLocaleDateString(dateLocale, { month: 'long', year: getYearFormat(date) });
}

/** The quota resets on the 1st in UTC, which is still the day before in the Americas. */
export function formatResetDate(timestamp) {
  return formatDayAndMonth(timestamp, { timeZone: 'UTC' });
}

export function formatRenewalDate(timestamp) {
  return formatDayAndMonth(timestamp, { year: getYearFormat(new Date(timestamp)) });
}

/** Formats "2025", "2025-12" or "2025-12-05" with the precision that it has. */
export function formatDataDate(isoDate) {
  const [, month, day] = isoDate.split('-');
  return new Date(isoDate).toLocaleDateString(dateLocale, {
    year: 'numeric',
    month: month && 'short',
    day: day && 'numeric',
    timeZone: 'UTC',
  });
}

/** Returns the `year` option, which omits the current year. */
function getYearFormat(date) {
  return date.getFullYear() === new Date().getFullYear() ? undefined : 'numeric';
}
