import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {RadioRow} from '../molecules/RadioRow';
import type {OverlayControls} from './Overlay';
import {Sheet} from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

export interface SingleChoice<Value> {
  options: readonly Option<Value>[];
  /** Compared to each option's value with `===`. */
  value: Value;
  onChange: (value: Value) => void;
}

interface OptionSheetProps<Value> extends OverlayControls, SingleChoice<Value> {
  title: string;
  footer?: ReactNode;
}

/** A single choice. Selecting an option calls `onChange` and closes the sheet. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        {options.map((option, index) => (
          <RadioRow
            key={index}
            label={option.label}
            description={option.description}
            isSelected={option.value === value}
            onPress={() => {
              onChange(option.value);
              sheetProps.onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
