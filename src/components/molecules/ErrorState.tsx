import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../atoms/Button';
import {useAnnouncement} from '../atoms/useAnnouncement';
import {EmptyState} from './EmptyState';

interface ErrorStateProps {
  title: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  title,
  message,
  onRetry,
}: ErrorStateProps): ReactElement {
  const {t} = useTranslation();
  useAnnouncement(title);
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title}
      message={message}>
      <Button label={t('actions.retry')} icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
