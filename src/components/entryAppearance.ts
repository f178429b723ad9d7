import type {EntryKind} from '@domain/records';
import type {Tone} from '@theme/tones';
import type {IconName} from './atoms/Icon';

/** The icon and colour that identify a kind of entry on every screen. */
export const ENTRY_APPEARANCE: Record<EntryKind, {icon: IconName; tone: Tone}> =
  {
    purchase: {icon: 'cart-outline', tone: 'purchase'},
    consumption: {icon: 'fire', tone: 'consumption'},
    transfer: {icon: 'swap-horizontal', tone: 'neutral'},
    adjustment: {icon: 'clipboard-check-outline', tone: 'neutral'},
  };
