import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {showToast, showUndoToast} from '@components/organisms/toast/showToast';
import {useDiscardGuard} from '@hooks/useDiscardGuard';
import {BudgetField} from '@screens/shared/settings/BudgetField';
import {SettingsFormLayout} from '@screens/shared/settings/SettingsFormLayout';
import {useBudgetForm} from '@screens/shared/settings/useSettingsForms';
import {useAppDispatch, useAppSelector} from '@store/hooks';
import {selectProfile} from '@store/householdSelectors';
import {updateProfile} from '@store/recordThunks';
import {BudgetPreview} from './partials/BudgetPreview';
import {PastSpending} from './partials/PastSpending';

export function BudgetScreen(): ReactElement {
  const {t} = useTranslation('settings');
  const dispatch = useAppDispatch();
  const {annualBudget: savedBudget} = useAppSelector(selectProfile);
  const form = useBudgetForm(savedBudget);
  const guard = useDiscardGuard(form.formState.isDirty);

  function saveBudget(annualBudget: number | null): void {
    if (annualBudget === savedBudget) {
      return;
    }
    dispatch(updateProfile({annualBudget}));
    if (annualBudget === null) {
      showUndoToast(t('budget.removed'), () =>
        dispatch(updateProfile({annualBudget: savedBudget})),
      );
    } else {
      showToast(t('budget.saved'));
    }
  }

  return (
    <SettingsFormLayout
      title={t('budget.title')}
      guard={guard}
      onSave={form.handleSubmit(({annualBudget}) =>
        guard.runAndLeave(() => saveBudget(annualBudget)),
      )}>
      <BudgetPreview form={form} />
      <BudgetField form={form} label={t('budget.amount')} />
      <PastSpending />
      {savedBudget !== null && (
        <Button
          variant="text"
          textColor="dangerText"
          icon="trash-can-outline"
          label={t('budget.remove')}
          onPress={() => guard.runAndLeave(() => saveBudget(null))}
        />
      )}
    </SettingsFormLayout>
  );
}
