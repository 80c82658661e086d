import { useState } from 'react';

import { BlacklistEntryList } from '../../components/blacklist/BlacklistEntryList';
import { BlacklistFooter } from '../../components/blacklist/BlacklistFooter';
import { BlacklistHeader } from '../../components/blacklist/BlacklistHeader';
import { FamilySheet } from '../../components/blacklist/FamilySheet';
import { Screen } from '../../components/Screen';
import { useBlacklist, useIngredientFamilies } from '../../hooks/blacklist';
import { useBlacklistEditor } from '../../hooks/useBlacklistEditor';
import { useIsOffline } from '../../hooks/useIsOffline';

export default function BlacklistScreen() {
  const blacklistQuery = useBlacklist();
  const familiesQuery = useIngredientFamilies();
  const { addTarget, deleteEntry } = useBlacklistEditor();
  const [typedText, setTypedText] = useState('');
  const [familyEntry, setFamilyEntry] = useState(null);
  const searchText = useIsOffline() ? '' : typedText.trim();
  const rows = searchText === '' ? (blacklistQuery.data ?? []) : [];

  function addSuggestion(target) {
    addTarget(target);
    setTypedText('');
  }

  function deleteFamilyEntry() {
    deleteEntry(familyEntry);
    setFamilyEntry(null);
  }

  return (
    <Screen hasTabBar queries={blacklistQuery.data ? [blacklistQuery, familiesQuery] : []}>
      <BlacklistEntryList
        header={
          <BlacklistHeader
            searchText={typedText}
            onSearchTextChange={setTypedText}
            hasRows={rows.length > 0}
          />
        }
        footer={
          <BlacklistFooter
            searchText={searchText}
            blacklistQuery={blacklistQuery}
            families={familiesQuery.data ?? []}
            onAdd={addSuggestion}
          />
        }
        entries={rows}
        queries={[blacklistQuery, familiesQuery]}
        onOpenFamily={setFamilyEntry}
        onDelete={deleteEntry}
      />
      {familyEntry && (
        <FamilySheet
          family={familyEntry.family}
          onRemove={deleteFamilyEntry}
          onClose={() => setFamilyEntry(null)}
        />
      )}
    </Screen>
  );
}
