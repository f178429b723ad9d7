import type {ReactElement} from 'react';
import {Keyboard} from 'react-native';
import {Button} from '../atoms/Button';
import type {IconName} from '../atoms/Icon';
import {ListRow, type ListRowProps} from '../molecules/ListRow';
import {OptionSheet, type SingleChoice} from './OptionSheet';
import {useOverlay} from './useOverlay';

/** A button under the options. */
export interface PickerAction {
  label: string;
  icon: IconName;
  onPress: () => void;
}

type PickerRowProps<Value> = SingleChoice<Value> &
  Pick<ListRowProps, 'label' | 'description' | 'icon' | 'error'> & {
    action?: PickerAction;
  };

/** A list row that shows the selected option and opens the others in a sheet. */
export function PickerRow<Value>({
  label,
  description,
  icon,
  error,
  action,
  ...choice
}: PickerRowProps<Value>): ReactElement {
  const sheet = useOverlay();
  const selectedOption = choice.options.find(
    option => option.value === choice.value,
  );
  return (
    <>
      <ListRow
        label={label}
        description={description}
        icon={icon}
        error={error}
        value={selectedOption?.label}
        onPress={() => {
          Keyboard.dismiss();
          sheet.open();
        }}
      />
      <OptionSheet
        {...sheet.props}
        {...choice}
        title={label}
        footer={
          action && (
            <Button
              {...action}
              variant="secondary"
              onPress={() => sheet.closeAndRun(action.onPress)}
            />
          )
        }
      />
    </>
  );
}
