import fc from 'fast-check';
import {createAxisScale} from './axisScale';

const PRICE_OPTIONS = {includesZero: false, minStep: 0.01};

describe('createAxisScale', () => {
  it.each([
    [
      [135, 525],
      [0, 200, 400, 600],
    ],
    [[60], [0, 20, 40, 60]],
    [[12_900], [0, 5000, 10_000, 15_000]],
    [[1], [0, 1]],
  ])('has round steps from zero for %j', (values, expectedTicks) => {
    expect(createAxisScale(values).ticks).toEqual(expectedTicks);
  });

  it.each([[[]], [[0, 0]]])('has one step for %j', values => {
    expect(createAxisScale(values).ticks).toEqual([0, 1]);
  });

  it('leaves zero out when asked, without floating-point error', () => {
    expect(createAxisScale([0.373, 0.467], PRICE_OPTIONS)).toMatchObject({
      ticks: [0.35, 0.4, 0.45, 0.5],
      decimalCount: 2,
    });
  });

  it('puts a constant value inside the axis', () => {
    expect(createAxisScale([0.5], PRICE_OPTIONS).ticks).toEqual([
      0.45, 0.5, 0.55,
    ]);
  });

  it('contains every value in at most five steps', () => {
    const price = fc.integer({min: 1, max: 10_000_000}).map(n => n / 1000);
    fc.assert(
      fc.property(fc.array(price, {minLength: 1}), values => {
        const {min, max, ticks} = createAxisScale(values, PRICE_OPTIONS);
        expect(min).toBeLessThanOrEqual(Math.min(...values));
        expect(max).toBeGreaterThanOrEqual(Math.max(...values));
        expect(ticks.length).toBeLessThanOrEqual(6);
      }),
      {seed: 1},
    );
  });
});
