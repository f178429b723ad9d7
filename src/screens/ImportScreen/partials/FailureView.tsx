import {Button} from '@components/atoms/Button';
import {Card} from '@components/atoms/Card';
import {useAnnouncement} from '@components/atoms/useAnnouncement';
import {EmptyState} from '@components/molecules/EmptyState';
import {describeFileError} from '@files/import/describeErrors';
import type {FileError} from '@files/import/errors';
import {useFormatter} from '@i18n/FormatterContext';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ImportFrame} from './ImportFrame';

interface FailureViewProps {
  error: FileError;
  onPickFile: () => void;
}

export function FailureView({
  error,
  onPickFile,
}: FailureViewProps): ReactElement {
  const {t} = useTranslation('import');
  const description = describeFileError(error, useFormatter());
  useAnnouncement(description.title);
  return (
    <ImportFrame
      footer={
        <Button
          label={t('chooseAnotherFile')}
          icon="folder-open-outline"
          onPress={onPickFile}
        />
      }>
      <Card>
        <EmptyState icon="file-alert-outline" tone="danger" {...description} />
      </Card>
    </ImportFrame>
  );
}
