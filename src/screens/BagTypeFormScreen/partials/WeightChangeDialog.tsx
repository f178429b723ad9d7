import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '@components/organisms/Dialog';
import type {OverlayState} from '@components/organisms/useOverlay';
import {getItemStock} from '@domain/catalog';
import {toGrams} from '@domain/units';
import {useFormatter} from '@i18n/FormatterContext';
import {useAppSelector} from '@store/hooks';
import {selectStock} from '@store/stockSelectors';
import type {WeightChange} from '../useBagTypeFormScreen';

interface WeightChangeDialogProps {
  overlay: OverlayState;
  change: WeightChange;
}

export function WeightChangeDialog({
  overlay,
  change: {item, weightKg, saveAnyway, continueAsNew},
}: WeightChangeDialogProps): ReactElement {
  const {t} = useTranslation('settings');
  const {formatBags, formatWeight} = useFormatter();
  const {bags} = getItemStock(item, useAppSelector(selectStock));
  return (
    <Dialog
      {...overlay.props}
      title={t('bagType.weightDialog.title')}
      message={t('bagType.weightDialog.message', {
        name: item.name,
        bags: formatBags(bags),
        oldWeight: formatWeight(toGrams(item.weightKg), {maxDecimals: 2}),
        newWeight: formatWeight(toGrams(weightKg), {maxDecimals: 2}),
      })}
      confirmLabel={t('bagType.weightDialog.create')}
      onConfirm={() => overlay.closeAndRun(continueAsNew)}
      alternative={{
        label: t('bagType.weightDialog.change'),
        onPress: () => overlay.closeAndRun(saveAnyway),
      }}
    />
  );
}
