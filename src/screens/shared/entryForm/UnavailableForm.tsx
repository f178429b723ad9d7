import {Card} from '@components/atoms/Card';
import {EmptyState} from '@components/molecules/EmptyState';
import {StackScreen} from '@components/templates/StackScreen';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

interface UnavailableFormProps {
  title: string;
  cause: 'deleted' | 'oneLocation';
  /** Buttons. */
  children?: ReactNode;
}

/** Replaces a form that cannot be filled in, and says why. */
export function UnavailableForm({
  title,
  cause,
  children,
}: UnavailableFormProps): ReactElement {
  const {t} = useTranslation('entries');
  const navigation = useNavigation();
  return (
    <StackScreen title={title} onBack={navigation.goBack}>
      <Card>
        <EmptyState
          title={t(`unavailable.${cause}.title`)}
          message={t(`unavailable.${cause}.message`)}>
          {children}
        </EmptyState>
      </Card>
    </StackScreen>
  );
}
