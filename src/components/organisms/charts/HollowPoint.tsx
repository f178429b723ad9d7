import type {ColorName} from '@theme/colors';
import {useTheme} from '@theme/useTheme';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {LINE_WIDTH} from './lineStyles';

const RADIUS = 6;

interface HollowPointProps {
  color: ColorName;
  /** Omit it to take part in the parent's layout. */
  center?: {x: number; y: number};
}

/** Marks a value that is still growing. */
export function HollowPoint({color, center}: HollowPointProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View
      testID="hollow-point"
      style={[
        styles.point,
        {borderColor: colors[color], backgroundColor: colors.surface},
        center && {
          position: 'absolute',
          left: center.x - RADIUS,
          top: center.y - RADIUS,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  point: {
    width: 2 * RADIUS,
    height: 2 * RADIUS,
    borderRadius: RADIUS,
    borderWidth: LINE_WIDTH,
  },
});
