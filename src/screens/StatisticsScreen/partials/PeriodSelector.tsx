import {Chip} from '@components/atoms/Chip';
import {OptionSheet} from '@components/organisms/OptionSheet';
import {useOverlay} from '@components/organisms/useOverlay';
import {getMonth} from '@domain/calendar';
import {getPeriodKey} from '@domain/periods';
import type {Period} from '@domain/season';
import type {ReactElement} from 'react';
import {useWording} from '../useWording';

interface PeriodSelectorProps {
  periods: Period[];
  /** Null is all time. */
  value: Period | null;
  onChange: (period: Period | null) => void;
}

export function PeriodSelector({
  periods,
  value,
  onChange,
}: PeriodSelectorProps): ReactElement {
  const {t, formatter} = useWording();
  const sheet = useOverlay();
  const label = formatter.formatPeriod(value);
  const selectedKey = value && getPeriodKey(value);

  function formatMonthRange({firstDay, lastDay}: Period): string {
    const months = new Set([getMonth(firstDay), getMonth(lastDay)]);
    return [...months]
      .map(month => formatter.formatMonthWithYear(month, 'short'))
      .join(' – ');
  }

  return (
    <>
      <Chip
        isDropdown
        label={label}
        accessibilityLabel={t('periodSelector.label', {period: label})}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.props}
        title={t('periodSelector.title')}
        options={[null, ...periods].map(period => ({
          value: period,
          label: formatter.formatPeriodTitle(period),
          description: period ? formatMonthRange(period) : undefined,
        }))}
        value={
          periods.find(period => getPeriodKey(period) === selectedKey) ?? null
        }
        onChange={onChange}
      />
    </>
  );
}
