import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from './AppText';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { colors, outlinedSurface, radii, sizes, spacing } from '../utils/theme';
import { MAX_FONT_SCALE, textStyles } from '../utils/typography';

/** A labelled input. `errorMessage` replaces `hint` below it. */
export function TextField({ label, hint, errorMessage, style, inputStyle, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(errorMessage);
  return (
    <View style={[styles.field, style]}>
      <AppText variant="bodyStrong" aria-hidden style={styles.annotation}>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        selectionColor={colors.primaryAccent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          textStyles.input,
          styles.input,
          isFocused && styles.focused,
          errorMessage && styles.invalid,
          inputStyle,
        ]}
        {...inputProps}
      />
      {Boolean(errorMessage || hint) && (
        <AppText variant="caption" color={errorMessage && colors.danger} style={styles.annotation}>
          {errorMessage || hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  annotation: { paddingHorizontal: spacing.xs },
  input: {
    ...outlinedSurface,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
});
