import {SectionTitle} from '@components/atoms/SectionTitle';
import {TabScreen} from '@components/templates/TabScreen';
import {useFocusedSelector} from '@hooks/useFocusedSelector';
import {useSyncRefresh} from '@hooks/useSyncRefresh';
import {useFormatter} from '@i18n/FormatterContext';
import {AddEntryButton} from '@screens/shared/AddEntryButton';
import {SyncBanner} from '@screens/shared/SyncBanner';
import {SyncStatus} from '@screens/shared/SyncStatus';
import {SPACING} from '@theme/metrics';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AdviceCard} from './partials/AdviceCard';
import {EarlyRunOutNotice} from './partials/EarlyRunOutNotice';
import {LocationCard} from './partials/LocationCard';
import {NoStockCard} from './partials/NoStockCard';
import {QuickBurnCard} from './partials/QuickBurnCard';
import {StockHero} from './partials/StockHero';
import {selectStockOverview} from './selectors';

export function StockScreen(): ReactElement {
  const {t} = useTranslation(['stock', 'common']);
  const formatter = useFormatter();
  const refresh = useSyncRefresh();
  const overview = useFocusedSelector(selectStockOverview);
  const earlyRunOut = overview.outlook?.earlyRunOut;

  return (
    <TabScreen
      title={t('common:tabs.stock')}
      subtitle={formatter.formatPeriodTitle(overview.pace.period)}
      trailing={<SyncStatus />}
      banner={<SyncBanner />}
      refresh={refresh}
      floatingButton={<AddEntryButton />}>
      <StockHero overview={overview} />
      {overview.runOut.status === 'noEntries' ? (
        <NoStockCard />
      ) : (
        <>
          <QuickBurnCard />
          {earlyRunOut && (
            <EarlyRunOutNotice {...earlyRunOut} today={overview.pace.today} />
          )}
          <AdviceCard overview={overview} />
          <SectionTitle title={t('locations.title')} />
          <View style={styles.locations}>
            {overview.locationStocks.map(stock => (
              <LocationCard key={stock.location.id} stock={stock} />
            ))}
          </View>
        </>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  locations: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap},
});
