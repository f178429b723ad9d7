import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@components/atoms/Card';
import {FigureRow} from '@components/molecules/FigureRow';
import {ListCard} from '@components/molecules/ListCard';
import {ListRow} from '@components/molecules/ListRow';
import {Notice} from '@components/molecules/Notice';
import {Dialog} from '@components/organisms/Dialog';
import {useOverlay} from '@components/organisms/useOverlay';
import {countEntries, getItemStock, isLastActive} from '@domain/catalog';
import type {CatalogItem} from '@domain/records';
import type {DiscardGuard} from '@hooks/useDiscardGuard';
import {useFormatter} from '@i18n/FormatterContext';
import {useAppSelector} from '@store/hooks';
import {selectEntries} from '@store/householdSelectors';
import {selectStock} from '@store/stockSelectors';
import {CATALOG_KINDS} from './catalogKinds';
import {useCatalogActions} from './useCatalogActions';

interface ItemUsageProps {
  item: CatalogItem;
  guard: DiscardGuard;
}

/** An item's stock and entries, and the actions that they allow: archive, restore and delete. */
export function ItemUsage({item, guard}: ItemUsageProps): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const formatter = useFormatter();
  const {archiveItem, restoreItem, deleteItem} = useCatalogActions();
  const archiveDialog = useOverlay();
  const items = useAppSelector(CATALOG_KINDS[item.kind].selectItems);
  const entries = useAppSelector(selectEntries);
  const entryCount = useMemo(
    () => countEntries(item, entries),
    [item, entries],
  );
  const {bags, grams} = getItemStock(item, useAppSelector(selectStock));

  return (
    <>
      <Card>
        <FigureRow
          label={t('catalog.inStock')}
          detail={formatter.formatWeight(grams)}
          value={formatter.formatBags(bags)}
        />
        <FigureRow
          label={t('catalog.entryCount')}
          value={formatter.formatNumber(entryCount)}
        />
      </Card>
      {isLastActive(item, items) ? (
        <Notice message={t(`${item.kind}.lastActive`)} />
      ) : (
        <ListCard>
          {item.archived ? (
            <ListRow
              icon="restore"
              label={t('catalog.restore')}
              description={t('catalog.restoreHint')}
              hasChevron={false}
              onPress={() => restoreItem(item)}
            />
          ) : (
            <ListRow
              icon="archive-arrow-down-outline"
              label={t('catalog.archive')}
              description={t('catalog.archiveHint')}
              hasChevron={false}
              onPress={
                bags === 0 ? () => archiveItem(item) : archiveDialog.open
              }
            />
          )}
          {entryCount === 0 ? (
            <ListRow
              icon="trash-can-outline"
              label={t('common:actions.delete')}
              description={t('catalog.deleteHint')}
              hasChevron={false}
              isDanger
              onPress={() => guard.runAndLeave(() => deleteItem(item))}
            />
          ) : (
            <ListRow
              icon="lock-outline"
              label={t('catalog.notDeletable')}
              description={t('catalog.hasEntries')}
            />
          )}
        </ListCard>
      )}
      <Dialog
        {...archiveDialog.props}
        title={t('catalog.archiveDialog.title', {name: item.name})}
        message={t('catalog.archiveDialog.message', {
          bags: formatter.formatBags(bags),
        })}
        confirmLabel={t('catalog.archive')}
        onConfirm={() => archiveDialog.closeAndRun(() => archiveItem(item))}
      />
    </>
  );
}
