import {RADII, SPACING} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../atoms/Text';
import {FigureRow, type Figure} from '../molecules/FigureRow';
import type {OverlayControls} from './Overlay';
import {Sheet} from './Sheet';

/** How a derived figure follows from the user's own numbers. */
export interface Explanation {
  title: string;
  lines: Figure[];
  result: Figure;
  footnote?: string;
}

export function ExplanationSheet({
  lines,
  result,
  footnote,
  ...sheetProps
}: Explanation & OverlayControls): ReactElement {
  const {colors} = useTheme();
  return (
    <Sheet {...sheetProps}>
      {lines.map((line, index) => (
        <FigureRow key={index} {...line} />
      ))}
      <View style={[styles.result, {backgroundColor: colors.background}]}>
        <FigureRow {...result} size="result" />
      </View>
      {footnote ? (
        <Text variant="caption" color="secondaryText">
          {footnote}
        </Text>
      ) : null}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  result: {
    marginHorizontal: -SPACING.gap,
    padding: SPACING.gap,
    borderRadius: RADII.field,
  },
});
