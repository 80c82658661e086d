import { AlertsBanner } from './AlertsBanner';
import { NoAlertsCard } from './NoAlertsCard';
import { PartlyReadCard } from './PartlyReadCard';
import { ProhibitedNotice } from './ProhibitedNotice';
import { StatusCard, StatusNote } from './StatusCard';
import { useIsAwaitingAlerts } from '../../hooks/staleAlerts';
import { useIsOffline } from '../../hooks/useIsOffline';
import { t } from '../../i18n';
import {
  groupAlerts,
  listPossibleMatches,
  listProhibitedEntries,
  listUnrecognizedEntries,
} from '../../utils/analysisAlerts';
import { describeUnreadNames } from '../../utils/resultDescriptions';
import { listUnreadEntries } from '../../utils/unreadEntries';
import { TextButton } from '../TextButton';

/** Everything that must be read before the score. */
export function ResultWarnings({ analysis, hasRefetchFailed, onCorrectEntries, onAddIngredient }) {
  const isOffline = useIsOffline();
  const isAwaitingAlerts = useIsAwaitingAlerts([analysis]);
  const prohibitedEntries = listProhibitedEntries(analysis);
  const unrecognizedEntries = listUnrecognizedEntries(analysis);
  const unreadCount = listUnreadEntries(analysis).length;
  const groups = groupAlerts(analysis);
  const possibleMatches = listPossibleMatches(analysis);
  const hasAlerts = groups.length > 0 || possibleMatches.length > 0;
  const fixEntries = () => onCorrectEntries(unrecognizedEntries);
  const uncheckedNote = unrecognizedEntries.length > 0 && !analysis.partlyRead && (
    <UncheckedNote count={unrecognizedEntries.length} disabled={isOffline} onFix={fixEntries} />
  );

  return (
    <>
      {prohibitedEntries.length > 0 && <ProhibitedNotice entries={prohibitedEntries} />}
      {isAwaitingAlerts && <StaleAlertsCard isDisconnected={isOffline || hasRefetchFailed} />}
      {hasAlerts && (
        <AlertsBanner
          groups={groups}
          possibleMatches={possibleMatches}
          onCorrectEntries={onCorrectEntries}
        >
          {uncheckedNote}
        </AlertsBanner>
      )}
      {analysis.partlyRead && (
        <PartlyReadCard
          inputKind={analysis.inputKind}
          unrecognizedCount={unrecognizedEntries.length}
          unreadCount={unreadCount}
          onFix={fixEntries}
          onAddIngredient={onAddIngredient}
        />
      )}
      {unreadCount > 0 && !analysis.partlyRead && <UnreadNamesCard count={unreadCount} />}
      {!hasAlerts && !isAwaitingAlerts && !analysis.partlyRead && (
        <NoAlertsCard hasProhibitedNotice={prohibitedEntries.length > 0}>
          {uncheckedNote}
        </NoAlertsCard>
      )}
    </>
  );
}

function UncheckedNote({ count, disabled, onFix }) {
  return (
    <StatusNote
      message={t('result.unchecked.message', { count })}
      action={
        <TextButton
          label={t('result.fix')}
          aria-label={t('result.unchecked.fix', { count })}
          disabled={disabled}
          onPress={onFix}
        />
      }
    />
  );
}

function UnreadNamesCard({ count }) {
  return (
    <StatusCard tone="warning" icon="eye-off-outline" title={t('result.unread.warning')}>
      <StatusNote message={describeUnreadNames(count)} />
    </StatusCard>
  );
}

function StaleAlertsCard({ isDisconnected }) {
  const state = isDisconnected ? 'disconnected' : 'updating';
  return (
    <StatusCard
      tone={isDisconnected ? 'warning' : 'neutral'}
      icon="sync-outline"
      title={t(`result.staleAlerts.${state}.title`)}
    >
      <StatusNote message={t(`result.staleAlerts.${state}.message`)} />
    </StatusCard>
  );
}
