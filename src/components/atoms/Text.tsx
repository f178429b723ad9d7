import type {ColorName} from '@theme/colors';
import {
  DEFAULT_MAX_FONT_SCALE,
  FONTS,
  MAX_FONT_SCALES,
  TYPOGRAPHY,
  type FontWeight,
  type TextVariant,
} from '@theme/typography';
import {useTheme} from '@theme/useTheme';
import type {ReactElement} from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
  align?: 'center' | 'right';
  /** Gives all digits one width, for figures in a column. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular,
  style,
  ...textProps
}: TextProps): ReactElement {
  const {colors} = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      // Both avoid a last line of one word.
      lineBreakStrategyIOS="standard"
      textBreakStrategy={align === 'center' ? 'balanced' : 'highQuality'}
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        {color: colors[color], textAlign: align},
        weight && {fontFamily: FONTS[weight]},
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: {fontVariant: ['tabular-nums']},
});
