import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export type SpacingName = keyof typeof spacing;

/** Horizontal padding of a screen's content. */
export const GUTTER = spacing.lg;

export const radius = { small: 6, card: 12, bubble: 18, sheet: 24, full: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 50,
  pill: 36,
  header: 52,
  contentColumn: 680,
  formColumn: 560,
  listPane: 440,
} as const;

export const durations = { short: 150, medium: 220, long: 300 } as const;

export const fontFamilies = {
  sans: 'Inter_400Regular',
  sansBold: 'Inter_600SemiBold',
  serif: 'IBMPlexSerif_400Regular',
  serifItalic: 'IBMPlexSerif_400Regular_Italic',
  serifBold: 'IBMPlexSerif_600SemiBold',
} as const;

export const textVariants = {
  numericDisplay: { fontFamily: fontFamilies.serifBold, fontSize: 44, lineHeight: 48 },
  display: { fontFamily: fontFamilies.sansBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: fontFamilies.sansBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: fontFamilies.sansBold, fontSize: 17, lineHeight: 22 },
  content: { fontFamily: fontFamilies.serif, fontSize: 17, lineHeight: 26 },
  body: { fontFamily: fontFamilies.sans, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fontFamilies.sansBold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.sans, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: fontFamilies.sansBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

/** Text styles that belong to one kind of control. */
export const controlText = {
  // No lineHeight: it misaligns the text of a single-line TextInput on iOS.
  input: { fontFamily: fontFamilies.sans, fontSize: 16 },
  button: { fontFamily: fontFamilies.sansBold, fontSize: 16, lineHeight: 22 },
  badge: { fontFamily: fontFamilies.sansBold, fontSize: 12, lineHeight: 16 },
  tabBar: { fontFamily: fontFamilies.sans, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;
