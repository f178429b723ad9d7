import moment from 'moment';
import type {ReactElement} from 'react';
import {Modal} from 'react-native';
import type {DatePickerProps} from '@services/services';

const INPUTS = {
  date: {type: 'date', format: moment.HTML5_FMT.DATE},
  datetime: {type: 'datetime-local', format: moment.HTML5_FMT.DATETIME_LOCAL},
};

/** Styled by `.date-picker` in index.html. */
export function BrowserDatePicker(props: DatePickerProps): ReactElement | null {
  if (!props.isVisible) {
    return null;
  }
  const {type, format} = INPUTS[props.mode];
  const formatDate = (date?: Date): string | undefined =>
    date && moment(date).format(format);
  const confirmDate = (formData: FormData): void =>
    props.onConfirm(moment(String(formData.get('date')), format).toDate());

  return (
    <Modal transparent aria-label="Date picker" onRequestClose={props.onCancel}>
      <div className="date-picker" lang={props.locale}>
        <form action={confirmDate}>
          <input
            name="date"
            type={type}
            aria-label="Date"
            data-testid="date-picker"
            required
            defaultValue={formatDate(props.value)}
            min={formatDate(props.minimumDate)}
            max={formatDate(props.maximumDate)}
          />
          <button type="button" onClick={props.onCancel}>
            {props.cancelLabel}
          </button>
          <button type="submit">{props.confirmLabel}</button>
        </form>
      </div>
    </Modal>
  );
}
