import { StyleSheet } from 'react-native';

import { colors } from './theme';

const SERIF_MEDIUM = 'CormorantGaramond-Medium';
const SERIF_SEMIBOLD = 'CormorantGaramond-SemiBold';

export const fontAssets = {
  [SERIF_MEDIUM]: require('../assets/fonts/CormorantGaramond-Medium.ttf'),
  [SERIF_SEMIBOLD]: require('../assets/fonts/CormorantGaramond-SemiBold.ttf'),
};

/** Layouts hold up to this scale, which is Android's largest. iOS would go beyond 3. */
export const MAX_FONT_SCALE = 2;

/** The limit for text inside a shape of fixed size, and for headings that are already large. */
export const LIMITED_FONT_SCALE = 1.3;

// A `fontWeight` would make Android fall back to the system font.
const serif = { fontFamily: SERIF_MEDIUM, fontVariant: ['lining-nums'], color: colors.textPrimary };
// Android clips text to its view, and these headings' descenders extend below their line height.
const descenderPadding = { paddingBottom: 3, marginBottom: -3 };
const semibold = { fontWeight: '600', color: colors.textPrimary };

export const textStyles = StyleSheet.create({
  score: { ...serif, fontFamily: SERIF_SEMIBOLD, fontSize: 72, lineHeight: 78 },
  display: { ...serif, ...descenderPadding, fontSize: 36, lineHeight: 39, letterSpacing: -0.3 },
  title: { ...serif, ...descenderPadding, fontSize: 27, lineHeight: 31, letterSpacing: -0.2 },
  headline: { ...semibold, fontSize: 17, lineHeight: 22 },
  bodyStrong: { ...semibold, fontSize: 15, lineHeight: 21 },
  body: { fontSize: 15, lineHeight: 21, color: colors.textBody },
  caption: { fontSize: 13, lineHeight: 18, color: colors.textSecondary },
  // A field's border shows the focus, so the input needs no outline of its own.
  input: { fontSize: 16, color: colors.textPrimary, outlineStyle: 'solid', outlineWidth: 0 },
  tag: { ...semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    ...semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.9,
    textTransform: 'uppercase',
    color: colors.primaryText,
  },
});
