import {createNumberFormatter} from './numberFormatter';

describe('where Intl rounds a tie to the even digit, as on iOS', () => {
  beforeEach(() => {
    const {NumberFormat} = Intl;
    jest.spyOn(Intl, 'NumberFormat').mockImplementation((locale, options) => {
      const iosOptions = {...options, roundingMode: 'halfEven'} as const;
      return new NumberFormat(locale, iosOptions);
    });
  });

  afterEach(() => jest.restoreAllMocks());

  it('rounds half a euro up', () => {
    const formatter = createNumberFormatter('en', 'EUR');

    expect(formatter.formatRoundedMoney(46_250)).toBe('€463');
  });

  it('rounds half a percent up', () => {
    const formatter = createNumberFormatter('en', 'EUR');

    expect(formatter.formatPercent(0.125)).toBe('13%');
  });

  it('rounds a negative tie away from zero', () => {
    const formatter = createNumberFormatter('en', 'EUR');

    expect(formatter.formatNumber(-2.25)).toBe('−2.3');
  });
});
