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
  const unreadNote = unreadCount > 0 && !analysis.partlyRead && (
    <StatusNote
      message={`${t('result.unread.title')}. ${t('result.unread.count', { count: unreadCount })}`}
    />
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
          {unreadNote}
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
      {!hasAlerts && !isAwaitingAlerts && !analysis.partlyRead && (
        <NoAlertsCard hasProhibitedNotice={prohibitedEntries.length > 0}>
          {uncheckedNote}
          {unreadNote}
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
