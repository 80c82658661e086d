import { AppText } from './AppText';
import { Button } from './Button';
import { t } from '../i18n';

/** The content of a `Sheet` that asks before deleting. `children` go above the buttons. */
export function DeleteConfirmation({
  message,
  confirmLabel,
  isBusy,
  onConfirm,
  onCancel,
  children,
}) {
  return (
    <>
      <AppText>{message}</AppText>
      {children}
      <Button variant="danger" label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
      <Button variant="secondary" label={t('common.cancel')} disabled={isBusy} onPress={onCancel} />
    </>
  );
}
