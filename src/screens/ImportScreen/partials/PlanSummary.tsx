import {Card} from '@components/atoms/Card';
import {EmptyState} from '@components/molecules/EmptyState';
import {HeroCard} from '@components/organisms/HeroCard';
import {formatRange} from '@files/formatRange';
import type {ImportPlan} from '@files/import/planImport';
import {useFormatter} from '@i18n/FormatterContext';
import {useAppSelector} from '@store/hooks';
import {selectStock} from '@store/stockSelectors';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatCount, sumSpentCents} from '../mappers';

/** The stock that the import leads to, or why it adds nothing. */
export function PlanSummary({plan}: {plan: ImportPlan}): ReactElement {
  const {t} = useTranslation('import');
  const formatter = useFormatter();
  const currentBags = useAppSelector(state => selectStock(state).bags);
  const {entries, stock, dayRange, duplicateCount} = plan;

  if (!dayRange) {
    return (
      <Card>
        {duplicateCount > 0 ? (
          <EmptyState
            icon="check-all"
            tone="success"
            title={t('preview.nothingNew.title')}
            message={t(
              'preview.duplicates',
              formatCount(duplicateCount, formatter),
            )}
          />
        ) : (
          <EmptyState
            icon="table-search"
            title={t('preview.nothingReadable.title')}
            message={t('preview.nothingReadable.message')}
          />
        )}
      </Card>
    );
  }
  return (
    <HeroCard
      overline={t('preview.stock')}
      value={formatter.formatNumber(stock.bags)}
      unit={formatter.formatBagUnit(stock.bags)}
      aside={formatter.formatWeight(stock.grams)}
      caption={t('preview.range', {range: formatRange(dayRange, formatter)})}
      figures={[
        {
          label: t('preview.stockNow'),
          value: formatter.formatBags(currentBags),
        },
        {
          label: t('preview.entries'),
          value: formatter.formatNumber(entries.length),
        },
        {
          label: t('preview.spent'),
          value: formatter.formatMoney(sumSpentCents(entries)),
        },
      ]}
    />
  );
}
