import {Button} from '@components/atoms/Button';
import {SectionTitle} from '@components/atoms/SectionTitle';
import type {ImportPlan} from '@files/import/planImport';
import {useFormatter} from '@i18n/FormatterContext';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatCount} from '../mappers';
import {AdditionsCard} from './AdditionsCard';
import {BadLines} from './BadLines';
import {ImportFrame} from './ImportFrame';
import {PlanSummary} from './PlanSummary';
import {PlanWarnings} from './PlanWarnings';
import {ReadingCard, type ReadingCardProps} from './ReadingCard';
import {SkippedRows} from './SkippedRows';

interface PreviewViewProps extends ReadingCardProps {
  plan: ImportPlan;
  onConfirm: () => void;
}

export function PreviewView({
  plan,
  onConfirm,
  ...readingProps
}: PreviewViewProps): ReactElement {
  const {t} = useTranslation('import');
  const formatter = useFormatter();
  const entryCount = plan.entries.length;
  return (
    <ImportFrame
      footer={
        entryCount > 0 ? (
          <Button
            label={t('preview.confirm', formatCount(entryCount, formatter))}
            onPress={onConfirm}
          />
        ) : (
          <Button
            label={t('chooseAnotherFile')}
            icon="folder-open-outline"
            onPress={readingProps.onPickFile}
          />
        )
      }>
      <PlanSummary plan={plan} />
      {plan.errors.length > 0 && <BadLines errors={plan.errors} />}
      <PlanWarnings plan={plan} />
      {entryCount > 0 && (
        <>
          <SectionTitle title={t('preview.added')} />
          <AdditionsCard plan={plan} />
        </>
      )}
      <SkippedRows plan={plan} />
      <SectionTitle title={t('preview.reading')} />
      <ReadingCard {...readingProps} />
    </ImportFrame>
  );
}
