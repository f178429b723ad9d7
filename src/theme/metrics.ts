export const SPACING = {
  tiny: 4,
  small: 8,
  /** Between cards, and between an icon and its text in a row. */
  gap: 12,
  /** At the screen's edges, and inside a card. */
  gutter: 16,
  large: 20,
  section: 24,
};

export const RADII = {
  hero: 24,
  card: 20,
  button: 17,
  field: 15,
  tile: 13,
  pill: 999,
};

export const SIZES = {
  touchTarget: 44,
  /** The minimum height of a button or field. */
  control: 54,
  row: 52,
  floatingButton: 58,
  /** Without the bottom safe-area inset. */
  tabBar: 66,
  /** The width of the centred column on a tablet. */
  contentWidth: 600,
};

export const SHADOWS = {
  card: '0 3px 12px rgba(17, 26, 74, 0.06)',
  hero: '0 8px 18px rgba(17, 26, 74, 0.2)',
  control: '0 1px 4px rgba(17, 26, 74, 0.14)',
  floating: '0 6px 14px rgba(11, 14, 31, 0.3)',
};

export const MOTION_DURATION_MS = 200;
