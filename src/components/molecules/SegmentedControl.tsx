import {RADII, SHADOWS, SIZES, SPACING} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../atoms/Text';
import {Touchable} from '../atoms/Touchable';

interface SegmentedControlProps<Value> {
  /** Names the choice for screen readers. */
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const {colors} = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, {backgroundColor: colors.muted}]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View
              // Android drops the radius of a flattened view that gains a background.
              collapsable={false}
              style={[
                styles.segment,
                isSelected && {
                  backgroundColor: colors.raisedSurface,
                  boxShadow: SHADOWS.control,
                },
              ]}>
              <Text
                variant="label"
                align="center"
                color={isSelected ? 'text' : 'secondaryText'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

// Segments start at the width of their label and wrap, so that no word is broken.
const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.tiny,
    borderRadius: RADII.field,
  },
  target: {
    flexGrow: 1,
    minWidth: '24%',
    maxWidth: '100%',
    minHeight: SIZES.touchTarget + 2,
    paddingVertical: SPACING.tiny,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.small,
    borderRadius: RADII.field - 3,
  },
});
