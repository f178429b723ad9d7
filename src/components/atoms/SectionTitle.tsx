import {SPACING} from '@theme/metrics';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Text} from './Text';

interface SectionTitleProps {
  title: string;
  /** `overline` is the small capitals above a group of settings. */
  variant?: 'section' | 'overline';
}

export function SectionTitle({
  title,
  variant = 'section',
}: SectionTitleProps): ReactElement {
  return (
    <Text
      role="heading"
      variant={variant}
      color={variant === 'section' ? 'text' : 'secondaryText'}
      style={styles.title}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: {
    marginTop: SPACING.tiny,
    marginBottom: -SPACING.tiny,
    paddingHorizontal: SPACING.tiny,
  },
});
