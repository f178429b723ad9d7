import {Notice} from '@components/molecules/Notice';
import type {ImportPlan} from '@files/import/planImport';
import {useFormatter} from '@i18n/FormatterContext';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatCount} from '../mappers';

/** What would make the household's figures wrong. */
export function PlanWarnings({plan}: {plan: ImportPlan}): ReactElement {
  const {t} = useTranslation('import');
  const formatter = useFormatter();
  const {entries, stock, ignoredBagColumns, unpricedPurchaseCount} = plan;
  return (
    <>
      {entries.length > 0 && stock.bags < 0 && (
        <Notice tone="warning" message={t('preview.negativeStock')} />
      )}
      {ignoredBagColumns.map((name, index) => (
        <Notice
          key={index}
          tone="warning"
          message={t('preview.ignoredBags', {name})}
        />
      ))}
      {unpricedPurchaseCount > 0 && (
        <Notice
          tone="warning"
          message={t(
            'preview.unpriced',
            formatCount(unpricedPurchaseCount, formatter),
          )}
        />
      )}
    </>
  );
}
