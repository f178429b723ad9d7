import {TabScreen} from '@components/templates/TabScreen';
import {useSyncRefresh} from '@hooks/useSyncRefresh';
import {useFormatter} from '@i18n/FormatterContext';
import {AddEntryButton} from '@screens/shared/AddEntryButton';
import {StorageNotices} from '@screens/shared/StorageNotices';
import {SyncStatus} from '@screens/shared/SyncStatus';
import {useAppSelector} from '@store/hooks';
import {selectCurrentPeriod} from '@store/householdSelectors';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StockCards} from './partials/StockCards';

export function StockScreen(): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const refresh = useSyncRefresh();
  const period = useAppSelector(selectCurrentPeriod);

  return (
    <TabScreen
      title={t('tabs.stock')}
      subtitle={formatter.formatPeriodTitle(period)}
      trailing={<SyncStatus />}
      banner={<StorageNotices />}
      refresh={refresh}
      floatingButton={<AddEntryButton />}>
      <StockCards />
    </TabScreen>
  );
}
