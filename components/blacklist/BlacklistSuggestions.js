import { useIngredientSearch } from '../../hooks/ingredientSearch';
import { t } from '../../i18n';
import {
  describeTarget,
  findEntry,
  getTargetKey,
  getTargetName,
} from '../../utils/blacklistEntries';
import { listBlacklistSuggestions } from '../../utils/blacklistSuggestions';
import { NAME_LINE_LIMIT } from '../../utils/textFormat';
import { colors } from '../../utils/theme';
import { RowGroup } from '../Card';
import { EmptyState } from '../EmptyState';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { QueryFallback } from '../QueryFallback';
import { SectionHeading } from '../SectionHeading';

export function BlacklistSuggestions({ searchText, entries, families, onAdd }) {
  const searchQuery = useIngredientSearch(searchText);
  const targets = listBlacklistSuggestions({
    searchText,
    ingredients: searchQuery.data ?? [],
    families,
  });

  if (searchQuery.data && targets.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('blacklist.suggestions.noMatchTitle')}
        message={t('blacklist.suggestions.noMatchMessage')}
      />
    );
  }
  return (
    <>
      {targets.length > 0 && (
        <>
          <SectionHeading title={t('blacklist.suggestions.heading')} />
          <RowGroup>
            {targets.map((target) => (
              <SuggestionRow
                key={getTargetKey(target)}
                target={target}
                isListed={Boolean(findEntry(entries, target))}
                onAdd={onAdd}
              />
            ))}
          </RowGroup>
        </>
      )}
      {!searchQuery.data && <QueryFallback query={searchQuery} />}
    </>
  );
}

function SuggestionRow({ target, isListed, onAdd }) {
  const name = getTargetName(target);
  if (isListed) {
    return (
      <ListRow
        accessible
        icon="checkmark"
        tone="neutral"
        title={name}
        titleLineLimit={NAME_LINE_LIMIT}
        subtitle={t('blacklist.suggestions.alreadyListed')}
      />
    );
  }
  const subtitle = describeTarget(target, name);
  return (
    <ListRow
      aria-label={t('blacklist.addLabel', { name })}
      accessibilityHint={subtitle}
      icon={target.family ? 'layers-outline' : 'flask-outline'}
      title={name}
      titleLineLimit={NAME_LINE_LIMIT}
      subtitle={subtitle}
      trailing={<Icon name="add-circle-outline" size={24} color={colors.primaryText} />}
      hasChevron={false}
      onPress={() => onAdd(target)}
    />
  );
}
