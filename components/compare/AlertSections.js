import { ComparisonRow } from './ComparisonRow';
import { useBlacklist } from '../../hooks/blacklist';
import { useIsAwaitingAlerts } from '../../hooks/staleAlerts';
import { t } from '../../i18n';
import { describeAlertReason, describeProhibition } from '../../utils/resultDescriptions';
import { isListIncomplete } from '../../utils/unreadEntries';
import { Notice } from '../Notice';
import { NoAlertsCard } from '../result/NoAlertsCard';
import { StatusCard } from '../result/StatusCard';
import { SectionHeading } from '../SectionHeading';

/** Banned ingredients, then the user's alerts by kind. */
export function AlertSections({ analyses, prohibitedRows, alertGroups }) {
  const isAwaitingAlerts = useIsAwaitingAlerts(analyses);
  const hasProhibited = prohibitedRows.length > 0;
  const hasAlerts = alertGroups.length > 0;
  const mayLackAlerts = isAwaitingAlerts || analyses.some(isListIncomplete);
  return (
    <>
      {isAwaitingAlerts && <Notice icon="sync-outline" message={t('compare.staleAlerts')} />}
      {hasProhibited && <ProhibitedCard analyses={analyses} rows={prohibitedRows} />}
      {hasAlerts && <SectionHeading title={t('compare.alertsHeading')} />}
      {alertGroups.map((group) => (
        <AlertCard key={group.alert} analyses={analyses} {...group} />
      ))}
      {!hasAlerts && !mayLackAlerts && <NoAlertsCard hasProhibitedNotice={hasProhibited} />}
    </>
  );
}

function ProhibitedCard({ analyses, rows }) {
  return (
    <StatusCard
      tone="danger"
      icon="warning"
      title={t('compare.prohibited', { count: rows.length })}
    >
      {rows.map((row) => (
        <ComparisonRow
          key={row.entry.ingredient.id}
          analyses={analyses}
          row={row}
          subtitle={describeProhibition(row.entry.ingredient)}
        />
      ))}
    </StatusCard>
  );
}

function AlertCard({ analyses, alert, icon, rows }) {
  const { data: blacklist } = useBlacklist();
  return (
    <StatusCard tone="warning" icon={icon} title={t(`common.alerts.${alert}`)}>
      {rows.map((row) => (
        <ComparisonRow
          key={row.entry.ingredient.id}
          analyses={analyses}
          row={row}
          subtitle={describeAlertReason(alert, row.entry, blacklist)}
        />
      ))}
    </StatusCard>
  );
}
