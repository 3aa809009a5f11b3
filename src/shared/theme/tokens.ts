import type { TextStyle } from 'react-native';

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { photo: 10, control: 12, card: 14, sheet: 16, round: 999 } as const;

export const sizes = { screenMargin: 16, touchTarget: 48, icon: 22, smallIcon: 15 } as const;

export const durationsMs = { short: 150, medium: 220 } as const;

/** Only the floating button and a dragged block cast this shadow. */
export const floatingShadow = '0 4px 12px rgba(0, 0, 0, 0.28)';

/** Each weight is its own family: Android falls back to the system font when `fontWeight` is set. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 42, letterSpacing: -0.6 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  section: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  secondaryStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;

export const MAX_FONT_SCALE = 2;
/** For `display` and `title`, which are large at the default size. */
export const MAX_TITLE_FONT_SCALE = 1.5;
/** For footers and toasts, which do not scroll but hold the main action or its outcome. */
export const MAX_FOOTER_FONT_SCALE = 1.5;
/** For bars that do not scroll, whose height would otherwise leave no room for the content. */
export const MAX_BAR_FONT_SCALE = 1.3;
