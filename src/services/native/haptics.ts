import type HapticFeedback from 'react-native-haptic-feedback';
import type {Haptics} from '../services';

export function createHaptics(
  hapticFeedback: Pick<typeof HapticFeedback, 'trigger'>,
): Haptics {
  return {playImpact: () => hapticFeedback.trigger('impactMedium')};
}
