import {
  buildHistoryRows,
  type HistoryFilter,
  type HistoryRow,
} from '@domain/history';
import {getPeriodKey} from '@domain/periods';
import type {Period} from '@domain/season';
import {useFocusedSelector} from '@hooks/useFocusedSelector';
import {useAppSelector} from '@store/hooks';
import {selectEntries, selectLocationsById} from '@store/householdSelectors';
import {selectPeriods} from '@store/statisticsSelectors';
import {useMemo, useState} from 'react';

/** A null field matches every entry. */
export interface FilterSelection {
  kind: HistoryFilter['kind'];
  locationId: string | null;
  periodKey: string | null;
}

export const NO_FILTERS: FilterSelection = {
  kind: null,
  locationId: null,
  periodKey: null,
};

interface HistoryModel {
  rows: HistoryRow[];
  hasEntries: boolean;
  periods: Period[];
  selection: FilterSelection;
  setSelection: (selection: FilterSelection) => void;
}

export function useHistoryScreen(): HistoryModel {
  const entries = useFocusedSelector(selectEntries);
  const periods = useFocusedSelector(selectPeriods);
  const locationsById = useAppSelector(selectLocationsById);
  const [selection, setSelection] = useState(NO_FILTERS);

  // A filter ends when its location or period no longer exists.
  const {kind} = selection;
  const locationId = locationsById.get(selection.locationId ?? '')?.id ?? null;
  const range =
    periods.find(period => getPeriodKey(period) === selection.periodKey) ??
    null;
  const rows = useMemo(
    () => buildHistoryRows(entries, {kind, locationId, range}),
    [entries, kind, locationId, range],
  );

  return {
    rows,
    hasEntries: entries.length > 0,
    periods,
    selection: {kind, locationId, periodKey: range && getPeriodKey(range)},
    setSelection,
  };
}
