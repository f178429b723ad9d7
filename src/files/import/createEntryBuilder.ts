import {formatIsoDate} from '@domain/calendar';
import {NUMBER_LIMITS, type NumberLimits} from '@domain/limits';
import {checkLimits} from '@domain/numberInput';
import type {EntryFields} from '@domain/records';
import {fromCents, fromGrams, toCents, toGrams} from '@domain/units';
import {isNegative, type RowEntry} from './createRowReader';
import {RowError} from './errors';
import type {BagTypeDraft, ImportCatalog, LocationDraft} from './ImportCatalog';
import type {ColumnRole} from './types';

interface Source {
  location: LocationDraft;
  bagType: BagTypeDraft;
}

function checkRange(
  amount: number,
  role: ColumnRole,
  limits: NumberLimits,
): number {
  const result = checkLimits(amount, limits);
  if ('value' in result) {
    return result.value;
  }
  if (result.error === 'tooPrecise') {
    throw new RowError({
      code: limits.step === 1 ? 'notWholeBags' : 'notHalfBags',
      amount,
    });
  }
  throw new RowError({code: 'outOfRange', role, amount, limits});
}

function checkBagGrams(grams: number | null): void {
  if (grams !== null) {
    checkRange(fromGrams(grams), 'bagWeight', NUMBER_LIMITS.weightKg);
  }
}

function countBags({quantity}: RowEntry, weightKgPerBag: number): number {
  // Two decimals absorb the rounding of a converted weight.
  return 'bags' in quantity
    ? quantity.bags
    : Math.round((quantity.grams / toGrams(weightKgPerBag)) * 100) / 100;
}

function getTotalPrice(row: RowEntry, bags: number): number {
  // A ledger writes expenses as negative.
  const price = Math.abs(row.totalPrice ?? (row.bagPrice ?? 0) * bags);
  return checkRange(
    fromCents(toCents(price)),
    'totalPrice',
    NUMBER_LIMITS.totalPrice,
  );
}

/** Some sheets write all use as negative. Where most of it is positive, a negative one is an error. */
function isUseNegative(rows: readonly RowEntry[]): boolean {
  const consumptions = rows.filter(row => row.kind === 'consumption');
  const negativeCount = consumptions.filter(row =>
    isNegative(row.quantity),
  ).length;
  return negativeCount * 2 >= consumptions.length;
}

/**
 * Returns a function that turns each of `rows`, oldest first, into an entry or
 * throws a `RowError`. Bags that name no location or bag type are those of the
 * latest purchase in the file, or else of `fallback`.
 */
export function createEntryBuilder(
  rows: readonly RowEntry[],
  catalog: ImportCatalog,
  fallback: Source,
): (row: RowEntry) => EntryFields {
  const hasNegativeUse = isUseNegative(rows);
  let latestPurchase = fallback;

  function getDestinationId(row: RowEntry, location: LocationDraft): string {
    if (!row.toLocation) {
      throw new RowError({code: 'missing', role: 'toLocation'});
    }
    const {id} = catalog.getOrCreateLocation(row.toLocation);
    if (id === location.id) {
      throw new RowError({code: 'sameLocation'});
    }
    return id;
  }

  return row => {
    const {kind, note} = row;
    checkBagGrams(row.bagGrams);
    checkBagGrams(row.bagTypeGrams);
    const source = kind === 'purchase' ? fallback : latestPurchase;
    const location = row.location
      ? catalog.getOrCreateLocation(row.location)
      : source.location;
    const bagType = catalog.getOrCreateBagType(
      row.bagType,
      row.bagTypeGrams ?? row.bagGrams,
      source.bagType,
    );
    // Only the app's own export has entries whose weight differs from their bag type's.
    const weightKgPerBag =
      row.bagTypeGrams && row.bagGrams
        ? fromGrams(row.bagGrams)
        : bagType.weightKg;
    const signedBags = countBags(row, weightKgPerBag);
    const bags = checkRange(
      kind === 'consumption' && hasNegativeUse
        ? Math.abs(signedBags)
        : signedBags,
      'bags',
      NUMBER_LIMITS[`${kind}Bags`],
    );
    const bagTypeId = bagType.id;
    const locationId = location.id;

    if (kind === 'purchase') {
      const totalPrice = getTotalPrice(row, bags);
      const date = formatIsoDate(row.day);
      latestPurchase = {location, bagType};
      return {
        kind,
        date,
        locationId,
        bagTypeId,
        bags,
        weightKgPerBag,
        totalPrice,
        supplier: row.supplier,
        note,
      };
    }
    const at = new Date(row.time).toISOString();
    if (kind === 'transfer') {
      const toLocationId = getDestinationId(row, location);
      return {
        kind,
        at,
        fromLocationId: locationId,
        toLocationId,
        bagTypeId,
        bags,
        weightKgPerBag,
        note,
      };
    }
    return {kind, at, locationId, bagTypeId, bags, weightKgPerBag, note};
  };
}
