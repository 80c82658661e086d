import { useAddBlacklistEntry, useDeleteBlacklistEntry } from '../../hooks/blacklist';
import { useIsOffline } from '../../hooks/useIsOffline';
import { t } from '../../i18n';
import { joinPhrases } from '../../utils/textFormat';
import { RowGroup } from '../Card';
import { ToggleRow } from '../ToggleRow';

/** `matchingEntries` are the blacklist entries that cover `ingredient`, undefined until loaded. */
export function BlacklistToggle({ ingredient, matchingEntries }) {
  const isOffline = useIsOffline();
  const addEntry = useAddBlacklistEntry();
  const deleteEntry = useDeleteBlacklistEntry();
  const ingredientEntry = matchingEntries?.find((entry) => entry.ingredientId);
  return (
    <RowGroup>
      <ToggleRow
        icon="ban-outline"
        title={t('ingredient.blacklist.toggle')}
        subtitle={describeCoverage(matchingEntries)}
        value={Boolean(ingredientEntry)}
        disabled={isOffline || !matchingEntries}
        onValueChange={(isListed) =>
          isListed ? addEntry.mutate({ ingredient }) : deleteEntry.mutate(ingredientEntry)
        }
      />
    </RowGroup>
  );
}

function describeCoverage(matchingEntries = []) {
  const familyNames = matchingEntries.filter((entry) => entry.familyId).map(({ label }) => label);
  if (familyNames.length > 0) {
    return t('ingredient.blacklist.coveredByFamily', { families: joinPhrases(familyNames) });
  }
  return t(
    matchingEntries.length > 0 ? 'ingredient.blacklist.listed' : 'ingredient.blacklist.unlisted',
  );
}
