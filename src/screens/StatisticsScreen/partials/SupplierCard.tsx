import {Button} from '@components/atoms/Button';
import {ChartCard} from '@components/organisms/charts/ChartCard';
import {RankedBars} from '@components/organisms/charts/RankedBars';
import type {SupplierPrice} from '@domain/statistics/priceAnalysis';
import {useState, type ReactElement} from 'react';
import {formatPriceUnit} from '../mappers/prices';
import {formatQuantity} from '../mappers/wording';
import {useWording} from '../useWording';

const COLLAPSED_SUPPLIER_COUNT = 5;

export function SupplierCard({
  suppliers,
}: {
  suppliers: SupplierPrice[];
}): ReactElement {
  const wording = useWording();
  const [isExpanded, setIsExpanded] = useState(false);
  const {t, formatter} = wording;
  const visibleSuppliers = isExpanded
    ? suppliers
    : suppliers.slice(0, COLLAPSED_SUPPLIER_COUNT);
  return (
    <ChartCard
      testID="supplier-card"
      title={t('suppliers.title')}
      aside={formatPriceUnit(wording)}>
      <RankedBars
        color="purchaseChart"
        items={visibleSuppliers.map(supplier => ({
          label: supplier.name,
          detail: formatQuantity(supplier, wording),
          value: formatter.formatUnitPrice(supplier.centsPerKg),
          amount: supplier.centsPerKg,
        }))}
      />
      {visibleSuppliers.length < suppliers.length && (
        <Button
          variant="text"
          textColor="purchaseText"
          label={t('suppliers.showAll', {total: suppliers.length})}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ChartCard>
  );
}
