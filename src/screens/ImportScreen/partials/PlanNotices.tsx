import {Notice} from '@components/molecules/Notice';
import type {ImportPlan} from '@files/import/planImport';
import {useFormatter} from '@i18n/FormatterContext';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatCount, formatShortList} from '../mappers';

export function PlanNotices({plan}: {plan: ImportPlan}): ReactElement {
  const {t} = useTranslation('import');
  const formatter = useFormatter();
  const {entries, stock, duplicateCount, unpricedPurchaseCount, skippedLines} =
    plan;
  const hasEntries = entries.length > 0;
  return (
    <>
      {hasEntries && stock.bags < 0 && (
        <Notice tone="warning" message={t('preview.negativeStock')} />
      )}
      {unpricedPurchaseCount > 0 && (
        <Notice
          tone="warning"
          message={t(
            'preview.unpriced',
            formatCount(unpricedPurchaseCount, formatter),
          )}
        />
      )}
      {hasEntries && duplicateCount > 0 && (
        <Notice
          icon="check-all"
          message={t(
            'preview.duplicates',
            formatCount(duplicateCount, formatter),
          )}
        />
      )}
      {skippedLines.length > 0 && (
        <Notice
          message={t('preview.skipped', {
            count: skippedLines.length,
            lines: formatShortList(skippedLines),
          })}
        />
      )}
    </>
  );
}
