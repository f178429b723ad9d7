/** `…Text` is a hue's readable form on a surface or on its `…Tint`; `on…` is text on its fill. */
export const LIGHT_COLORS = {
  background: '#F2F3F7',
  surface: '#FFFFFF',
  raisedSurface: '#FFFFFF',
  muted: '#E7E9F1',
  divider: '#ECEDF3',
  border: '#D5D8E5',
  scrim: 'rgba(11, 14, 31, 0.55)',
  text: '#171A2E',
  secondaryText: '#5B6078',

  hero: '#111A4A',
  onHero: '#FFFFFF',
  heroSecondaryText: '#AEB5DF',
  heroOverlay: 'rgba(255, 255, 255, 0.16)',
  accent: '#F6D9A0',
  accentOverlay: 'rgba(246, 217, 160, 0.18)',
  onAccent: '#111A4A',
  primary: '#111A4A',
  onPrimary: '#FFFFFF',
  toast: '#171A2E',

  purchase: '#1F5FD6',
  onPurchase: '#FFFFFF',
  purchaseText: '#1F5FD6',
  purchaseTint: '#E6EEFD',
  purchaseChart: '#1F5FD6',

  consumption: '#EC6F14',
  onConsumption: '#23100A',
  consumptionText: '#B04A05',
  consumptionTint: '#FEEEDF',

  chartViolet: '#7A5AC8',
  chartSlate: '#7C86A8',
  chartTeal: '#16897F',
  chartRose: '#C2457E',

  warning: '#FFC93C',
  onWarning: '#3A2A00',
  warningText: '#5A4200',
  warningTint: '#FFF3CF',

  danger: '#C22A2A',
  onDanger: '#FFFFFF',
  dangerText: '#C22A2A',
  dangerTint: '#FDEBEB',

  successText: '#17703F',
  successTint: '#E2F5E9',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#0B0E1F',
  surface: '#181C33',
  raisedSurface: '#3B4269',
  muted: '#252A47',
  divider: '#262B47',
  border: '#3B4269',
  scrim: 'rgba(0, 0, 0, 0.65)',
  text: '#F1F2F9',
  secondaryText: '#A3A9C6',

  hero: '#1D2868',
  primary: '#F6D9A0',
  onPrimary: '#111A4A',
  toast: '#414873',

  purchaseText: '#8DB4FF',
  purchaseTint: '#1A2A55',
  purchaseChart: '#5B93F5',

  consumptionText: '#FFA866',
  consumptionTint: '#40281A',

  chartViolet: '#A98EF0',
  chartSlate: '#9AA3C4',
  chartTeal: '#45C4B6',
  chartRose: '#F08BB8',

  warningText: '#FFE08A',
  warningTint: '#3A3010',

  dangerText: '#FF8A8A',
  dangerTint: '#421C26',

  successText: '#6FD69B',
  successTint: '#14352A',
};

/** Illustrations look the same in both themes. */
export const ILLUSTRATION_COLORS = {
  bag: '#F6D9A0',
  bagBand: '#E9BD6E',
  outline: '#AEB5DF',
  wood: '#C69A55',
  flame: '#F47B20',
  logoTile: '#1D2868',
};
