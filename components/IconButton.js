import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { radii, sizes } from '../utils/theme';

export function IconButton({ icon, label, color, disabled, style, ...touchableProps }) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.button, disabled && styles.disabled, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.35 },
});
