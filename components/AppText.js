import { Text } from 'react-native';

import { LIMITED_FONT_SCALE, MAX_FONT_SCALE, textStyles } from '../utils/typography';

const LARGE_VARIANTS = ['score', 'display', 'title'];

/** @param {{ variant?: keyof typeof textStyles } & import('react-native').TextProps} props */
export function AppText({ variant = 'body', color, align, style, ...textProps }) {
  return (
    <Text
      maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? LIMITED_FONT_SCALE : MAX_FONT_SCALE}
      style={[textStyles[variant], color && { color }, align && { textAlign: align }, style]}
      {...textProps}
    />
  );
}
