import {RADII, SHADOWS, SPACING} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {ControlBackgroundContext} from './ControlBackgroundContext';
import {Touchable} from './Touchable';

interface CardProps extends ViewProps {
  /** Makes the whole card one button. */
  onPress?: () => void;
}

export function Card({onPress, style, ...viewProps}: CardProps): ReactElement {
  const {colors} = useTheme();
  const cardStyle = [styles.card, {backgroundColor: colors.surface}, style];
  return (
    <ControlBackgroundContext value="background">
      {onPress ? (
        <Touchable {...viewProps} onPress={() => onPress()} style={cardStyle} />
      ) : (
        <View {...viewProps} style={cardStyle} />
      )}
    </ControlBackgroundContext>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.gap,
    padding: SPACING.gutter,
    borderRadius: RADII.card,
    boxShadow: SHADOWS.card,
  },
});
