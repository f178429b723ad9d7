import {SIZES} from '@theme/metrics';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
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

/** A list row whose value is typed inline. The placeholder defaults to "Optional". */
export function InputRow({
  label,
  icon,
  error,
  ...inputProps
}: InputRowProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View>
      <View style={rowStyles.row}>
        <Icon name={icon} color="secondaryText" />
        <View style={rowStyles.content}>
          <Text aria-hidden variant="row" style={rowStyles.text}>
            {label}
          </Text>
          <Input
            label={label}
            variant="body"
            placeholder={t('controls.optional')}
            returnKeyType="done"
            {...inputProps}
            style={styles.input}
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
    minHeight: SIZES.row,
    textAlign: 'right',
  },
});
