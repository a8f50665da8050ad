export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { small: 8, card: 14, sheet: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 48,
  terminalTouchTarget: 72,
  control: 56,
  icon: 22,
  /** A window at least this wide gets the tablet layout. */
  tabletMinWidth: 720,
  /** A window below this height shrinks or drops its decoration. */
  regularMinHeight: 480,
  formMaxWidth: 640,
  wideMaxWidth: 1280,
} as const;

export const fontFamilies = {
  regular: 'NotoSans-Regular',
  medium: 'NotoSans-Medium',
  bold: 'NotoSans-Bold',
} as const;

export const typography = {
  caption: { fontSize: 13, lineHeight: 18, fontFamily: fontFamilies.regular },
  body: { fontSize: 15, lineHeight: 21, fontFamily: fontFamilies.regular },
  subtitle: { fontSize: 17, lineHeight: 24, fontFamily: fontFamilies.medium },
  title: { fontSize: 22, lineHeight: 30, fontFamily: fontFamilies.bold },
  display: { fontSize: 34, lineHeight: 44, fontFamily: fontFamilies.bold },
} as const;
