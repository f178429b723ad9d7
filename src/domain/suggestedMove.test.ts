import {
  buildPurchase,
  buildTransfer,
  CELLAR,
  GARAGE,
} from '@dev/testing/recordBuilders';
import {calculateStock} from './stock';
import {suggestMove} from './suggestedMove';

const STOCK = calculateStock([
  buildPurchase('2026-10-01', {locationId: CELLAR.id}),
]);
const TO_GARAGE = {fromLocationId: CELLAR.id, toLocationId: GARAGE.id};
const TO_CELLAR = {fromLocationId: GARAGE.id, toLocationId: CELLAR.id};

it('starts where the most bags are', () => {
  expect(suggestMove([GARAGE, CELLAR], STOCK, undefined, undefined)).toEqual(
    TO_GARAGE,
  );
});

it('repeats the last move', () => {
  const lastMove = buildTransfer('2026-10-02', TO_CELLAR);
  expect(suggestMove([GARAGE, CELLAR], STOCK, lastMove, undefined)).toEqual(
    TO_CELLAR,
  );
});

it('empties a requested archived location', () => {
  const locations = [{...GARAGE, archived: true}, CELLAR];
  expect(suggestMove(locations, STOCK, undefined, GARAGE.id)).toEqual(
    TO_CELLAR,
  );
});

it('is null with one active location', () => {
  const locations = [{...GARAGE, archived: true}, CELLAR];
  expect(suggestMove(locations, STOCK, undefined, undefined)).toBeNull();
});
