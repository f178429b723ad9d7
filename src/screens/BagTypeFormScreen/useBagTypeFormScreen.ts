import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import {useState} from 'react';
import {Keyboard} from 'react-native';
import {useOverlay, type OverlayState} from '@components/organisms/useOverlay';
import {conflictsWithStock, findDuplicate} from '@domain/catalog';
import type {BagType} from '@domain/records';
import {toGrams} from '@domain/units';
import {useDiscardGuard, type DiscardGuard} from '@hooks/useDiscardGuard';
import {useFormatter} from '@i18n/FormatterContext';
import type {HouseholdParamList} from '@navigation/routes';
import {useCatalogActions} from '@screens/shared/catalog/useCatalogActions';
import {useEditedItem} from '@screens/shared/catalog/useEditedItem';
import {
  useBagTypeForm,
  type BagTypeForm,
} from '@screens/shared/settings/useSettingsForms';
import {useAppSelector} from '@store/hooks';
import {selectBagTypes} from '@store/householdSelectors';
import {selectStock} from '@store/stockSelectors';

type Values = Pick<BagType, 'name' | 'weightKg'>;

/** An edit of the weight that waits for the user's choice. */
export interface WeightChange {
  item: BagType;
  weightKg: number;
  saveAnyway: () => void;
  continueAsNew: () => void;
}

interface BagTypeFormModel {
  item: BagType | undefined;
  form: BagTypeForm;
  guard: DiscardGuard;
  weightDialog: OverlayState;
  weightChange: WeightChange | undefined;
  submitForm: () => void;
}

export function useBagTypeFormScreen(
  itemId: string | undefined,
): BagTypeFormModel {
  const navigation =
    useNavigation<
      NativeStackNavigationProp<HouseholdParamList, 'BagTypeForm'>
    >();
  const formatter = useFormatter();
  const {saveItem} = useCatalogActions();
  const stock = useAppSelector(selectStock);
  const items = useAppSelector(selectBagTypes);
  const item = useEditedItem(items, itemId);
  const form = useBagTypeForm({item, items});
  const guard = useDiscardGuard(form.formState.isDirty);
  const weightDialog = useOverlay();
  const [weightChange, setWeightChange] = useState<WeightChange>();

  function saveValues(values: Values): void {
    guard.runAndLeave(() =>
      saveItem({kind: 'bagType', archived: false, ...item, ...values}),
    );
  }

  /** Turns the form into that of a new bag type, with the weight added to a name that is taken. */
  function continueAsNew({name, weightKg}: Values): void {
    navigation.setParams({itemId: undefined});
    if (findDuplicate(items, name)) {
      form.setValue(
        'name',
        `${name} ${formatter.formatWeight(toGrams(weightKg))}`.replace(
          /\s/g,
          ' ',
        ),
        {shouldDirty: true},
      );
    }
  }

  const submitForm = form.handleSubmit(values => {
    if (!item || !conflictsWithStock(item, values.weightKg, stock)) {
      saveValues(values);
      return;
    }
    setWeightChange({
      item,
      weightKg: values.weightKg,
      saveAnyway: () => saveValues(values),
      continueAsNew: () => continueAsNew(values),
    });
    Keyboard.dismiss();
    weightDialog.open();
  });

  return {item, form, guard, weightDialog, weightChange, submitForm};
}
