import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIngredientSearch } from '../../hooks/ingredientSearch';
import { t } from '../../i18n';
import { listCorrectionSuggestions } from '../../utils/correctionSuggestions';
import { describeIngredient } from '../../utils/resultDescriptions';
import { NAME_LINE_LIMIT } from '../../utils/textFormat';
import { radii, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { RowGroup } from '../Card';
import { ListRow } from '../ListRow';
import { ErrorNotice } from '../Notice';
import { SearchField } from '../SearchField';
import { Skeleton, SkeletonBlock } from '../Skeleton';
import { TextButton } from '../TextButton';

const MAX_SEARCH_RESULT_COUNT = 6;
// Fills the space above the keyboard, so the field stays in position as the results change.
const SEARCH_RESULTS_MIN_HEIGHT = 260;

/** Offers the names closest to `entry`, if there is one, until the user types a search. */
export function IngredientPicker({ analysis, entry, disabled, onSelect }) {
  const [searchText, setSearchText] = useState('');
  const hasSearchText = searchText.trim() !== '';
  const isSuggesting = Boolean(entry) && !hasSearchText;
  const query = useIngredientSearch(isSuggesting ? entry.rawText : searchText);
  const searchResults = query.data ?? [];
  const candidates = isSuggesting
    ? listCorrectionSuggestions(entry, searchResults)
    : searchResults.slice(0, MAX_SEARCH_RESULT_COUNT);

  return (
    <>
      <SearchField
        label={t('result.correction.search')}
        value={searchText}
        onChangeText={setSearchText}
        autoFocus={!entry}
      />
      <View style={[styles.results, !isSuggesting && styles.searchResults]}>
        {isSuggesting || hasSearchText ? (
          <>
            <CandidateList
              analysis={analysis}
              candidates={candidates}
              disabled={disabled}
              onSelect={onSelect}
            />
            <SearchStatus query={query} hasCandidates={candidates.length > 0} />
          </>
        ) : (
          <SearchMessage message={t('result.correction.searchHint')} />
        )}
      </View>
    </>
  );
}

function CandidateList({ analysis, candidates, disabled, onSelect }) {
  const listedIds = new Set(analysis.ingredients.map(({ ingredientId }) => ingredientId));
  return candidates.length > 0 ? (
    <RowGroup>
      {candidates.map((ingredient) => (
        <ListRow
          key={ingredient.id}
          title={ingredient.inciName}
          titleLineLimit={NAME_LINE_LIMIT}
          subtitle={
            listedIds.has(ingredient.id)
              ? t('result.correction.alreadyListed')
              : describeIngredient(ingredient)
          }
          disabled={disabled}
          onPress={() => onSelect(ingredient.id)}
        />
      ))}
    </RowGroup>
  ) : null;
}

function SearchStatus({ query, hasCandidates }) {
  if (query.isError) {
    return (
      <>
        <ErrorNotice error={query.error} />
        <TextButton label={t('common.tryAgain')} onPress={() => query.refetch()} />
      </>
    );
  }
  if (hasCandidates || query.isPaused) {
    return null;
  }
  if (query.isPending || query.isPlaceholderData) {
    return (
      <Skeleton>
        <SkeletonBlock height={128} borderRadius={radii.card} />
      </Skeleton>
    );
  }
  return <SearchMessage message={t('result.correction.noMatch')} />;
}

function SearchMessage({ message }) {
  return (
    <AppText align="center" style={styles.message}>
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  results: { gap: spacing.sm },
  searchResults: { minHeight: SEARCH_RESULTS_MIN_HEIGHT },
  message: { padding: spacing.lg },
});
