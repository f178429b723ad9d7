import {SIZES} from '@theme/metrics';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../atoms/Icon';
import {Text} from '../atoms/Text';
import {Touchable} from '../atoms/Touchable';

export interface HeroFigureProps {
  label: string;
  value: string;
  /** Opens the figure's explanation. */
  onPress?: () => void;
}

/** One of the small figures of a `HeroCard`. */
export function HeroFigure({
  label,
  value,
  onPress,
}: HeroFigureProps): ReactElement {
  const content = (
    <>
      <View style={styles.labelRow}>
        <Text variant="caption" color="heroSecondaryText" style={styles.label}>
          {label}
        </Text>
        {onPress && (
          <Icon
            name="information-outline"
            size={13}
            color="heroSecondaryText"
          />
        )}
      </View>
      <Text variant="button" color="onHero">
        {value}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={`${label}, ${value}`}
      onPress={() => onPress()}
      style={styles.figure}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.figure}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: {
    justifyContent: 'center',
    maxWidth: '100%',
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
  },
  labelRow: {flexDirection: 'row', alignItems: 'center', gap: 3},
  label: {flexShrink: 1},
});
