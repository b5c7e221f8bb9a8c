export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
};

export const radius = {
  field: 12,
  banner: 16,
  card: 20,
  document: 24,
  sheet: 28,
  full: 999,
};

export const MIN_TOUCH_TARGET = 48;
export const SIDEBAR_WIDTH = 320;

// Each name is both the file name (Android) and the PostScript name (iOS).
export const fontFamily = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  monospace: 'JetBrainsMono-Regular',
  monospaceBold: 'JetBrainsMono-Bold',
};

export const typeScale = {
  screenTitle: {
    fontFamily: fontFamily.semiBold,
    fontSize: 24,
    lineHeight: 32,
    letterSpacing: -0.3,
  },
  sheetTitle: { fontFamily: fontFamily.semiBold, fontSize: 20, lineHeight: 28 },
  fileName: { fontFamily: fontFamily.semiBold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: fontFamily.regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: fontFamily.semiBold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: fontFamily.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fontFamily.semiBold, fontSize: 14, lineHeight: 20 },
  sectionLabel: {
    fontFamily: fontFamily.semiBold,
    fontSize: 13,
    lineHeight: 18,
  },
  caption: { fontFamily: fontFamily.regular, fontSize: 12, lineHeight: 16 },
};

export type TextVariant = keyof typeof typeScale;
