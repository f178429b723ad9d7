import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../atoms/Icon';
import {Text} from '../atoms/Text';
import {Touchable} from '../atoms/Touchable';
import {rowStyles} from './rowStyles';

interface RadioRowProps {
  label: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({
  label,
  description,
  isSelected,
  onPress,
}: RadioRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={description ? `${label}, ${description}` : label}
      onPress={() => onPress()}
      style={[rowStyles.row, rowStyles.padded]}>
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        size={24}
        color={isSelected ? 'primary' : 'secondaryText'}
      />
      <View style={styles.text}>
        <Text variant="row">{label}</Text>
        {description ? (
          <Text variant="caption" color="secondaryText">
            {description}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  text: {flex: 1},
});
