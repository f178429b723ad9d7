import {TabScreen} from '@components/templates/TabScreen';
import {useSyncRefresh} from '@hooks/useSyncRefresh';
import {SyncBanner} from '@screens/shared/SyncBanner';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyStatistics} from './partials/EmptyStatistics';
import {ExplanationProvider} from './partials/ExplanationProvider';
import {PeriodSelector} from './partials/PeriodSelector';
import {StatisticsCards} from './partials/StatisticsCards';
import {useStatisticsScreen} from './useStatisticsScreen';

export function StatisticsScreen(): ReactElement {
  const {t} = useTranslation();
  const refresh = useSyncRefresh();
  const {isEmpty, periods, statistics, selectPeriod} = useStatisticsScreen();
  return (
    <ExplanationProvider>
      <TabScreen
        title={t('tabs.statistics')}
        trailing={
          !isEmpty && (
            <PeriodSelector
              periods={periods}
              value={statistics.period}
              onChange={selectPeriod}
            />
          )
        }
        banner={<SyncBanner />}
        refresh={refresh}>
        {isEmpty ? (
          <EmptyStatistics />
        ) : (
          <StatisticsCards
            statistics={statistics}
            onSelectPeriod={selectPeriod}
          />
        )}
      </TabScreen>
    </ExplanationProvider>
  );
}
