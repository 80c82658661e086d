import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { colors, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { Divider } from '../Card';
import { Chip } from '../Chip';
import { DisclaimerFooter } from '../DisclaimerFooter';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { RowGroupItem } from '../RowGroupItem';
import { SectionHeading } from '../SectionHeading';
import { TextButton } from '../TextButton';
import { WrappingRow } from '../WrappingRow';

export function IngredientListControls({
  filters,
  selectedFilter,
  isEditing,
  isOffline,
  onSelectFilter,
  onToggleEditing,
}) {
  return (
    <>
      <SectionHeading
        title={t('result.list.title')}
        action={
          <TextButton
            label={t(isEditing ? 'result.list.done' : 'result.list.edit')}
            disabled={isOffline}
            onPress={onToggleEditing}
          />
        }
      />
      {isEditing && (
        <AppText variant="caption" style={styles.hint}>
          {t('result.list.editHint')}
        </AppText>
      )}
      {filters.length > 1 && (
        <WrappingRow>
          {filters.map(({ name, entries }) => (
            <Chip
              key={name}
              label={t(`result.list.filters.${name}`, { count: entries.length })}
              isSelected={name === selectedFilter.name}
              onPress={() => onSelectFilter(name)}
            />
          ))}
        </WrappingRow>
      )}
    </>
  );
}

export function IngredientListFooter({ unreadCount, isOffline, onAddIngredient }) {
  return (
    <View style={styles.footer}>
      <RowGroupItem isLast>
        {unreadCount > 0 && (
          <>
            <ListRow
              accessible
              icon="eye-off-outline"
              tone="warning"
              title={t('result.unread.title')}
              subtitle={`${t('result.unread.count', { count: unreadCount })} ${t('result.unread.hint')}`}
            />
            <Divider />
          </>
        )}
        <ListRow
          leading={<Icon name="add-circle-outline" size={22} color={colors.primaryText} />}
          title={t('result.list.add')}
          titleColor={colors.primaryText}
          hasChevron={false}
          disabled={isOffline}
          onPress={onAddIngredient}
        />
      </RowGroupItem>
      <DisclaimerFooter />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.xs },
  footer: { gap: spacing.md },
});
