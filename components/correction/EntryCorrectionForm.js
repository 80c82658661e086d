import { IngredientPicker } from './IngredientPicker';
import { useIsOffline } from '../../hooks/useIsOffline';
import { t } from '../../i18n';
import { hasPossibleAlerts } from '../../utils/analysisAlerts';
import { NAME_LINE_LIMIT } from '../../utils/textFormat';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { DeleteConfirmation } from '../DeleteConfirmation';

/** Replaces or removes `entry`. A removal that could hide a warning asks first. */
export function EntryCorrectionForm({
  analysis,
  entry,
  isPending,
  isConfirmingRemoval,
  onToggleConfirmation,
  onReplace,
  onRemove,
}) {
  const disabled = useIsOffline() || isPending;
  const needsConfirmation = entry.matched || hasPossibleAlerts(entry);
  const name = entry.ingredient?.inciName ?? t('result.quotedText', { text: entry.rawText });

  if (isConfirmingRemoval) {
    return (
      <DeleteConfirmation
        message={t('result.correction.removeMessage', { name })}
        confirmLabel={t('result.correction.confirmRemove')}
        isBusy={isPending}
        onConfirm={onRemove}
        onCancel={onToggleConfirmation}
      />
    );
  }
  return (
    <>
      {entry.matched && (
        <AppText numberOfLines={NAME_LINE_LIMIT}>
          {t('result.correction.currentMatch', { name })}
        </AppText>
      )}
      <IngredientPicker
        analysis={analysis}
        entry={entry}
        disabled={disabled}
        onSelect={onReplace}
      />
      <Button
        variant="secondary"
        label={t(entry.matched ? 'result.correction.remove' : 'result.correction.notIngredient')}
        disabled={disabled}
        onPress={needsConfirmation ? onToggleConfirmation : onRemove}
      />
    </>
  );
}
