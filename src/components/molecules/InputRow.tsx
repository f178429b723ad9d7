import {SPACING} from '@theme/metrics';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {FieldError} from '../atoms/FieldError';
import {Icon, type IconName} from '../atoms/Icon';
import {Input, type NativeInputProps} from '../atoms/Input';
import {Text} from '../atoms/Text';
import {rowStyles} from './rowStyles';

interface InputRowProps extends NativeInputProps {
  label: string;
  icon: IconName;
  error?: string;
}

const MAX_INLINE_CHARACTER_COUNT = 18;

/** A list row whose value is typed inline, and moves below the label when it is long. The placeholder defaults to "Optional". */
export function InputRow({
  label,
  icon,
  error,
  ...inputProps
}: InputRowProps): ReactElement {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const characterCount = inputProps.value?.length ?? 0;
  const isLong = characterCount * fontScale > MAX_INLINE_CHARACTER_COUNT;
  return (
    <View>
      <View style={rowStyles.row}>
        <Icon name={icon} color="secondaryText" />
        <View style={[rowStyles.content, isLong && rowStyles.padded]}>
          <Text aria-hidden variant="row" style={rowStyles.text}>
            {label}
          </Text>
          <Input
            label={label}
            variant="body"
            placeholder={t('controls.optional')}
            returnKeyType="done"
            multiline
            scrollEnabled={false}
            submitBehavior="blurAndSubmit"
            {...inputProps}
            style={isLong ? styles.longInput : styles.input}
          />
        </View>
      </View>
      <FieldError message={error} style={rowStyles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flexGrow: 1,
    flexBasis: 110,
    paddingVertical: SPACING.gutter,
    textAlign: 'right',
  },
  longInput: {flexBasis: '100%', paddingVertical: SPACING.tiny},
});
