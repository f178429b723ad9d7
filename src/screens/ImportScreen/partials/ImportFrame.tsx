import type {FormBodyProps} from '@components/templates/FormBody';
import {StackScreen} from '@components/templates/StackScreen';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

export function ImportFrame(props: FormBodyProps): ReactElement {
  const {t} = useTranslation('import');
  const navigation = useNavigation();
  return (
    <StackScreen title={t('title')} onBack={navigation.goBack} {...props} />
  );
}
