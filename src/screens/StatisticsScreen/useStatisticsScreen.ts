import {getPeriodKey} from '@domain/periods';
import type {Period} from '@domain/season';
import type {Statistics} from '@domain/statistics/statistics';
import {useFocusedSelector} from '@hooks/useFocusedSelector';
import {selectCurrentPeriod} from '@store/householdSelectors';
import {
  selectLedger,
  selectPeriods,
  selectStatistics,
} from '@store/statisticsSelectors';
import {useState} from 'react';

interface StatisticsScreenState {
  isEmpty: boolean;
  periods: Period[];
  statistics: Statistics;
  /** Null selects all time. */
  selectPeriod: (period: Period | null) => void;
}

export function useStatisticsScreen(): StatisticsScreenState {
  // Undefined until the user chooses, so that the screen follows today into a new period.
  const [chosenPeriod, setChosenPeriod] = useState<Period | null>();
  const periods = useFocusedSelector(selectPeriods);

  // The choice is matched by key, because a change of the season months moves or removes its period.
  const chosenKey = chosenPeriod && getPeriodKey(chosenPeriod);
  const listedPeriod = periods.find(
    period => getPeriodKey(period) === chosenKey,
  );
  const statistics = useFocusedSelector(state =>
    selectStatistics(
      state,
      chosenPeriod === null
        ? null
        : (listedPeriod ?? selectCurrentPeriod(state)),
    ),
  );
  const isEmpty = useFocusedSelector(state => {
    const {purchases, consumptions} = selectLedger(state);
    return purchases.length === 0 && consumptions.length === 0;
  });

  return {isEmpty, periods, statistics, selectPeriod: setChosenPeriod};
}
