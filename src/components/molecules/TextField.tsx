import {RADII, SIZES, SPACING} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import {useContext, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ControlBackgroundContext} from '../atoms/ControlBackgroundContext';
import {FieldError} from '../atoms/FieldError';
import {IconButton} from '../atoms/IconButton';
import {Input, type NativeInputProps} from '../atoms/Input';
import {Text} from '../atoms/Text';

export interface TextFieldProps extends NativeInputProps {
  label: string;
  /** A unit after the value, such as "kg". */
  suffix?: string;
  /** Shown under the field while it has no error. */
  hint?: string;
  error?: string;
  /** Masks the text and adds a button that reveals it. */
  isPassword?: boolean;
}

const PASSWORD_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export function TextField({
  label,
  suffix,
  hint,
  error,
  isPassword = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const background = useContext(ControlBackgroundContext);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.border;
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label">
        {label}
      </Text>
      <View
        style={[
          styles.frame,
          {
            backgroundColor: colors[background],
            borderColor: error ? colors.dangerText : validBorderColor,
          },
        ]}>
        <Input
          label={label}
          accessibilityHint={error ?? suffix}
          secureTextEntry={isPassword && !isRevealed}
          {...(isPassword && PASSWORD_INPUT_PROPS)}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={styles.input}
        />
        {suffix ? (
          <Text color="secondaryText" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            iconSize={22}
            color="secondaryText"
            label={t(
              isRevealed ? 'controls.hidePassword' : 'controls.showPassword',
            )}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: SPACING.tiny + 2},
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.tiny,
    borderWidth: 1,
    borderRadius: RADII.field,
  },
  input: {flex: 1, minHeight: SIZES.control - 2, paddingHorizontal: 14},
  suffix: {paddingRight: 10},
});
