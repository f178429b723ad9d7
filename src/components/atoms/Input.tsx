import type {ColorName} from '@theme/colors';
import {
  DEFAULT_MAX_FONT_SCALE,
  MAX_FONT_SCALES,
  TYPOGRAPHY,
  type TextVariant,
} from '@theme/typography';
import {useTheme} from '@theme/useTheme';
import type {ReactElement, Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';

export interface NativeInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

interface InputProps extends NativeInputProps {
  /** Spoken by screen readers; the caller shows the visible label. */
  label: string;
  variant?: TextVariant;
  color?: ColorName;
}

/** A themed text input without a frame. */
export function Input({
  label,
  variant = 'input',
  color = 'text',
  style,
  ...inputProps
}: InputProps): ReactElement {
  const {colors, isDark} = useTheme();
  // A line height moves the text of a single-line input off centre on iOS.
  const {lineHeight, ...font} = TYPOGRAPHY[variant];
  return (
    <TextInput
      aria-label={label}
      cursorColor={colors[color]}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      placeholderTextColor={colors.secondaryText}
      {...inputProps}
      style={[styles.input, font, {color: colors[color]}, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {minWidth: 0, padding: 0, outlineStyle: 'solid', outlineWidth: 0},
});
