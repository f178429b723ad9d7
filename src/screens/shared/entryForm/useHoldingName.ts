import type {HoldingKey} from '@domain/stock';
import {useAppSelector} from '@store/hooks';
import {
  selectBagTypesById,
  selectLocationsById,
} from '@store/householdSelectors';

/** The returned function gives "Garage", or "Garage (Premium)" if the household has several bag types. */
export function useHoldingName(): (holding: HoldingKey) => string {
  const locationsById = useAppSelector(selectLocationsById);
  const bagTypesById = useAppSelector(selectBagTypesById);
  return ({locationId, bagTypeId}) => {
    const locationName = locationsById.get(locationId)?.name ?? '';
    const bagType = bagTypesById.get(bagTypeId);
    return bagType && bagTypesById.size > 1
      ? `${locationName} (${bagType.name})`
      : locationName;
  };
}
