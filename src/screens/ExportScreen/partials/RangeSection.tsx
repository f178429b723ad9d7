import {SectionTitle} from '@components/atoms/SectionTitle';
import {ListCard} from '@components/molecules/ListCard';
import {SegmentedControl} from '@components/molecules/SegmentedControl';
import {DateRow} from '@components/organisms/DateRow';
import {getLocalDate, getLocalDay, type DayRange} from '@domain/calendar';
import {EARLIEST_ENTRY_DAY, MAX_DAYS_AHEAD} from '@domain/limits';
import {useAppSelector} from '@store/hooks';
import {selectToday} from '@store/householdSelectors';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ExportRange, RangeChoice, RangeKind} from '../useExportRange';

interface RangeSectionProps {
  exportRange: ExportRange;
  onChange: (choice: RangeChoice) => void;
}

export function RangeSection({
  exportRange: {choice, isOffSeason, isReversed},
  onChange,
}: RangeSectionProps): ReactElement {
  const {t} = useTranslation('export');
  const today = useAppSelector(selectToday);
  const {customRange} = choice;

  function renderDateRow(bound: keyof DayRange, error?: string): ReactElement {
    return (
      <DateRow
        label={t(`range.${bound}`)}
        mode="date"
        today={today}
        value={getLocalDate(customRange[bound], 12)}
        minimumDate={getLocalDate(EARLIEST_ENTRY_DAY)}
        maximumDate={getLocalDate(today + MAX_DAYS_AHEAD, 23)}
        error={error}
        onChange={date =>
          onChange({
            ...choice,
            customRange: {...customRange, [bound]: getLocalDay(date.getTime())},
          })
        }
      />
    );
  }

  return (
    <>
      <SectionTitle title={t('range.title')} variant="overline" />
      <SegmentedControl<RangeKind>
        label={t('range.title')}
        options={[
          {
            value: 'season',
            label: t(isOffSeason ? 'range.lastSeason' : 'range.thisSeason'),
          },
          {value: 'all', label: t('range.all')},
          {value: 'custom', label: t('range.custom')},
        ]}
        value={choice.kind}
        onChange={kind => onChange({...choice, kind})}
      />
      {choice.kind === 'custom' && (
        <ListCard>
          {renderDateRow('firstDay')}
          {renderDateRow(
            'lastDay',
            isReversed ? t('range.reversed') : undefined,
          )}
        </ListCard>
      )}
    </>
  );
}
