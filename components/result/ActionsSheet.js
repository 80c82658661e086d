import { useState } from 'react';

import { useDeleteAnalysis, useUpdateAnalysis } from '../../hooks/analysisEdits';
import { useNavigateBack } from '../../hooks/useNavigateBack';
import { t } from '../../i18n';
import { MAX_PRODUCT_NAME_LENGTH } from '../../utils/productName';
import { colors } from '../../utils/theme';
import { Button } from '../Button';
import { RowGroup } from '../Card';
import { DeleteConfirmation } from '../DeleteConfirmation';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';

/**
 * `step` is "menu", "rename", "delete", or null while closed. The component stays mounted, so a
 * typed name survives a dismissal or a failed save.
 */
export function ActionsSheet({ analysis, step, onChangeStep, onEditList }) {
  const navigateBack = useNavigateBack();
  const updateAnalysis = useUpdateAnalysis(analysis);
  const deleteAnalysis = useDeleteAnalysis();
  const [draftName, setDraftName] = useState(null);
  const name = draftName ?? analysis.productName;
  const closeSheet = () => onChangeStep(null);

  function saveName() {
    closeSheet();
    updateAnalysis.mutate({ productName: name.trim() }, { onSuccess: () => setDraftName(null) });
  }

  function editList() {
    closeSheet();
    onEditList();
  }

  function confirmDeletion() {
    closeSheet();
    deleteAnalysis.mutate(analysis.id);
    navigateBack();
  }

  if (step === null) {
    return null;
  }
  return (
    <Sheet title={t(`result.actions.titles.${step}`)} onClose={closeSheet}>
      {step === 'menu' && <ActionMenu onChangeStep={onChangeStep} onEditList={editList} />}
      {step === 'rename' && (
        <RenameForm name={name} onChangeName={setDraftName} onSave={saveName} />
      )}
      {step === 'delete' && (
        <DeleteConfirmation
          message={t('history.deletion.message')}
          confirmLabel={t('common.delete')}
          onConfirm={confirmDeletion}
          onCancel={closeSheet}
        />
      )}
    </Sheet>
  );
}

function ActionMenu({ onChangeStep, onEditList }) {
  return (
    <RowGroup>
      <ListRow
        icon="create-outline"
        title={t('result.actions.rename')}
        onPress={() => onChangeStep('rename')}
      />
      <ListRow
        icon="list-outline"
        title={t('result.actions.editList')}
        subtitle={t('result.actions.editListHint')}
        onPress={onEditList}
      />
      <ListRow
        icon="trash-outline"
        tone="danger"
        title={t('result.actions.delete')}
        titleColor={colors.danger}
        onPress={() => onChangeStep('delete')}
      />
    </RowGroup>
  );
}

function RenameForm({ name, onChangeName, onSave }) {
  return (
    <>
      <TextField
        label={t('result.actions.nameLabel')}
        placeholder={t('result.actions.namePlaceholder')}
        hint={t('result.actions.nameHint')}
        value={name}
        onChangeText={onChangeName}
        onSubmitEditing={onSave}
        maxLength={MAX_PRODUCT_NAME_LENGTH}
        enterKeyHint="done"
        autoCorrect={false}
        autoFocus
      />
      <Button label={t('result.actions.saveName')} onPress={onSave} />
    </>
  );
}
