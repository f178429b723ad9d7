import {LIST_CONTENT_STYLE} from '@components/templates/TabScreen';
import type {HistoryRow} from '@domain/history';
import {useSyncRefresh} from '@hooks/useSyncRefresh';
import {useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useTheme} from '@theme/useTheme';
import {useRef, type ReactElement} from 'react';
import {RefreshControl} from 'react-native';
import {DayHeaderRow} from './DayHeaderRow';
import {EntryRow} from './EntryRow';

interface HistoryListProps {
  rows: readonly HistoryRow[];
  header: ReactElement | null;
  emptyState: ReactElement;
}

/** By default the list holds its position, which would hide a new first row above the screen. */
const VISIBLE_POSITION_OPTIONS = {disabled: true};

function isEntry(row: HistoryRow | undefined): boolean {
  return row !== undefined && row.kind !== 'dayHeader';
}

function getRowKey(row: HistoryRow): string {
  return row.kind === 'dayHeader' ? String(row.day) : row.id;
}

function getRowType(row: HistoryRow): string {
  return isEntry(row) ? 'entry' : 'dayHeader';
}

export function HistoryList({
  rows,
  header,
  emptyState,
}: HistoryListProps): ReactElement {
  const {colors} = useTheme();
  const {isRefreshing, onRefresh} = useSyncRefresh();
  const listRef = useRef<FlashListRef<HistoryRow>>(null);
  useScrollToTop(listRef);
  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      renderItem={({item, index}) =>
        item.kind === 'dayHeader' ? (
          <DayHeaderRow day={item.day} burnedGrams={item.burnedGrams} />
        ) : (
          <EntryRow
            entry={item}
            isFirstOfDay={!isEntry(rows[index - 1])}
            isLastOfDay={!isEntry(rows[index + 1])}
          />
        )
      }
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={VISIBLE_POSITION_OPTIONS}
      contentContainerStyle={LIST_CONTENT_STYLE}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={onRefresh}
          tintColor={colors.secondaryText}
        />
      }
    />
  );
}
