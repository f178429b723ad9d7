import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '@components/atoms/Icon';
import {Text} from '@components/atoms/Text';
import {RADII, SHADOWS, SPACING} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';

interface IntroCardProps {
  icon: IconName;
  heading: string;
  message: string;
}

/** Says what an account form is for. */
export function IntroCard({
  icon,
  heading,
  message,
}: IntroCardProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={[styles.card, {backgroundColor: colors.hero}]}>
      <View style={styles.header}>
        <View style={[styles.icon, {backgroundColor: colors.accentOverlay}]}>
          <Icon name={icon} size={24} color="accent" />
        </View>
        <Text
          role="heading"
          variant="section"
          color="onHero"
          style={styles.heading}>
          {heading}
        </Text>
      </View>
      <Text color="heroSecondaryText">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.gap,
    marginBottom: SPACING.small,
    padding: SPACING.large,
    borderRadius: RADII.hero,
    boxShadow: SHADOWS.hero,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.gap,
  },
  heading: {flexGrow: 1, flexShrink: 1, flexBasis: 180},
  icon: {padding: 10, borderRadius: RADII.tile},
});
