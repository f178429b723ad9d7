import {Text} from '@components/atoms/Text';
import {useAnnouncement} from '@components/atoms/useAnnouncement';
import {SPACING} from '@theme/metrics';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

interface StepHeadingProps {
  title: string;
  message: string;
}

export function StepHeading({title, message}: StepHeadingProps): ReactElement {
  useAnnouncement(title);
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="section">
        {title}
      </Text>
      <Text color="secondaryText">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {gap: SPACING.tiny, padding: SPACING.tiny},
});
