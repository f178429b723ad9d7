import {
  COMMON_CURRENCY_CODES,
  listCurrencies,
  searchCurrencies,
} from './currencies';

function searchCodes(locale: string, query: string) {
  return searchCurrencies(listCurrencies(locale), query).map(({code}) => code);
}

test.each([
  ['en', 'Swiss franc'],
  ['fr', 'Franc suisse'],
  ['de', 'Schweizer Franken'],
])('names currencies in %s', (locale, expected) => {
  expect(listCurrencies(locale).find(({code}) => code === 'CHF')?.name).toBe(
    expected,
  );
});

test('lists the common currencies and regional ones', () => {
  expect(searchCodes('en', '')).toEqual(
    expect.arrayContaining([...COMMON_CURRENCY_CODES, 'XPF']),
  );
});

test.each(['XAU', 'XXX', 'CHE'])('omits %s, in which nobody pays', code => {
  expect(searchCodes('en', '')).not.toContain(code);
});

test.each([
  ['fr', 'couronne suedoise', 'SEK'],
  ['de', 'DANISCHE', 'DKK'],
  ['es', ' chf ', 'CHF'],
  ['it', 'franc swiss', 'CHF'],
])('in %s "%s" finds only %s', (locale, query, expected) => {
  expect(searchCodes(locale, query)).toEqual([expected]);
});

test('an exact code precedes names that start with it', () => {
  expect(searchCodes('en', 'ang')).toEqual(['ANG', 'AOA']);
});
