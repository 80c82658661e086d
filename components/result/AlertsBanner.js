import { ActionLabel } from './ActionLabel';
import { AlertGroup } from './AlertGroup';
import { StatusCard } from './StatusCard';
import { useIsOffline } from '../../hooks/useIsOffline';
import { t } from '../../i18n';
import { truncateName } from '../../utils/textFormat';
import { AppText } from '../AppText';
import { ListRow } from '../ListRow';

/** `children` is an optional last row. */
export function AlertsBanner({ groups, possibleMatches, onCorrectEntries, children }) {
  const title =
    groups.length > 0
      ? t('result.alerts.title', { count: groups.length })
      : t('result.alerts.possibleTitle', { count: possibleMatches.length });
  return (
    <StatusCard tone="warning" icon="alert-circle" title={title}>
      {groups.map((group) => (
        <AlertGroup key={group.alert} group={group} />
      ))}
      {possibleMatches.map((entry) => (
        <PossibleMatchRow
          key={entry.position}
          entry={entry}
          onPress={() => onCorrectEntries([entry])}
        />
      ))}
      {children}
    </StatusCard>
  );
}

function PossibleMatchRow({ entry: { rawText, possibleMatch }, onPress }) {
  // A disabled row is dimmed, and a warning must stay legible offline.
  const isEditable = !useIsOffline();
  return (
    <ListRow
      icon="help-outline"
      tone="warning"
      title={t('result.alerts.possibleMatch', {
        name: truncateName(possibleMatch.ingredient.inciName),
      })}
      subtitle={possibleMatch.alerts.map((alert) => t(`common.alerts.${alert}`)).join(', ')}
      badge={isEditable && <ActionLabel label={t('result.alerts.check')} />}
      hasChevron={false}
      onPress={isEditable ? onPress : undefined}
    >
      <AppText variant="caption">{t('result.readAs', { text: truncateName(rawText) })}</AppText>
    </ListRow>
  );
}
