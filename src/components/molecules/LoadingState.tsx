import {SPACING} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Text} from '../atoms/Text';

export function LoadingState({message}: {message?: string}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={message ?? t('controls.loading')}
      style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      {message ? (
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.gap,
    padding: SPACING.section,
  },
});
