import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {RADII, SHADOWS, SPACING} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';

/** A hero-coloured card that centres a picture. */
export function IllustrationCard({
  style,
  ...viewProps
}: ViewProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View
      {...viewProps}
      style={[styles.card, {backgroundColor: colors.hero}, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gutter,
    padding: SPACING.large,
    borderRadius: RADII.hero,
    boxShadow: SHADOWS.hero,
  },
});
