import { useIsOffline } from '../../hooks/useIsOffline';
import { t } from '../../i18n';
import { findEntry } from '../../utils/blacklistEntries';
import { Chip } from '../Chip';
import { SectionHeading } from '../SectionHeading';
import { WrappingRow } from '../WrappingRow';

/** Offers the families that are not on the blacklist yet. */
export function FamilyChips({ entries, families, onAdd }) {
  const isOffline = useIsOffline();
  const unlistedFamilies = families.filter((family) => !findEntry(entries, { family }));
  if (unlistedFamilies.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t('blacklist.family.chipsHeading')} />
      <WrappingRow>
        {unlistedFamilies.map((family) => (
          <Chip
            key={family.id}
            aria-label={t('blacklist.addLabel', { name: family.name })}
            label={family.name}
            icon="add"
            disabled={isOffline}
            onPress={() => onAdd({ family })}
          />
        ))}
      </WrappingRow>
    </>
  );
}
