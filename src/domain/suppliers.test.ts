import {buildPurchase} from '@dev/testing/recordBuilders';
import {suggestSuppliers} from './suppliers';

function buildPurchases(...suppliers) {
  return suppliers.map(supplier => buildPurchase('2026-10-01', {supplier}));
}

it('lists the four latest suppliers, latest first', () => {
  const purchases = buildPurchases('A', 'B', null, 'C', 'D', 'E');
  expect(suggestSuppliers(purchases, '')).toEqual(['E', 'D', 'C', 'B']);
});

it('lists a supplier once, in its latest spelling', () => {
  const purchases = buildPurchases('valley timber', 'Valley Timber');
  expect(suggestSuppliers(purchases, '')).toEqual(['Valley Timber']);
});

it('matches typed text without case or accents', () => {
  const purchases = buildPurchases('Le Dépôt', 'Valley Timber');
  expect(suggestSuppliers(purchases, 'depo')).toEqual(['Le Dépôt']);
});

it('omits the supplier that is already in the field', () => {
  expect(suggestSuppliers(buildPurchases('Co-op'), 'Co-op')).toEqual([]);
});
