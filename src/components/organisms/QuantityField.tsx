import type {NumberLimits} from '@domain/limits';
import {useFormatter} from '@i18n/FormatterContext';
import {RADII, SIZES, SPACING} from '@theme/metrics';
import {FILLS} from '@theme/tones';
import {useTheme} from '@theme/useTheme';
import type {ReactElement, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type TextInput} from 'react-native';
import {FieldError} from '../atoms/FieldError';
import {IconButton} from '../atoms/IconButton';
import {Input} from '../atoms/Input';
import {Text} from '../atoms/Text';

interface QuantityFieldProps {
  label: string;
  /** The text as typed. */
  value: string;
  /** The number that `value` denotes, or null. Stepping starts from it. */
  parsedValue: number | null;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  limits: NumberLimits;
  tone: 'purchase' | 'consumption' | 'neutral';
  caption?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

const FULL_SIZE_CHARACTER_COUNT = 3;

/** Returns the next multiple of `step` in `direction`, within the limits. */
function stepQuantity(
  quantity: number,
  direction: 1 | -1,
  {min, max, step}: NumberLimits,
): number {
  const round = direction === 1 ? Math.floor : Math.ceil;
  return Math.min(
    Math.max((round(quantity / step) + direction) * step, min),
    max,
  );
}

export function QuantityField({
  label,
  parsedValue,
  limits,
  tone,
  caption,
  error,
  ...inputProps
}: QuantityFieldProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const formatter = useFormatter();
  const {background, foreground} = FILLS[tone === 'neutral' ? 'hero' : tone];

  function renderStepButton(direction: 1 | -1): ReactElement {
    const nextQuantity = stepQuantity(parsedValue ?? 0, direction, limits);
    const isAtLimit =
      parsedValue !== null && (nextQuantity - parsedValue) * direction <= 0;
    return (
      <IconButton
        icon={direction === 1 ? 'plus' : 'minus'}
        label={t(direction === 1 ? 'controls.increase' : 'controls.decrease')}
        color={foreground}
        background="heroOverlay"
        isDisabled={isAtLimit}
        onPress={() =>
          inputProps.onChangeText(formatter.formatEditableNumber(nextQuantity))
        }
        style={styles.stepButton}
      />
    );
  }

  return (
    <View style={styles.field}>
      <View style={[styles.card, {backgroundColor: colors[background]}]}>
        <Text aria-hidden variant="overline" color={foreground} align="center">
          {label}
        </Text>
        <View style={styles.controls}>
          {renderStepButton(-1)}
          <Input
            {...inputProps}
            label={label}
            accessibilityHint={error}
            variant="display"
            color={foreground}
            inputMode={Number.isInteger(limits.step) ? 'numeric' : 'decimal'}
            placeholder="0"
            placeholderTextColor={`${colors[foreground]}66`}
            selectionColor={`${colors[foreground]}66`}
            selectTextOnFocus
            style={[
              styles.input,
              inputProps.value.length > FULL_SIZE_CHARACTER_COUNT &&
                styles.longInput,
            ]}
          />
          {renderStepButton(1)}
        </View>
        <Text
          variant="label"
          color={foreground}
          align="center"
          style={styles.caption}>
          {caption}
        </Text>
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: SPACING.small},
  card: {
    paddingHorizontal: SPACING.large,
    paddingVertical: 18,
    borderRadius: RADII.hero,
  },
  controls: {flexDirection: 'row', alignItems: 'center'},
  stepButton: {width: SIZES.row, height: SIZES.row},
  input: {flex: 1, minHeight: 64, fontSize: 54, textAlign: 'center'},
  longInput: {fontSize: 38},
  // Keeps the card's height while the caption is empty.
  caption: {minHeight: 19},
});
