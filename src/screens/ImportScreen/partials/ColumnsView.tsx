import {Button} from '@components/atoms/Button';
import {ListCard} from '@components/molecules/ListCard';
import {Notice} from '@components/molecules/Notice';
import {PickerRow} from '@components/organisms/PickerRow';
import {findMissingColumn, setColumnRole} from '@files/import/columns';
import {COLUMN_ROLES, type ColumnMapping} from '@files/import/types';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {findRole, listColumns} from '../mappers';
import type {Review} from '../steps';
import {ImportFrame} from './ImportFrame';
import {StepHeading} from './StepHeading';

interface ColumnsViewProps {
  review: Review;
  onSubmit: (mapping: ColumnMapping) => void;
}

export function ColumnsView({
  review,
  onSubmit,
}: ColumnsViewProps): ReactElement {
  const {t} = useTranslation('import');
  const {t: translateCommon} = useTranslation();
  const {sheet} = review.source;
  const [mapping, setMapping] = useState(review.settings.mapping);
  const columns = useMemo(() => listColumns(sheet, t), [sheet, t]);
  const missingColumn = findMissingColumn(mapping);
  const options = [
    {value: null, label: t('mapping.ignored')},
    ...COLUMN_ROLES.map(role => ({value: role, label: t(`columns.${role}`)})),
  ];
  return (
    <ImportFrame
      footer={
        <Button
          label={translateCommon('actions.continue')}
          isDisabled={missingColumn !== null}
          onPress={() => onSubmit(mapping)}
        />
      }>
      <StepHeading title={t('mapping.title')} message={t('mapping.message')} />
      {missingColumn && (
        <Notice
          tone="warning"
          isAlert
          message={t(`mapping.missing.${missingColumn}`)}
        />
      )}
      <ListCard>
        {columns.map(({index, name, samples}) => (
          <PickerRow
            key={index}
            label={name}
            description={samples}
            options={options}
            value={findRole(mapping, index)}
            onChange={role => setMapping(setColumnRole(mapping, index, role))}
          />
        ))}
      </ListCard>
    </ImportFrame>
  );
}
