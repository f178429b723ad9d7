import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {DiscardDialog} from '@components/organisms/DiscardDialog';
import {StackScreen} from '@components/templates/StackScreen';
import type {DiscardGuard} from '@hooks/useDiscardGuard';

interface SettingsFormLayoutProps {
  title: string;
  guard: DiscardGuard;
  onSave: () => void;
  children: ReactNode;
}

export function SettingsFormLayout({
  title,
  guard,
  onSave,
  children,
}: SettingsFormLayoutProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <StackScreen
        title={title}
        onBack={navigation.goBack}
        footer={<Button label={t('actions.save')} onPress={onSave} />}>
        {children}
      </StackScreen>
      <DiscardDialog {...guard.dialogProps} />
    </>
  );
}
