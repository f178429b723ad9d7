import {SectionTitle} from '@components/atoms/SectionTitle';
import {useFocusedSelector} from '@hooks/useFocusedSelector';
import {SyncNotices} from '@screens/shared/SyncNotices';
import {SPACING} from '@theme/metrics';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {selectStockOverview} from '../selectors';
import {AdviceCard} from './AdviceCard';
import {EarlyRunOutNotice} from './EarlyRunOutNotice';
import {LocationCard} from './LocationCard';
import {NoStockCard} from './NoStockCard';
import {QuickBurnCard} from './QuickBurnCard';
import {StockHero} from './StockHero';

export function StockCards(): ReactElement {
  const {t} = useTranslation('stock');
  const overview = useFocusedSelector(selectStockOverview);
  const earlyRunOut = overview.outlook?.earlyRunOut;

  return (
    <>
      <StockHero overview={overview} />
      {overview.runOut.status === 'noEntries' ? (
        <>
          <SyncNotices />
          <NoStockCard />
        </>
      ) : (
        <>
          <QuickBurnCard />
          {/* Below the burn button, which must not move between two taps. */}
          <SyncNotices />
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
    </>
  );
}

const styles = StyleSheet.create({
  locations: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap},
});
