import {Divider} from '@components/atoms/Divider';
import {ENTRY_APPEARANCE} from '@components/entryAppearance';
import {ListRow} from '@components/molecules/ListRow';
import {Sheet} from '@components/organisms/Sheet';
import type {OverlayState} from '@components/organisms/useOverlay';
import type {EntryKind} from '@domain/records';
import {useNavigation} from '@react-navigation/native';
import {SPACING} from '@theme/metrics';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

const ROUTES_BY_KIND = {
  purchase: 'PurchaseForm',
  consumption: 'ConsumptionForm',
  transfer: 'TransferForm',
  adjustment: 'CountStock',
} as const;

interface AddEntrySheetProps {
  overlay: OverlayState;
  title: string;
  /** Preselects this location in the form. */
  locationId?: string;
}

export const AddEntrySheet = memo(function AddEntrySheet({
  overlay,
  title,
  locationId,
}: AddEntrySheetProps): ReactElement {
  const {t} = useTranslation('stock');
  const navigation = useNavigation();

  function renderRow(kind: EntryKind): ReactElement {
    return (
      <ListRow
        label={t(`addEntry.${kind}.label`)}
        description={t(`addEntry.${kind}.description`)}
        icon={ENTRY_APPEARANCE[kind].icon}
        iconTone={ENTRY_APPEARANCE[kind].tone}
        hasChevron={false}
        onPress={() =>
          overlay.closeAndRun(() =>
            navigation.navigate(ROUTES_BY_KIND[kind], {locationId}),
          )
        }
      />
    );
  }

  return (
    <Sheet {...overlay.props} title={title}>
      <View style={styles.rows}>
        {renderRow('purchase')}
        {renderRow('consumption')}
        <Divider />
        {renderRow('transfer')}
        {renderRow('adjustment')}
      </View>
    </Sheet>
  );
});

const styles = StyleSheet.create({rows: {gap: SPACING.tiny}});
