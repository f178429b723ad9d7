import type {ReactElement} from 'react';
import {CurrencyPicker} from '@screens/shared/settings/CurrencyPicker';
import {useAppDispatch} from '@store/hooks';
import {updateProfile} from '@store/recordThunks';

export function CurrencyScreen(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <CurrencyPicker
      onChange={currency => dispatch(updateProfile({currency}))}
    />
  );
}
