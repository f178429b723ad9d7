import {RADII, SPACING} from '@theme/metrics';
import {FILLS, TINTS, type ColorPair} from '@theme/tones';
import {useTheme} from '@theme/useTheme';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

const COLORS_BY_TONE = {
  neutral: TINTS.neutral,
  success: TINTS.success,
  warning: FILLS.warning,
  danger: FILLS.danger,
  onHero: {background: 'heroOverlay', foreground: 'onHero'},
} satisfies Record<string, ColorPair>;

export type BadgeTone = keyof typeof COLORS_BY_TONE;

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
  icon?: IconName;
  testID?: string;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
  testID,
}: BadgeProps): ReactElement {
  const {colors} = useTheme();
  const {background, foreground} = COLORS_BY_TONE[tone];
  return (
    <View
      testID={testID}
      style={[styles.badge, {backgroundColor: colors[background]}]}>
      {icon && <Icon name={icon} size={15} color={foreground} />}
      <Text
        variant="caption"
        weight="bold"
        color={foreground}
        style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    minHeight: 28,
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.tiny,
    borderRadius: RADII.pill,
  },
  label: {flexShrink: 1},
});
