import { BlacklistSuggestions } from './BlacklistSuggestions';
import { FamilyChips } from './FamilyChips';
import { t } from '../../i18n';
import { EmptyState } from '../EmptyState';
import { QueryFallback } from '../QueryFallback';

/** Everything under the rows: the suggestions during a search, and otherwise the family chips. */
export function BlacklistFooter({ searchText, blacklistQuery, families, onAdd }) {
  const entries = blacklistQuery.data;
  if (searchText !== '') {
    return (
      <BlacklistSuggestions
        searchText={searchText}
        entries={entries ?? []}
        families={families}
        onAdd={onAdd}
      />
    );
  }
  if (!entries) {
    return <QueryFallback query={blacklistQuery} />;
  }
  return (
    <>
      {entries.length === 0 && (
        <EmptyState
          icon="ban-outline"
          title={t('blacklist.empty.title')}
          message={t('blacklist.empty.message')}
        />
      )}
      <FamilyChips entries={entries} families={families} onAdd={onAdd} />
    </>
  );
}
