import {SPACING} from '@theme/metrics';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../atoms/Card';
import {Text} from '../../atoms/Text';

interface ChartCardProps {
  title: string;
  /** Beside the title: the chart's unit, or a short summary. */
  aside?: string;
  /** The chart or its `EmptyState`, then a `Notice` with the insight. */
  children: ReactNode;
  testID?: string;
}

export function ChartCard({
  title,
  aside,
  children,
  testID,
}: ChartCardProps): ReactElement {
  return (
    <Card testID={testID}>
      <View style={styles.header}>
        <Text role="heading" variant="section" style={styles.text}>
          {title}
        </Text>
        {aside ? (
          <Text variant="caption" color="secondaryText" style={styles.text}>
            {aside}
          </Text>
        ) : null}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
  },
  text: {maxWidth: '100%'},
});
