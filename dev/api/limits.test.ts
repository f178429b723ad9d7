import {formatIsoDate} from '@domain/calendar';
import {
  CODE_LENGTH,
  EARLIEST_ENTRY_DAY,
  MAX_LENGTHS,
  NUMBER_LIMITS,
  PASSWORD_LENGTH,
} from '@domain/limits';
import {LANGUAGES} from '@domain/records';
import openApi from '../../server/openapi.json';

function getField(path) {
  const [schemaName, fieldName] = path.split('.');
  return openApi.components.schemas[schemaName].properties[fieldName];
}

/** The file states decimals in a description, because validators evaluate `multipleOf: 0.01` inexactly. */
function getStep({type, multipleOf, description = ''}) {
  const decimalCount = /(\d) decimals/.exec(description)?.[1];
  return type === 'integer' ? 1 : (multipleOf ?? Number(`1e-${decimalCount}`));
}

test.each([
  ['BagTypeInput.weightKg', 'weightKg'],
  ['PurchaseInput.weightKgPerBag', 'weightKg'],
  ['PurchaseInput.totalPrice', 'totalPrice'],
  ['PurchaseInput.bags', 'purchaseBags'],
  ['ConsumptionInput.bags', 'consumptionBags'],
  ['TransferInput.bags', 'transferBags'],
  ['AdjustmentInput.bags', 'adjustmentBags'],
  ['ProfileInput.annualBudget', 'annualBudget'],
])('%s has the range and step of NUMBER_LIMITS.%s', (path, name) => {
  const field = getField(path);

  expect(NUMBER_LIMITS[name]).toEqual({
    min: field.minimum,
    max: field.maximum,
    step: getStep(field),
  });
});

test.each([
  ['BagTypeInput.name', 'name'],
  ['LocationInput.name', 'name'],
  ['PurchaseInput.supplier', 'supplier'],
  ['PurchaseInput.note', 'note'],
  ['ConsumptionInput.note', 'note'],
  ['TransferInput.note', 'note'],
  ['AdjustmentInput.note', 'note'],
  ['RegisterInput.email', 'email'],
])('%s has the length of MAX_LENGTHS.%s', (path, name) => {
  expect(MAX_LENGTHS[name]).toBe(getField(path).maxLength);
});

test.each(['RegisterInput.password', 'ResetInput.password'])(
  '%s has the range of PASSWORD_LENGTH',
  path => {
    const {minLength, maxLength} = getField(path);

    expect(PASSWORD_LENGTH).toEqual({min: minLength, max: maxLength});
  },
);

test('a code has CODE_LENGTH digits', () => {
  expect(getField('VerifyInput.code').pattern).toBe(`^\\d{${CODE_LENGTH}}$`);
});

test('a purchase date starts at EARLIEST_ENTRY_DAY', () => {
  expect(getField('PurchaseInput.date').description).toContain(
    `From ${formatIsoDate(EARLIEST_ENTRY_DAY)}`,
  );
});

test("a profile accepts each of the app's languages", () => {
  expect(getField('ProfileInput.locale').enum).toEqual(LANGUAGES);
});
