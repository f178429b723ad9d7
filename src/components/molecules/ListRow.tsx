import {SPACING} from '@theme/metrics';
import type {Tone} from '@theme/tones';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {FieldError} from '../atoms/FieldError';
import {Icon, type IconName} from '../atoms/Icon';
import {IconTile} from '../atoms/IconTile';
import {Text} from '../atoms/Text';
import {Touchable} from '../atoms/Touchable';
import {rowStyles} from './rowStyles';

export interface ListRowProps {
  label: string;
  /** A second line under the label. */
  description?: string;
  value?: string;
  icon?: IconName;
  /** Puts the icon on a tile of this tone. */
  iconTone?: Tone;
  onPress?: () => void;
  /** Defaults to true when the row has `onPress`. */
  hasChevron?: boolean;
  isDanger?: boolean;
  error?: string;
  /** A control or badge after the row, outside its press target. */
  trailing?: ReactNode;
}

export function ListRow({
  label,
  description,
  value,
  icon,
  iconTone,
  onPress,
  hasChevron = onPress !== undefined,
  isDanger,
  error,
  trailing,
}: ListRowProps): ReactElement {
  const rowStyle = [rowStyles.row, rowStyles.padded, styles.row];
  const content = (
    <>
      {icon && iconTone && <IconTile icon={icon} tone={iconTone} />}
      {icon && !iconTone && (
        <Icon name={icon} color={isDanger ? 'dangerText' : 'secondaryText'} />
      )}
      <View style={rowStyles.content}>
        <View style={rowStyles.text}>
          <Text variant="row" color={isDanger ? 'dangerText' : 'text'}>
            {label}
          </Text>
          {description ? (
            <Text variant="caption" color="secondaryText">
              {description}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text color="secondaryText" style={rowStyles.text}>
            {value}
          </Text>
        ) : null}
      </View>
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" size={20} color="secondaryText" />
        </View>
      )}
    </>
  );
  return (
    <View>
      <View style={rowStyles.row}>
        {onPress ? (
          <Touchable
            aria-label={[label, value, description].filter(Boolean).join(', ')}
            onPress={() => onPress()}
            style={rowStyle}>
            {content}
          </Touchable>
        ) : (
          <View accessible style={rowStyle}>
            {content}
          </View>
        )}
        {trailing}
      </View>
      <FieldError message={error} style={rowStyles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flex: 1},
  chevron: {marginHorizontal: -SPACING.tiny - 2},
});
