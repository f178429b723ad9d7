import {i18n} from './i18n';
import {RESOURCES, type Messages} from './resources';

function flattenMessages(messages: Messages, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(messages: Messages) {
  return Object.fromEntries(
    flattenMessages(messages)
      .filter(([key]) => !key.endsWith('_many'))
      .map(([key, text]) => [
        key,
        [...new Set(text.match(/{{.*?}}|<\/?\w+>/g))].sort(),
      ]),
  );
}

it.each(['fr', 'it', 'de', 'es'] as const)(
  '%s has the keys and placeholders of English',
  language => {
    expect(getPlaceholdersByKey(RESOURCES[language])).toEqual(
      getPlaceholdersByKey(RESOURCES.en),
    );
  },
);

it.each(Object.entries(RESOURCES))(
  '%s has no empty message',
  (_language, messages) => {
    expect(
      flattenMessages(messages).filter(([, text]) => !text.trim()),
    ).toEqual([]);
  },
);

it('has a singular for each plural and a plural for each singular', () => {
  const keys = flattenMessages(RESOURCES.en).map(([key]) => key);
  const listStems = (suffix: string) =>
    keys
      .filter(key => key.endsWith(suffix))
      .map(key => key.slice(0, -suffix.length))
      .sort();

  expect(listStems('_one')).toEqual(listStems('_other'));
});

it.each([
  ['fr', 'sacs'],
  ['it', 'sacchi'],
  ['es', 'sacos'],
])('%s has a plural for one million', (language, expected) => {
  expect(i18n.getFixedT(language)('units.bag', {count: 1_000_000})).toBe(
    expected,
  );
});

it('interpolates text without escaping it', () => {
  expect(i18n.t('controls.clear', {label: "Tom's <shed> & co"})).toBe(
    "Clear Tom's <shed> & co",
  );
});
