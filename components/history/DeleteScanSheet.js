import { useDeleteAnalysis } from '../../hooks/analysisEdits';
import { t } from '../../i18n';
import { getProductName } from '../../utils/productName';
import { DeleteConfirmation } from '../DeleteConfirmation';
import { Sheet } from '../Sheet';

export function DeleteScanSheet({ analysis, onClose }) {
  const { mutate: deleteAnalysis } = useDeleteAnalysis();

  function confirmDeletion() {
    deleteAnalysis(analysis.id);
    onClose();
  }

  return (
    <Sheet
      overline={getProductName(analysis)}
      title={t('history.deletion.title')}
      onClose={onClose}
    >
      <DeleteConfirmation
        message={t('history.deletion.message')}
        confirmLabel={t('history.deletion.confirm')}
        onConfirm={confirmDeletion}
        onCancel={onClose}
      />
    </Sheet>
  );
}
