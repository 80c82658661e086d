import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { t } from '../../i18n';
import { DeleteConfirmation } from '../DeleteConfirmation';
import { Sheet } from '../Sheet';

/** While `isEnabled`, asks before a button, a swipe or Android's back button closes the screen. */
export function DiscardGuard({ isEnabled, inputKind }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const closeSheet = () => setBlockedAction(null);

  usePreventRemove(isEnabled, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  function confirmDiscard() {
    closeSheet();
    navigation.dispatch(blockedAction);
  }

  if (!blockedAction) {
    return null;
  }
  return (
    <Sheet title={t(`scan.discard.${inputKind}.title`)} onClose={closeSheet}>
      <DeleteConfirmation
        message={t(`scan.discard.${inputKind}.message`)}
        confirmLabel={t('scan.discard.confirm')}
        onConfirm={confirmDiscard}
        onCancel={closeSheet}
      />
    </Sheet>
  );
}
