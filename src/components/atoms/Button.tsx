import type {ColorName} from '@theme/colors';
import {RADII, SIZES, SPACING} from '@theme/metrics';
import {FILLS, TINTS} from '@theme/tones';
import {useTheme} from '@theme/useTheme';
import type {ReactElement} from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export type ButtonVariant =
  'primary' | 'secondary' | 'purchase' | 'consumption' | 'danger' | 'text';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** The colour of the `text` variant. */
  textColor?: ColorName;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const COLORS_BY_VARIANT = {...FILLS, secondary: TINTS.neutral};

export function Button({
  label,
  onPress,
  variant = 'primary',
  textColor = 'text',
  icon,
  trailingIcon,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const {colors} = useTheme();
  const fill = variant === 'text' ? null : COLORS_BY_VARIANT[variant];
  const color = fill?.foreground ?? textColor;
  const iconSize = fill ? 22 : 18;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        fill && [styles.filled, {backgroundColor: colors[fill.background]}],
        style,
      ]}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} size={iconSize} color={color} />}
      <Text
        variant={fill ? 'button' : 'label'}
        color={color}
        align="center"
        style={styles.label}>
        {label}
      </Text>
      {trailingIcon && (
        <Icon name={trailingIcon} size={iconSize} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.tiny,
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    paddingHorizontal: SPACING.tiny,
  },
  filled: {
    gap: SPACING.small,
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.small,
    borderRadius: RADII.button,
  },
  label: {flexShrink: 1},
});
