import {Divider} from '@components/atoms/Divider';
import type {Entry} from '@domain/records';
import {useFormatter} from '@i18n/FormatterContext';
import {useNavigation} from '@react-navigation/native';
import {useAppSelector} from '@store/hooks';
import {
  selectBagTypesById,
  selectLocationsById,
  selectToday,
} from '@store/householdSelectors';
import {RADII, SPACING} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import {memo, useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {SyncStateIcon} from '../../shared/SyncStateIcon';
import {useDeleteEntry} from '../../shared/useDeleteEntry';
import {mapEntryToRowText} from '../mappers';
import {EntrySummary} from './EntrySummary';
import {SwipeToDelete} from './SwipeToDelete';

interface EntryRowProps {
  entry: Entry;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

const FORM_ROUTES = {
  purchase: 'PurchaseForm',
  consumption: 'ConsumptionForm',
  transfer: 'TransferForm',
  adjustment: 'AdjustmentForm',
} as const;

/** One row of a day's card. */
export const EntryRow = memo(function EntryRow({
  entry,
  isFirstOfDay,
  isLastOfDay,
}: EntryRowProps): ReactElement {
  const {t} = useTranslation(['history', 'common']);
  const {colors} = useTheme();
  const navigation = useNavigation();
  const deleteEntry = useDeleteEntry();
  const text = mapEntryToRowText(entry, {
    formatter: useFormatter(),
    today: useAppSelector(selectToday),
    locationsById: useAppSelector(selectLocationsById),
    bagTypesById: useAppSelector(selectBagTypesById),
  });
  const surface = {backgroundColor: colors.surface};
  const hasSwiped = useRef(false);

  /** A swipe with a mouse ends in a press too. */
  function openEntry(): void {
    if (!hasSwiped.current) {
      navigation.navigate(FORM_ROUTES[entry.kind], {entryId: entry.id});
    }
  }

  return (
    <View
      style={[
        styles.card,
        surface,
        isFirstOfDay && styles.firstOfDay,
        isLastOfDay && styles.lastOfDay,
      ]}>
      {!isFirstOfDay && (
        <View style={styles.divider}>
          <Divider />
        </View>
      )}
      <SwipeToDelete
        onCancel={() => {
          hasSwiped.current = true;
        }}
        onDelete={() => deleteEntry(entry.id)}>
        <View style={[styles.row, surface]}>
          {/* Gesture Handler's Pressable has no accessibility actions on iOS. */}
          <Pressable
            role="button"
            testID="history-entry"
            aria-label={text.sentence}
            accessibilityHint={t('editHint')}
            accessibilityActions={[
              {name: 'delete', label: t('common:actions.delete')},
            ]}
            onAccessibilityAction={({nativeEvent}) => {
              if (nativeEvent.actionName === 'delete') {
                deleteEntry(entry.id);
              }
            }}
            onPressIn={() => {
              hasSwiped.current = false;
            }}
            onPress={openEntry}
            style={({pressed}) => [
              styles.target,
              pressed && {backgroundColor: colors.background},
            ]}>
            <EntrySummary entry={entry} text={text} />
          </Pressable>
          {entry.syncState === 'failed' && (
            <View style={styles.retryButton}>
              <SyncStateIcon record={entry} />
            </View>
          )}
        </View>
      </SwipeToDelete>
    </View>
  );
});

const styles = StyleSheet.create({
  card: {overflow: 'hidden'},
  firstOfDay: {
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastOfDay: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  divider: {paddingHorizontal: SPACING.gutter},
  row: {flexDirection: 'row', alignItems: 'center'},
  target: {flex: 1},
  retryButton: {marginLeft: -SPACING.gap, marginRight: SPACING.tiny},
});
