import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@components/atoms/IconButton';
import {ListRow} from '@components/molecules/ListRow';
import {getItemStock} from '@domain/catalog';
import type {CatalogItem} from '@domain/records';
import {toGrams} from '@domain/units';
import {useFormatter} from '@i18n/FormatterContext';
import {CATALOG_KINDS} from '@screens/shared/catalog/catalogKinds';
import {useCatalogActions} from '@screens/shared/catalog/useCatalogActions';
import {SyncStateIcon} from '@screens/shared/SyncStateIcon';
import {useAppSelector} from '@store/hooks';
import {selectStock} from '@store/stockSelectors';

export function CatalogRow({item}: {item: CatalogItem}): ReactElement {
  const {t} = useTranslation('settings');
  const navigation = useNavigation();
  const {formatBags, formatWeight} = useFormatter();
  const {restoreItem} = useCatalogActions();
  const {bags} = getItemStock(item, useAppSelector(selectStock));
  const {icon, formRoute} = CATALOG_KINDS[item.kind];
  const stockText =
    bags === 0
      ? t('catalog.noStock')
      : t('catalog.stock', {bags: formatBags(bags)});
  return (
    <ListRow
      icon={item.archived ? 'archive-outline' : icon}
      iconTone="neutral"
      label={item.name}
      description={
        item.kind === 'bagType'
          ? `${formatWeight(toGrams(item.weightKg), {maxDecimals: 2})} · ${stockText}`
          : stockText
      }
      hasChevron={!item.archived}
      onPress={() => navigation.navigate(formRoute, {itemId: item.id})}
      trailing={
        <>
          <SyncStateIcon record={item} />
          {item.archived && (
            <IconButton
              icon="restore"
              label={t('catalog.restoreItem', {name: item.name})}
              onPress={() => restoreItem(item)}
            />
          )}
        </>
      }
    />
  );
}
