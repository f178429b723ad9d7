import {filterActive, getDefaultBagType} from '@domain/catalog';
import {filterByKind} from '@domain/entries';
import type {Household} from '@domain/household';
import type {BagTypeFields, LocationFields} from '@domain/records';
import {fromGrams, toGrams} from '@domain/units';
import {v4 as createUuid} from 'uuid';
import {createCatalogLabels, getNameKey} from '../csv/catalogLabels';
import {memoize} from '../memoize';
import {hasColumn} from './columns';
import type {ImportSettings} from './types';

export type LocationDraft = LocationFields & {id: string};
export type BagTypeDraft = BagTypeFields & {id: string};

/** A weight that was converted or rounded, such as 18.14 kg for 40 lb, still means the same bag. */
const WEIGHT_TOLERANCE = 0.005;

/** Returns the items for rows that name none. */
export function getFallbackItems(
  household: Household,
  {mapping, locationId, bagTypeId}: ImportSettings,
): {location: LocationDraft; bagType: BagTypeDraft} {
  const {locations, bagTypes, entries} = household;
  // An import changes the default bag type, and a second import must read the file as the first did.
  const statesBagTypes = hasColumn(
    mapping,
    'bagType',
    'bagWeight',
    'totalWeight',
  );
  const purchases = statesBagTypes ? [] : filterByKind(entries, 'purchase');
  const location =
    locations.find(({id}) => id === locationId) ?? filterActive(locations)[0];
  const bagType =
    bagTypes.find(({id}) => id === bagTypeId) ??
    getDefaultBagType(bagTypes, purchases);
  if (!location || !bagType) {
    throw new Error('household has no active location or no active bag type');
  }
  return {location, bagType};
}

/** Finds the locations and bag types that rows name, and drafts those that the household lacks. */
export class ImportCatalog {
  readonly newLocations: LocationDraft[] = [];
  readonly newBagTypes: BagTypeDraft[] = [];
  /** Each item's label, without case or spacing. */
  readonly keysById = new Map<string, string>();
  private readonly locationsByKey = new Map<string, LocationDraft>();
  private readonly bagTypesByKey = new Map<string, BagTypeDraft[]>();
  private readonly bagTypes: BagTypeDraft[] = [];
  private readonly getKey = memoize(getNameKey);

  constructor(
    {locations, bagTypes}: Household,
    private readonly formatWeight: (grams: number) => string,
  ) {
    const locationLabels = createCatalogLabels(locations);
    const bagTypeLabels = createCatalogLabels(bagTypes);
    locations.forEach(item =>
      this.addLocation(item, locationLabels.get(item.id)),
    );
    bagTypes.forEach(item => this.addBagType(item, bagTypeLabels.get(item.id)));
  }

  getOrCreateLocation(name: string): LocationDraft {
    let location = this.locationsByKey.get(this.getKey(name));
    if (!location) {
      location = {kind: 'location', id: createUuid(), name, archived: false};
      this.newLocations.push(location);
      this.addLocation(location);
    }
    return location;
  }

  /** Returns `preferred` if it fits what the row states. The same name with another weight is another bag type. */
  getOrCreateBagType(
    name: string | null,
    grams: number | null,
    preferred: BagTypeDraft,
  ): BagTypeDraft {
    const candidates = name
      ? (this.bagTypesByKey.get(this.getKey(name)) ?? [])
      : this.bagTypes;
    const tolerance = name ? 0 : WEIGHT_TOLERANCE;
    const matches = candidates.filter(
      ({weightKg}) =>
        !grams || Math.abs(toGrams(weightKg) / grams - 1) <= tolerance,
    );
    let bagType = matches.includes(preferred) ? preferred : matches[0];
    if (!bagType) {
      const weightGrams = grams ?? toGrams(preferred.weightKg);
      bagType = {
        kind: 'bagType',
        id: createUuid(),
        name: name ?? this.formatWeight(weightGrams).replace(/\s/g, ' '),
        weightKg: fromGrams(weightGrams),
        archived: false,
      };
      this.newBagTypes.push(bagType);
      this.addBagType(bagType);
    }
    return bagType;
  }

  private addLocation(location: LocationDraft, label = location.name): void {
    const key = this.getKey(label);
    this.keysById.set(location.id, key);
    this.locationsByKey.set(key, location);
  }

  private addBagType(bagType: BagTypeDraft, label = bagType.name): void {
    const key = this.getKey(label);
    this.keysById.set(bagType.id, key);
    this.bagTypesByKey.set(key, [
      ...(this.bagTypesByKey.get(key) ?? []),
      bagType,
    ]);
    this.bagTypes.push(bagType);
  }
}
