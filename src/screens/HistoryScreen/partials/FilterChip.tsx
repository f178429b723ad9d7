import {Chip} from '@components/atoms/Chip';
import {
  OptionSheet,
  type SingleChoice,
} from '@components/organisms/OptionSheet';
import {useOverlay} from '@components/organisms/useOverlay';
import type {ReactElement} from 'react';

interface FilterChipProps extends SingleChoice<string | null> {
  title: string;
  /** The label of the null value. */
  allLabel: string;
}

export function FilterChip({
  allLabel,
  options,
  ...sheetProps
}: FilterChipProps): ReactElement {
  const sheet = useOverlay();
  const selectedOption = options.find(({value}) => value === sheetProps.value);
  return (
    <>
      <Chip
        isDropdown
        label={selectedOption?.label ?? allLabel}
        onPress={sheet.open}
        onClear={selectedOption && (() => sheetProps.onChange(null))}
      />
      <OptionSheet
        {...sheet.props}
        {...sheetProps}
        options={[{value: null, label: allLabel}, ...options]}
      />
    </>
  );
}
