import {parseIsoDate} from '@domain/calendar';
import {NUMBER_LIMITS} from '@domain/limits';
import {createFormatter} from '@i18n/formatter';
import {createFieldSchemas} from './fieldSchemas';

function createSchemas(settings = {}) {
  return createFieldSchemas(
    createFormatter({
      language: 'en',
      deviceLanguageTags: [],
      uses24HourClock: true,
      currency: 'EUR',
      weightUnit: 'kg',
      ...settings,
    }),
  );
}

function getMessage(schema, input) {
  return schema.safeParse(input).error?.issues[0].message;
}

test('a total of 1,500 is 1500 in English', () => {
  const schema = createSchemas().createPriceSchema(NUMBER_LIMITS.totalPrice);
  expect(schema.parse('1,500')).toBe(1500);
});

test('a total of 1,500 is refused in French with the decimals allowed', () => {
  const schema = createSchemas({language: 'fr'}).createPriceSchema(
    NUMBER_LIMITS.totalPrice,
  );
  expect(getMessage(schema, '1,500')).toBe('Utilisez au plus deux décimales');
});

test('a number over the limit gets a message that names the limit', () => {
  const schema = createSchemas().createBagsSchema(NUMBER_LIMITS.purchaseBags);
  expect(getMessage(schema, '2001')).toBe('Enter 2,000 or less');
});

test('40 lb is stored as 18.144 kg', () => {
  expect(createSchemas({weightUnit: 'lb'}).weightSchema.parse('40')).toBe(
    18.144,
  );
});

test.each([
  ['1.102', 0.5],
  ['220.462', 100],
])('the pound limit %s equals the kilogram limit', (pounds, expected) => {
  const {weightSchema} = createSchemas({weightUnit: 'lb'});
  expect(weightSchema.parse(pounds)).toBe(expected);
});

test('an empty budget is no budget', () => {
  expect(createSchemas().budgetSchema.parse(' ')).toBeNull();
});

test('a name of spaces only is refused', () => {
  expect(getMessage(createSchemas().nameSchema, '  ')).toBe('Enter a name');
});

test('a pasted NUL character is removed from text', () => {
  const schema = createSchemas().createOptionalTextSchema(10);
  expect(schema.parse(' damp\0 ')).toBe('damp');
});

test.each([
  ['1999-12-31', false],
  ['2000-01-01', true],
  ['2027-01-12', true],
  ['2027-01-13', false],
])('on 11 January 2027 the date %s is valid: %s', (date, expected) => {
  const schema = createSchemas().createEntryDaySchema(
    parseIsoDate('2027-01-11'),
  );
  expect(schema.safeParse(parseIsoDate(date)).success).toBe(expected);
});
