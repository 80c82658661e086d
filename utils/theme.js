export const colors = {
  background: '#FAF7F5',
  surface: '#FFFFFF',
  surfaceMuted: '#F3ECE8',
  surfaceDisabled: '#EDE5E0',
  surfaceInverse: '#191716',
  border: '#E8E0DB',
  borderStrong: '#968981',
  toggleTrack: '#D9CEC7',
  scrim: 'rgba(25, 23, 22, 0.45)',

  textPrimary: '#191716',
  textBody: '#3D3734',
  textSecondary: '#665E59',
  textDisabled: '#857A73',
  textInverse: '#FFFFFF',

  // `primary` reaches 4.5:1 only as a fill under white text. Links and icons use `primaryText`.
  primary: '#9C686D',
  primaryText: '#8F5A5A',
  primaryBackground: '#F7ECEC',
  primaryBorder: '#EBD3D3',
  primaryAccent: '#C98B8B',

  success: '#256A42',
  successBackground: '#E8F0E9',
  successAccent: '#A8CFB6',
  warning: '#8A5000',
  warningBackground: '#F7EDDF',
  warningAccent: '#E6BE82',
  danger: '#C1271B',
  dangerBackground: '#FAEAE7',
  dangerAccent: '#E8A19A',

  cameraBackground: '#0B0A09',
  cameraControl: 'rgba(60, 58, 56, 0.72)',
  cameraScrim: 'rgba(11, 10, 9, 0.58)',
};

/** The text and background colors of tags, icon tiles and notices. */
export const tones = {
  primary: { color: colors.primaryText, backgroundColor: colors.primaryBackground },
  neutral: { color: colors.textSecondary, backgroundColor: colors.surfaceMuted },
  success: { color: colors.success, backgroundColor: colors.successBackground },
  warning: { color: colors.warning, backgroundColor: colors.warningBackground },
  danger: { color: colors.danger, backgroundColor: colors.dangerBackground },
  inverse: { color: colors.textInverse, backgroundColor: colors.surfaceInverse },
};

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radii = { tile: 10, button: 14, card: 16, featureCard: 24, sheet: 28, pill: 999 };

export const sizes = {
  touchTarget: 44,
  button: 52,
  field: 48,
  navigationBar: 48,
  tabBar: 62,
  floatingInset: 12,
  pageMargin: 16,
};

export const shadows = {
  card: '0 3px 10px rgba(61, 55, 52, 0.05)',
  floating: '0 6px 20px rgba(61, 55, 52, 0.09)',
  button: '0 8px 16px rgba(156, 104, 109, 0.22)',
};

export const outlinedSurface = {
  backgroundColor: colors.surface,
  borderColor: colors.border,
  borderWidth: 1,
};
