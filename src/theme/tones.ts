import type {ColorName} from './colors';

/** A background and a foreground with at least 4.5:1 contrast in both themes. */
export interface ColorPair {
  background: ColorName;
  foreground: ColorName;
}

export const TINTS = {
  neutral: {background: 'muted', foreground: 'text'},
  purchase: {background: 'purchaseTint', foreground: 'purchaseText'},
  consumption: {background: 'consumptionTint', foreground: 'consumptionText'},
  warning: {background: 'warningTint', foreground: 'warningText'},
  danger: {background: 'dangerTint', foreground: 'dangerText'},
  success: {background: 'successTint', foreground: 'successText'},
} satisfies Record<string, ColorPair>;

export type Tone = keyof typeof TINTS;

export const FILLS = {
  primary: {background: 'primary', foreground: 'onPrimary'},
  hero: {background: 'hero', foreground: 'onHero'},
  purchase: {background: 'purchase', foreground: 'onPurchase'},
  consumption: {background: 'consumption', foreground: 'onConsumption'},
  warning: {background: 'warning', foreground: 'onWarning'},
  danger: {background: 'danger', foreground: 'onDanger'},
} satisfies Record<string, ColorPair>;
