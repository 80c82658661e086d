import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBlacklist } from '../../hooks/blacklist';
import { t } from '../../i18n';
import { openIngredientCard } from '../../utils/navigation';
import { describeAlertReason } from '../../utils/resultDescriptions';
import { NAME_LINE_LIMIT, summarizeEntryNames, truncateName } from '../../utils/textFormat';
import { colors } from '../../utils/theme';
import { Divider } from '../Card';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';

/** One kind of alert. It opens its only ingredient, or expands to list several. */
export function AlertGroup({ group: { alert, icon, entries } }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const title = t('result.alerts.groupTitle', {
    alert: t(`common.alerts.${alert}`),
    name: truncateName(entries[0].ingredient.inciName),
    count: entries.length,
  });

  if (entries.length === 1) {
    return <AlertRow alert={alert} entry={entries[0]} icon={icon} title={title} />;
  }
  return (
    <>
      <ListRow
        icon={icon}
        tone="warning"
        title={title}
        subtitle={t(`result.alerts.groupReasons.${alert}`, { names: summarizeEntryNames(entries) })}
        trailing={
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            size={16}
            color={colors.borderStrong}
          />
        }
        hasChevron={false}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        entries.map((entry) => (
          <View key={entry.position} style={styles.member}>
            <Divider />
            <AlertRow alert={alert} entry={entry} title={entry.ingredient.inciName} />
          </View>
        ))}
    </>
  );
}

function AlertRow({ alert, entry, icon, title }) {
  const blacklist = useBlacklist().data;
  return (
    <ListRow
      icon={icon}
      tone="warning"
      title={title}
      titleLineLimit={NAME_LINE_LIMIT}
      subtitle={describeAlertReason(alert, entry, blacklist)}
      onPress={() => openIngredientCard(entry.ingredientId)}
    />
  );
}

const styles = StyleSheet.create({
  member: { backgroundColor: colors.background },
});
