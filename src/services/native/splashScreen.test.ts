import {createSplashScreen} from './splashScreen';

test('fades the splash screen out', async () => {
  const hide = jest.fn();

  await createSplashScreen({hide}).hide();

  expect(hide).toHaveBeenCalledWith({fade: true});
});
