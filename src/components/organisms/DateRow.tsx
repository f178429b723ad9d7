import {getLocalDay, type Day} from '@domain/calendar';
import {useFormatter} from '@i18n/FormatterContext';
import type {DatePickerProps} from '@services/services';
import {useServices} from '@services/ServicesContext';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {ListRow} from '../molecules/ListRow';

interface DateRowProps extends Pick<
  DatePickerProps,
  'mode' | 'value' | 'minimumDate' | 'maximumDate'
> {
  label: string;
  today: Day;
  onChange: (value: Date) => void;
  error?: string;
}

/** A list row that shows a date, or a date and time, and opens the system's picker. */
export function DateRow({
  label,
  today,
  onChange,
  error,
  ...pickerProps
}: DateRowProps): ReactElement {
  const {t} = useTranslation();
  const {DatePicker} = useServices();
  const formatter = useFormatter();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const time = pickerProps.value.getTime();
  const dayText = formatter.formatRelativeDay(getLocalDay(time), today);
  const hasTime = pickerProps.mode === 'datetime';
  return (
    <>
      <ListRow
        label={label}
        icon={hasTime ? 'clock-outline' : 'calendar-blank-outline'}
        value={hasTime ? `${dayText}, ${formatter.formatTime(time)}` : dayText}
        error={error}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerVisible(true);
        }}
      />
      <DatePicker
        {...pickerProps}
        isVisible={isPickerVisible}
        locale={formatter.locale}
        confirmLabel={t('actions.done')}
        cancelLabel={t('actions.cancel')}
        onCancel={() => setIsPickerVisible(false)}
        onConfirm={value => {
          setIsPickerVisible(false);
          onChange(value);
        }}
      />
    </>
  );
}
