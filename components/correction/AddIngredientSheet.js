import { CorrectionSheet } from './CorrectionSheet';
import { IngredientPicker } from './IngredientPicker';
import { useCorrectAnalysis } from '../../hooks/corrections';
import { useIsOffline } from '../../hooks/useIsOffline';
import { t } from '../../i18n';
import { listUnreadEntries } from '../../utils/unreadEntries';

export function AddIngredientSheet({ analysis, onClose }) {
  const isOffline = useIsOffline();
  const correction = useCorrectAnalysis(analysis.id);

  /** A name that is new to the list replaces an unread entry, if there is one. */
  function addIngredient(ingredientId) {
    const isListed = analysis.ingredients.some((entry) => entry.ingredientId === ingredientId);
    const position = isListed ? undefined : listUnreadEntries(analysis)[0]?.position;
    correction.mutate({ position, ingredientId }, { onSuccess: onClose });
  }

  return (
    <CorrectionSheet
      correction={correction}
      title={t('result.correction.addTitle')}
      onClose={onClose}
    >
      <IngredientPicker
        analysis={analysis}
        disabled={isOffline || correction.isPending}
        onSelect={addIngredient}
      />
    </CorrectionSheet>
  );
}
