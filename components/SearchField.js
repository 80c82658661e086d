import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { t } from '../i18n';
import { colors, outlinedSurface, radii, shadows, sizes, spacing } from '../utils/theme';
import { LIMITED_FONT_SCALE, textStyles } from '../utils/typography';

export function SearchField({
  label,
  icon = 'search-outline',
  value,
  onChangeText,
  disabled,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focused, disabled && styles.disabled]}>
      <Icon name={icon} color={colors.textSecondary} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        editable={!disabled}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        selectionColor={colors.primaryAccent}
        style={[textStyles.input, styles.input]}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clear')}
          color={colors.borderStrong}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    ...outlinedSurface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.pill,
    boxShadow: shadows.card,
  },
  focused: { borderColor: colors.primary },
  disabled: { backgroundColor: colors.surfaceMuted },
  input: { flex: 1, minWidth: 0, minHeight: sizes.field },
});
