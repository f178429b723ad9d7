import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListCard} from '@components/molecules/ListCard';
import {PickerRow} from '@components/organisms/PickerRow';
import {MONTHS_OF_YEAR} from '@domain/calendar';
import type {SeasonMonths} from '@domain/season';
import {useFormatter} from '@i18n/FormatterContext';

interface SeasonFieldsProps {
  months: SeasonMonths;
  onChange: (months: SeasonMonths) => void;
}

export function SeasonFields({
  months,
  onChange,
}: SeasonFieldsProps): ReactElement {
  const {t} = useTranslation('settings');
  const formatter = useFormatter();
  const options = MONTHS_OF_YEAR.map(value => ({
    value,
    label: formatter.formatMonthOfYear(value, 'long'),
  }));
  return (
    <ListCard>
      <PickerRow
        label={t('season.start')}
        icon="snowflake"
        options={options}
        value={months.seasonStartMonth}
        onChange={seasonStartMonth => onChange({...months, seasonStartMonth})}
      />
      <PickerRow
        label={t('season.end')}
        icon="white-balance-sunny"
        options={options}
        value={months.seasonEndMonth}
        onChange={seasonEndMonth => onChange({...months, seasonEndMonth})}
      />
    </ListCard>
  );
}
