import {SectionTitle} from '@components/atoms/SectionTitle';
import {ListCard} from '@components/molecules/ListCard';
import {RadioRow} from '@components/molecules/RadioRow';
import {DateRow} from '@components/organisms/DateRow';
import {getLocalDate, getLocalDay, type Day} from '@domain/calendar';
import {EARLIEST_ENTRY_DAY} from '@domain/limits';
import {useFormatter} from '@i18n/FormatterContext';
import {useAppSelector} from '@store/hooks';
import {selectToday} from '@store/householdSelectors';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {CountValues} from '../useCountForm';

interface ShortfallCauseProps {
  missingBags: number;
  firstBurnDay: Day;
}

export function ShortfallCause({
  missingBags,
  firstBurnDay,
}: ShortfallCauseProps): ReactElement {
  const {t} = useTranslation('entries');
  const formatter = useFormatter();
  const today = useAppSelector(selectToday);
  const {field: isBurned} = useController<CountValues, 'isBurned'>({
    name: 'isBurned',
  });
  const {field: day, fieldState} = useController<CountValues, 'firstBurnDay'>({
    name: 'firstBurnDay',
  });
  const question = t('count.shortfall', {
    bags: formatter.formatBags(missingBags),
  });
  return (
    <>
      <SectionTitle title={question} />
      <ListCard role="radiogroup" aria-label={question}>
        <RadioRow
          label={t('count.burned')}
          description={t('count.burnedHint', {count: today - firstBurnDay + 1})}
          isSelected={isBurned.value}
          onPress={() => isBurned.onChange(true)}
        />
        <RadioRow
          label={t('count.other')}
          description={t('count.otherHint')}
          isSelected={!isBurned.value}
          onPress={() => isBurned.onChange(false)}
        />
        {isBurned.value && (
          <DateRow
            label={t('count.firstBurnDay')}
            mode="date"
            today={today}
            value={getLocalDate(firstBurnDay)}
            minimumDate={getLocalDate(EARLIEST_ENTRY_DAY)}
            maximumDate={getLocalDate(today, 23)}
            onChange={date => day.onChange(getLocalDay(date.getTime()))}
            error={fieldState.error?.message}
          />
        )}
      </ListCard>
    </>
  );
}
