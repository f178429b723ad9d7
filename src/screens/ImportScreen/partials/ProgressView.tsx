import {Card} from '@components/atoms/Card';
import {ProgressBar} from '@components/atoms/ProgressBar';
import {EmptyState} from '@components/molecules/EmptyState';
import {useFormatter} from '@i18n/FormatterContext';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Progress} from '../steps';
import {ImportFrame} from './ImportFrame';

export function ProgressView({task, fraction}: Progress): ReactElement {
  const {t} = useTranslation('import');
  const formatter = useFormatter();
  const title = t(`progress.${task}`);
  return (
    <ImportFrame>
      <Card>
        <EmptyState
          icon="file-delimited-outline"
          title={title}
          message={formatter.formatPercent(fraction)}>
          <ProgressBar key={task} progress={fraction} label={title} />
        </EmptyState>
      </Card>
    </ImportFrame>
  );
}
