import type {Haptics} from '@services/services';

export class FakeHaptics implements Haptics {
  impactCount = 0;

  playImpact = (): void => {
    this.impactCount += 1;
  };
}
