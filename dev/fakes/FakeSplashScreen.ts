import type {SplashScreen} from '@services/services';

export class FakeSplashScreen implements SplashScreen {
  isVisible = true;

  hide = async (): Promise<void> => {
    this.isVisible = false;
  };
}
