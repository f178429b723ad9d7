import {createHaptics} from './haptics';

test('plays an impact without overriding the system settings', () => {
  const trigger = jest.fn();

  createHaptics({trigger}).playImpact();

  expect(trigger.mock.calls).toEqual([['impactMedium']]);
});
