import { Modal } from 'react-native';

/** A transparent modal that also covers Android's status and navigation bars. */
export function OverlayModal(modalProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      {...modalProps}
    />
  );
}
