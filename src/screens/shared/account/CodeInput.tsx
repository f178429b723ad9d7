import type {ReactElement} from 'react';
import {useController, type Path} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CodeField} from 'react-native-confirmation-code-field';
import {FieldError} from '@components/atoms/FieldError';
import {Text} from '@components/atoms/Text';
import {CODE_LENGTH} from '@domain/limits';
import {RADII, SPACING} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import type {RequestForm, TextValues} from './useRequestForm';

interface CodeInputProps<Values extends TextValues> {
  form: RequestForm<Values>;
  name: Path<Values>;
  onComplete: () => void;
}

/** Keeps the digits of `text`. A whole code that is pasted after typed digits replaces them. */
function extractCode(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const isAppendedCode =
    digits.length === previousCode.length + CODE_LENGTH &&
    digits.startsWith(previousCode);
  return isAppendedCode
    ? digits.slice(-CODE_LENGTH)
    : digits.slice(0, CODE_LENGTH);
}

export function CodeInput<Values extends TextValues>({
  form,
  name,
  onComplete,
}: CodeInputProps<Values>): ReactElement {
  const {t} = useTranslation('account');
  const {colors, isDark} = useTheme();
  const {field, fieldState} = useController({control: form.control, name});
  const error = fieldState.error?.message;
  const idleBorderColor = error ? colors.dangerText : colors.border;

  function changeCode(text: string): void {
    const code = extractCode(text, field.value);
    const isNewCode = code.length === CODE_LENGTH && code !== field.value;
    field.onChange(code);
    if (isNewCode) {
      onComplete();
    }
  }

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label">
        {t('fields.code')}
      </Text>
      <CodeField
        ref={field.ref}
        aria-label={t('fields.code')}
        value={field.value}
        onChangeText={changeCode}
        cellCount={CODE_LENGTH}
        // The default would cut pasted text such as "123 456".
        maxLength={undefined}
        // Android offers no Paste menu in a field whose caret is hidden.
        caretHidden={false}
        autoFocus
        inputMode="numeric"
        textContentType="oneTimeCode"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        rootStyle={styles.cells}
        textInputStyle={styles.input}
        renderCell={({index, symbol, isFocused}) => (
          <View
            key={index}
            aria-hidden
            style={[
              styles.cell,
              isFocused && styles.focusedCell,
              {
                backgroundColor: colors.surface,
                borderColor: isFocused ? colors.primary : idleBorderColor,
              },
            ]}>
            <Text variant="figure">{symbol}</Text>
          </View>
        )}
      />
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: SPACING.tiny + 2},
  cells: {gap: SPACING.small},
  // The cells show the digits; the input lies over them to receive taps and pastes.
  input: {color: 'transparent'},
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 60,
    borderWidth: 1,
    borderRadius: RADII.field,
  },
  focusedCell: {borderWidth: 2},
});
