import { t } from '../i18n';
import { groupAlerts, listPossibleMatches, listProhibitedEntries } from './analysisAlerts';

/**
 * Returns the warnings that a list names beside a score, most serious first.
 *
 * @returns {{ label: string, tone: string, spokenLabel?: string }[]}
 */
export function listWarnings(analysis) {
  const prohibitedCount = listProhibitedEntries(analysis).length;
  const alertNames = groupAlerts(analysis).map(({ alert }) => t(`common.alerts.${alert}`));
  const possibleMatchCount = listPossibleMatches(analysis).length;
  return [
    prohibitedCount > 0 && {
      label: t('history.row.prohibited', { count: prohibitedCount }),
      tone: 'danger',
    },
    alertNames.length > 0 && summarizeAlerts(alertNames),
    possibleMatchCount > 0 && {
      label: t('history.row.possibleMatch', { count: possibleMatchCount }),
      tone: 'warning',
    },
  ].filter(Boolean);
}

function summarizeAlerts(alertNames) {
  const [firstAlert] = alertNames;
  const count = alertNames.length;
  return {
    label:
      count > 1
        ? t('history.row.severalAlerts', { firstAlert, otherCount: count - 1 })
        : firstAlert,
    spokenLabel: t('history.row.spokenAlerts', { count, alerts: alertNames.join(', ') }),
    tone: 'warning',
  };
}
