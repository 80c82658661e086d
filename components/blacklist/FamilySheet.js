import { useIsOffline } from '../../hooks/useIsOffline';
import { t } from '../../i18n';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { Sheet } from '../Sheet';
import { WrappingRow } from '../WrappingRow';

export function FamilySheet({ family, onRemove, onClose }) {
  const isOffline = useIsOffline();
  return (
    <Sheet overline={t('blacklist.family.overline')} title={family.name} onClose={onClose}>
      <AppText>{family.description}</AppText>
      <AppText variant="bodyStrong">
        {t('blacklist.family.members', { count: family.memberCount })}
      </AppText>
      <WrappingRow>
        {family.exampleNames.map((name) => (
          <Chip key={name} label={name} />
        ))}
      </WrappingRow>
      <Button
        variant="secondary"
        icon="trash-outline"
        label={t('blacklist.family.remove')}
        disabled={isOffline}
        onPress={onRemove}
      />
    </Sheet>
  );
}
