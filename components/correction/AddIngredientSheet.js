import { CorrectionSheet } from './CorrectionSheet';
import { IngredientPicker } from './IngredientPicker';
import { useCorrectAnalysis } from '../../hooks/corrections';
import { useIsOffline } from '../../hooks/useIsOffline';
import { t } from '../../i18n';

export function AddIngredientSheet({ analysis, onClose }) {
  const isOffline = useIsOffline();
  const correction = useCorrectAnalysis(analysis.id);
  return (
    <CorrectionSheet
      correction={correction}
      title={t('result.correction.addTitle')}
      onClose={onClose}
    >
      <IngredientPicker
        analysis={analysis}
        disabled={isOffline || correction.isPending}
        onSelect={(ingredientId) => correction.mutate({ ingredientId }, { onSuccess: onClose })}
      />
    </CorrectionSheet>
  );
}
