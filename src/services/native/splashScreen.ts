import type BootSplash from 'react-native-bootsplash';
import type {SplashScreen} from '../services';

export function createSplashScreen(
  bootSplash: Pick<typeof BootSplash, 'hide'>,
): SplashScreen {
  return {hide: () => bootSplash.hide({fade: true})};
}
