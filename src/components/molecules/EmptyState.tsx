import {SPACING} from '@theme/metrics';
import type {Tone} from '@theme/tones';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {IconName} from '../atoms/Icon';
import {IconTile} from '../atoms/IconTile';
import {PalletIllustration} from '../atoms/PalletIllustration';
import {Text} from '../atoms/Text';

interface EmptyStateProps {
  title: string;
  /** Says what to do next. */
  message?: string;
  /** Replaces the pallet illustration, for a compact state inside a chart card or list. */
  icon?: IconName;
  tone?: Tone;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  tone,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.summary}>
        <View style={icon ? styles.icon : styles.illustration}>
          {icon ? (
            <IconTile icon={icon} tone={tone} />
          ) : (
            <PalletIllustration bagCount={2} width={168} />
          )}
        </View>
        <Text role="heading" variant={icon ? 'row' : 'section'} align="center">
          {title}
        </Text>
        {message ? (
          <Text color="secondaryText" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: SPACING.large, padding: SPACING.tiny},
  summary: {gap: SPACING.tiny + 2},
  icon: {alignSelf: 'center', marginVertical: SPACING.tiny},
  illustration: {
    alignSelf: 'center',
    marginTop: SPACING.section,
    marginBottom: SPACING.gap,
  },
  actions: {gap: SPACING.tiny},
});
