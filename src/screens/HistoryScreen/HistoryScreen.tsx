import {TabScreen} from '@components/templates/TabScreen';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AddEntryButton} from '../shared/AddEntryButton';
import {SyncBanner} from '../shared/SyncBanner';
import {EmptyHistory} from './partials/EmptyHistory';
import {HistoryFilters} from './partials/HistoryFilters';
import {HistoryList} from './partials/HistoryList';
import {NO_FILTERS, useHistoryScreen} from './useHistoryScreen';

export function HistoryScreen(): ReactElement {
  const {t} = useTranslation();
  const {rows, hasEntries, periods, selection, setSelection} =
    useHistoryScreen();
  return (
    <TabScreen
      title={t('tabs.history')}
      banner={<SyncBanner />}
      floatingButton={<AddEntryButton />}
      isScrollable={false}>
      <HistoryList
        rows={rows}
        header={
          hasEntries ? (
            <HistoryFilters
              periods={periods}
              selection={selection}
              onChange={setSelection}
            />
          ) : null
        }
        emptyState={
          <EmptyHistory
            hasEntries={hasEntries}
            onClearFilters={() => setSelection(NO_FILTERS)}
          />
        }
      />
    </TabScreen>
  );
}
