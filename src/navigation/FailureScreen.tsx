import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Card} from '@components/atoms/Card';
import {ErrorState} from '@components/molecules/ErrorState';
import {ScreenFrame} from '@components/templates/ScreenFrame';
import {screenStyles} from '@components/templates/screenStyles';
import {SPACING} from '@theme/metrics';

interface FailureScreenProps {
  failure: 'crash' | 'readFailed' | 'newerFormat';
  onRetry: () => void;
}

export function FailureScreen({
  failure,
  onRetry,
}: FailureScreenProps): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <ScreenFrame>
      <ScrollView
        contentContainerStyle={[
          screenStyles.column,
          styles.content,
          {paddingBottom: insets.bottom + SPACING.gutter},
        ]}>
        <Card>
          <ErrorState
            title={t(`failures.${failure}.title`)}
            message={t(`failures.${failure}.message`)}
            onRetry={onRetry}
          />
        </Card>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center', padding: SPACING.gutter},
});
