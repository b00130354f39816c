// Each weight is its own family, because Android does not select a bundled font by `fontWeight`.
const MEDIUM = 'PlusJakartaSans-Medium';
const SEMI_BOLD = 'PlusJakartaSans-SemiBold';
const BOLD = 'PlusJakartaSans-Bold';
const EXTRA_BOLD = 'PlusJakartaSans-ExtraBold';

/** The layouts hold up to 200%, Android's maximum. iOS offers larger sizes. */
export const MAX_FONT_SCALE = 2;

export const TYPOGRAPHY = {
  pageTitle: { fontFamily: EXTRA_BOLD, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  figure: { fontFamily: EXTRA_BOLD, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  title: { fontFamily: EXTRA_BOLD, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  header: { fontFamily: BOLD, fontSize: 18, lineHeight: 23 },
  button: { fontFamily: BOLD, fontSize: 16, lineHeight: 21 },
  input: { fontFamily: MEDIUM, fontSize: 16 },
  row: { fontFamily: BOLD, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: MEDIUM, fontSize: 15, lineHeight: 21 },
  action: { fontFamily: BOLD, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: SEMI_BOLD, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: MEDIUM, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: BOLD, fontSize: 12, lineHeight: 16 },
  section: {
    fontFamily: BOLD,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  tab: { fontFamily: SEMI_BOLD, fontSize: 11, lineHeight: 14 },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;
