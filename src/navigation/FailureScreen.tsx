import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Text, View} from 'react-native';

interface FailureScreenProps {
  failure: 'crash' | 'readFailed' | 'newerFormat';
  onRetry: () => void;
}

export function FailureScreen({
  failure,
  onRetry,
}: FailureScreenProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View>
      <Text>{t(`failures.${failure}.title`)}</Text>
      <Text>{t(`failures.${failure}.message`)}</Text>
      <Button color="#111A4A" title={t('actions.retry')} onPress={onRetry} />
    </View>
  );
}
