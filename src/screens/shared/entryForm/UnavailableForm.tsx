import {Button} from '@components/atoms/Button';
import {Card} from '@components/atoms/Card';
import {EmptyState} from '@components/molecules/EmptyState';
import {StackScreen} from '@components/templates/StackScreen';
import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

interface UnavailableFormProps {
  title: string;
  cause: 'deleted' | 'oneLocation';
}

/** Replaces a form that cannot be filled in, and says why. */
export function UnavailableForm({
  title,
  cause,
}: UnavailableFormProps): ReactElement {
  const {t} = useTranslation('entries');
  const navigation = useNavigation();
  return (
    <StackScreen title={title} onBack={navigation.goBack}>
      <Card>
        <EmptyState
          title={t(`unavailable.${cause}.title`)}
          message={t(`unavailable.${cause}.message`)}>
          {cause === 'oneLocation' && (
            <Button
              label={t('unavailable.openSettings')}
              onPress={() =>
                navigation.dispatch(
                  StackActions.popTo('Tabs', {screen: 'Settings'}),
                )
              }
            />
          )}
        </EmptyState>
      </Card>
    </StackScreen>
  );
}
