import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { colors, sizes } from '../utils/theme';

export function TextButton({ label, disabled, style, ...touchableProps }) {
  return (
    <Touchable disabled={disabled} style={[styles.button, style]} {...touchableProps}>
      <AppText
        variant="bodyStrong"
        align="center"
        color={disabled ? colors.textDisabled : colors.primaryText}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
});
