import { dateLocale } from '../i18n';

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
