import {ChipGroup} from '@components/atoms/ChipGroup';
import {SegmentedControl} from '@components/molecules/SegmentedControl';
import {getPeriodKey} from '@domain/periods';
import type {Period} from '@domain/season';
import {useFormatter} from '@i18n/FormatterContext';
import {useAppSelector} from '@store/hooks';
import {selectLocations} from '@store/householdSelectors';
import {SPACING} from '@theme/metrics';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {FilterSelection} from '../useHistoryScreen';
import {FilterChip} from './FilterChip';

interface HistoryFiltersProps {
  periods: readonly Period[];
  selection: FilterSelection;
  onChange: (selection: FilterSelection) => void;
}

export function HistoryFilters({
  periods,
  selection,
  onChange,
}: HistoryFiltersProps): ReactElement {
  const {t} = useTranslation(['history', 'entries']);
  const formatter = useFormatter();
  const locations = useAppSelector(selectLocations);
  return (
    <View style={styles.filters}>
      <SegmentedControl<FilterSelection['kind']>
        label={t('filters.kind')}
        options={[
          {value: null, label: t('filters.all')},
          {value: 'purchase', label: t('filters.purchases')},
          {value: 'consumption', label: t('filters.consumption')},
        ]}
        value={selection.kind}
        onChange={kind => onChange({...selection, kind})}
      />
      <ChipGroup>
        <FilterChip
          title={t('entries:fields.location')}
          allLabel={t('filters.allLocations')}
          options={locations.map(({id, name, archived}) => ({
            value: id,
            label: archived ? t('entries:fields.archivedName', {name}) : name,
          }))}
          value={selection.locationId}
          onChange={locationId => onChange({...selection, locationId})}
        />
        <FilterChip
          title={t('filters.season')}
          allLabel={t('filters.allSeasons')}
          options={periods.map(period => ({
            value: getPeriodKey(period),
            label: formatter.formatPeriod(period),
          }))}
          value={selection.periodKey}
          onChange={periodKey => onChange({...selection, periodKey})}
        />
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: {gap: SPACING.small},
});
