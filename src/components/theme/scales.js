export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADII = {
  small: 8,
  swatch: 12,
  field: 12,
  button: 14,
  card: 20,
  sheet: 24,
  pill: 999,
};
export const TOUCH_TARGET_SIZE = 44;
export const READABLE_WIDTH = 680;
export const MOTION_DURATION_MS = 200;

export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  display: 'BricolageGrotesque-Bold',
};

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.display, fontSize: 32, lineHeight: 38, letterSpacing: -0.5 },
  title: { fontFamily: FONTS.display, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  heading: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 20 },
  bodyMedium: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionMedium: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  tabLabel: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 14 },
};
