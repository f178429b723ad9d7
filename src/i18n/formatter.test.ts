import {createMonth, parseIsoDate} from '@domain/calendar';
import {DEFAULT_SEASON_MONTHS, getGapBefore, getSeason} from '@domain/season';
import {createFormatter, type FormatterSettings} from './formatter';

const TODAY = parseIsoDate('2027-01-11');
const FEBRUARY_3 = parseIsoDate('2027-02-03');

function buildFormatter(overrides: Partial<FormatterSettings> = {}) {
  return createFormatter({
    language: 'en',
    deviceLanguageTags: ['en-GB'],
    uses24HourClock: true,
    currency: 'EUR',
    weightUnit: 'kg',
    ...overrides,
  });
}

const english = buildFormatter();

describe('quantities', () => {
  it.each([
    ['en', 0, '0\u00A0bags'],
    ['en', 0.5, '0.5\u00A0bag'],
    ['en', 1, '1\u00A0bag'],
    ['en', 1.5, '1.5\u00A0bags'],
    ['en', -1, '−1\u00A0bag'],
    ['en', -2, '−2\u00A0bags'],
    ['fr', 1.5, '1,5\u00A0sac'],
    ['fr', 2, '2\u00A0sacs'],
    ['de', 1200, '1.200\u00A0Säcke'],
    ['es', 0.5, '0,5\u00A0sacos'],
  ] as const)('formats bags in %s: %d', (language, bags, expected) => {
    expect(buildFormatter({language}).formatBags(bags)).toBe(expected);
  });

  it('adds a plus sign on request', () => {
    expect(english.formatBags(60, {isSigned: true})).toBe('+60\u00A0bags');
  });

  it('omits the sign of a value that rounds to zero', () => {
    expect(english.formatNumber(-0.01)).toBe('0');
  });

  it.each([
    ['kg', 97_500, '97.5\u00A0kg'],
    ['lb', 18_144, '40\u00A0lb'],
  ] as const)('formats a weight in %s', (weightUnit, grams, expected) => {
    expect(buildFormatter({weightUnit}).formatWeight(grams)).toBe(expected);
  });

  it('formats a ratio above one as its true percentage', () => {
    expect(english.formatPercent(1.254)).toBe('125%');
  });

  it.each([
    [1016.9, undefined, '1016,9'],
    [1016.9, 2, '1016,90'],
    [0.1 + 0.2, undefined, '0,3'],
  ])('formats %d as editable text', (value, decimalCount, expected) => {
    expect(
      buildFormatter({language: 'de'}).formatEditableNumber(
        value,
        decimalCount,
      ),
    ).toBe(expected);
  });

  it.each([
    ['en', '.', ','],
    ['fr', ',', '\u202f'],
    ['es', ',', '.'],
  ] as const)(
    'reports the separators of %s',
    (language, decimalSeparator, groupingSeparator) => {
      expect(buildFormatter({language})).toMatchObject({
        decimalSeparator,
        groupingSeparator,
      });
    },
  );

  it.each([
    'formatNumber',
    'formatBags',
    'formatWeight',
    'formatMoney',
    'formatUnitPrice',
    'formatPercent',
  ] as const)('%s formats null as a dash', method => {
    expect(english[method](null)).toBe('—');
  });
});

describe('money', () => {
  it('formats cents exactly', () => {
    expect(english.formatMoney(101_693)).toBe('€1,016.93');
  });

  it('rounds to whole units', () => {
    expect(english.formatRoundedMoney(-19_560)).toBe('−€196');
  });

  it.each([
    ['kg', '€0.455'],
    ['lb', '€0.206'],
  ] as const)('formats the price per %s', (weightUnit, expected) => {
    expect(buildFormatter({weightUnit}).formatUnitPrice(45.45)).toBe(expected);
  });

  it.each([
    ['en', 'GBP', '£', 'before'],
    ['fr', 'EUR', '€', 'after'],
    ['de', 'CHF', 'CHF', 'after'],
  ] as const)(
    'reports the symbol in %s for %s',
    (language, currency, currencySymbol, currencySymbolPosition) => {
      expect(buildFormatter({language, currency})).toMatchObject({
        currencySymbol,
        currencySymbolPosition,
      });
    },
  );
});

describe('dates', () => {
  it.each([
    ['en', 'en-GB', 'Wed 3 Feb'],
    ['en', 'en-US', 'Wed, Feb 3'],
    ['en', 'fr-CH', 'Wed 3 Feb'],
    ['fr', 'en-US', 'mer. 3 févr.'],
    ['de', 'de-DE', 'Mi., 3. Feb.'],
  ] as const)(
    'formats a day in %s on a phone set to %s',
    (language, languageTag, expected) => {
      const formatter = buildFormatter({
        language,
        deviceLanguageTags: [languageTag],
      });

      expect(formatter.formatDay(FEBRUARY_3, TODAY)).toBe(expected);
    },
  );

  it('adds the year to a day in another year', () => {
    expect(english.formatDay(parseIsoDate('2026-12-29'), TODAY)).toBe(
      'Tue 29 Dec 2026',
    );
  });

  it('formats a long Spanish date', () => {
    expect(
      buildFormatter({language: 'es'}).formatDayWithYear(FEBRUARY_3, 'long'),
    ).toBe('3 de febrero de 2027');
  });

  it.each([
    [1, 'Tomorrow'],
    [0, 'Today'],
    [-1, 'Yesterday'],
    [-2, 'Sat 9 Jan'],
  ])('formats the day at offset %d from today', (offset, expected) => {
    expect(english.formatRelativeDay(TODAY + offset, TODAY)).toBe(expected);
  });

  it.each([
    [true, '18:05'],
    [false, '6:05 PM'],
  ])(
    'formats a time when uses24HourClock is %s',
    (uses24HourClock, expected) => {
      const time = new Date(2027, 0, 11, 18, 5).getTime();

      expect(buildFormatter({uses24HourClock}).formatTime(time)).toBe(expected);
    },
  );

  it.each([
    ['narrow', 'F'],
    ['short', 'Févr'],
    ['long', 'Février'],
    ['inSentence', 'février'],
  ] as const)('formats a French month in the %s style', (style, expected) => {
    expect(buildFormatter({language: 'fr'}).formatMonthOfYear(2, style)).toBe(
      expected,
    );
  });

  it('formats a month with its year', () => {
    expect(english.formatMonthWithYear(createMonth(2026, 12), 'short')).toBe(
      'Dec 2026',
    );
  });

  it.each([
    ['2026–27', getSeason(2026, DEFAULT_SEASON_MONTHS)],
    ['Off season 2026', getGapBefore(2026, DEFAULT_SEASON_MONTHS)],
    ['All time', null],
  ])('formats the period %s', (expected, period) => {
    expect(english.formatPeriod(period)).toBe(expected);
  });
});
