import { useDeleteAccount } from '../../hooks/account';
import { useManageSubscription } from '../../hooks/useManageSubscription';
import { t } from '../../i18n';
import { getErrorMessage } from '../../utils/errorMessages';
import { DeleteConfirmation } from '../DeleteConfirmation';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { TextButton } from '../TextButton';

export function DeleteAccountSheet({ entitlement, onClose }) {
  const deleteAccount = useDeleteAccount();
  const manageSubscription = useManageSubscription();
  // A store keeps retrying a failed payment after Premium has lapsed.
  const mayBeBilled = entitlement?.active || entitlement?.willRenew;

  function closeUnlessDeleting() {
    if (!deleteAccount.isPending) {
      onClose();
    }
  }

  return (
    <Sheet title={t('account.deletion.title')} onClose={closeUnlessDeleting}>
      <DeleteConfirmation
        message={t('account.deletion.message')}
        confirmLabel={t('account.deletion.confirm')}
        isBusy={deleteAccount.isPending}
        onConfirm={() => deleteAccount.mutate()}
        onCancel={onClose}
      >
        {mayBeBilled && (
          <>
            <Notice
              icon="card-outline"
              message={t(`account.deletion.billing.${entitlement.store}`)}
            />
            <TextButton
              label={t('account.deletion.manageSubscription')}
              onPress={() => manageSubscription()}
            />
          </>
        )}
        {deleteAccount.isError && (
          <Notice
            tone="danger"
            title={t('account.deletion.failed')}
            message={getErrorMessage(deleteAccount.error)}
          />
        )}
      </DeleteConfirmation>
    </Sheet>
  );
}
