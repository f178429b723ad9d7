import type {IconName} from '@components/atoms/Icon';
import type {CatalogKind} from '@domain/catalog';
import type {CatalogItem} from '@domain/records';
import type {RootState} from '@store/createStore';
import {selectBagTypes, selectLocations} from '@store/householdSelectors';

interface CatalogConfig {
  icon: IconName;
  formRoute: 'BagTypeForm' | 'LocationForm';
  selectItems: (state: RootState) => readonly CatalogItem[];
}

export const CATALOG_KINDS: Record<CatalogKind, CatalogConfig> = {
  bagType: {
    icon: 'layers-triple',
    formRoute: 'BagTypeForm',
    selectItems: selectBagTypes,
  },
  location: {
    icon: 'warehouse',
    formRoute: 'LocationForm',
    selectItems: selectLocations,
  },
};
