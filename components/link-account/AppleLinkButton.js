import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { StyleSheet } from 'react-native';

import { radii, sizes } from '../../utils/theme';

/** Apple's own button, which has no disabled state, so this one dims it and ignores its presses. */
export function AppleLinkButton({ disabled, onPress }) {
  return (
    <AppleAuthenticationButton
      testID="apple-link-button"
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={AppleAuthenticationButtonStyle.WHITE_OUTLINE}
      cornerRadius={radii.button}
      accessibilityState={{ disabled }}
      onPress={disabled ? undefined : onPress}
      style={[styles.button, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: '100%', height: sizes.button },
  disabled: { opacity: 0.35 },
});
