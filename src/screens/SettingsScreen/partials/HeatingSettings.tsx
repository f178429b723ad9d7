import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListCard} from '@components/molecules/ListCard';
import {ListRow} from '@components/molecules/ListRow';
import {toCents} from '@domain/units';
import {useFormatter} from '@i18n/FormatterContext';
import {CATALOG_KINDS} from '@screens/shared/catalog/catalogKinds';
import {useAppSelector} from '@store/hooks';
import {
  selectActiveBagTypes,
  selectActiveLocations,
  selectProfile,
} from '@store/householdSelectors';

export function HeatingSettings(): ReactElement {
  const {t} = useTranslation('settings');
  const navigation = useNavigation();
  const formatter = useFormatter();
  const {seasonStartMonth, seasonEndMonth, annualBudget} =
    useAppSelector(selectProfile);
  const activeItemsByKind = {
    bagType: useAppSelector(selectActiveBagTypes),
    location: useAppSelector(selectActiveLocations),
  };
  const formatBudget = Number.isInteger(annualBudget)
    ? formatter.formatRoundedMoney
    : formatter.formatMoney;
  return (
    <ListCard>
      {(['bagType', 'location'] as const).map(kind => (
        <ListRow
          key={kind}
          icon={CATALOG_KINDS[kind].icon}
          label={t(`${kind}.title`)}
          value={formatter.formatNumber(activeItemsByKind[kind].length)}
          onPress={() => navigation.navigate('Catalog', {kind})}
        />
      ))}
      <ListRow
        icon="snowflake"
        label={t('season.title')}
        value={[...new Set([seasonStartMonth, seasonEndMonth])]
          .map(month => formatter.formatMonthOfYear(month, 'short'))
          .join(' – ')}
        onPress={() => navigation.navigate('Season')}
      />
      <ListRow
        icon="wallet-outline"
        label={t('budget.title')}
        value={
          annualBudget === null
            ? t('budget.none')
            : formatBudget(toCents(annualBudget))
        }
        onPress={() => navigation.navigate('Budget')}
      />
    </ListCard>
  );
}
