import {Button} from '@components/atoms/Button';
import {ListCard} from '@components/molecules/ListCard';
import {ListRow} from '@components/molecules/ListRow';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ImportFrame} from './ImportFrame';
import {SampleSheet} from './SampleSheet';
import {StepHeading} from './StepHeading';

const POINTS = [
  {key: 'columns', icon: 'table-large'},
  {key: 'preview', icon: 'eye-outline'},
  {key: 'duplicates', icon: 'check-all'},
] as const;

export function IntroView({
  onPickFile,
}: {
  onPickFile: () => void;
}): ReactElement {
  const {t} = useTranslation('import');
  return (
    <ImportFrame
      footer={
        <Button
          label={t('chooseFile')}
          icon="folder-open-outline"
          onPress={onPickFile}
        />
      }>
      <SampleSheet />
      <StepHeading title={t('intro.title')} message={t('intro.message')} />
      <ListCard>
        {POINTS.map(({key, icon}) => (
          <ListRow
            key={key}
            icon={icon}
            iconTone="neutral"
            label={t(`intro.${key}.title`)}
            description={t(`intro.${key}.message`)}
          />
        ))}
      </ListCard>
    </ImportFrame>
  );
}
