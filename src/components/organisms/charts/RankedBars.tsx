import type {ColorName} from '@theme/colors';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ProgressBar} from '../../atoms/ProgressBar';
import {FigureRow, type Figure} from '../../molecules/FigureRow';

export interface RankedItem extends Figure {
  /** Positive. The largest fills its bar. */
  amount: number;
}

interface RankedBarsProps {
  items: RankedItem[];
  color: ColorName;
}

/** A short ranking, with a horizontal bar under each row. */
export function RankedBars({items, color}: RankedBarsProps): ReactElement {
  const maxAmount = Math.max(...items.map(({amount}) => amount));
  return (
    <>
      {items.map(({amount, ...figure}) => (
        <View key={figure.label} style={styles.item}>
          <FigureRow {...figure} />
          <ProgressBar progress={amount / maxAmount} color={color} />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  item: {gap: 6},
});
