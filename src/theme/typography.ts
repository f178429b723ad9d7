import type {TextStyle} from 'react-native';

/** Each weight is a family of its own. Adding `fontWeight` makes Android fall back to the system font. */
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
};

export type FontWeight = keyof typeof FONTS;

function createTextStyle(
  weight: FontWeight,
  fontSize: number,
  lineHeight: number,
  letterSpacing: number,
): TextStyle {
  return {fontFamily: FONTS[weight], fontSize, lineHeight, letterSpacing};
}

export const TYPOGRAPHY = {
  display: createTextStyle('extraBold', 48, 56, -1.5),
  title: createTextStyle('extraBold', 30, 36, -0.8),
  figure: createTextStyle('extraBold', 24, 30, -0.5),
  heading: createTextStyle('bold', 22, 28, -0.4),
  section: createTextStyle('bold', 19, 24, -0.3),
  button: createTextStyle('bold', 17, 22, -0.2),
  row: createTextStyle('semiBold', 16, 21, -0.2),
  input: createTextStyle('medium', 16, 21, -0.1),
  body: createTextStyle('regular', 15, 21, -0.1),
  label: createTextStyle('semiBold', 14, 19, -0.1),
  caption: createTextStyle('medium', 13, 17, -0.1),
  footnote: createTextStyle('semiBold', 12, 16, -0.1),
  overline: {
    ...createTextStyle('bold', 12, 16, 0.8),
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Large text grows less with the system's text size, so that its words stay whole. Other variants reach 200%. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.3,
  figure: 1.5,
  heading: 1.4,
  section: 1.6,
  button: 1.7,
};

export const DEFAULT_MAX_FONT_SCALE = 2;
