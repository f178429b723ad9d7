import {LIGHT_COLORS as COLORS} from '@theme/colors';
import {PageSizes} from 'pdf-lib';

/* Lengths are in points. Positions are measured from the page's top left corner. */

export const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
export const MARGIN = 40;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
export const CONTENT_RIGHT = PAGE_WIDTH - MARGIN;
/** The footer is below it. */
export const CONTENT_BOTTOM = PAGE_HEIGHT - 56;

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export type Alignment = 'left' | 'center' | 'right';

export interface TextStyle {
  weight: 'regular' | 'bold';
  size: number;
  /** `#RRGGBB` */
  color: string;
}

export const TEXT_STYLES = {
  title: {weight: 'bold', size: 20, color: COLORS.text},
  section: {weight: 'bold', size: 13, color: COLORS.text},
  body: {weight: 'regular', size: 8.5, color: COLORS.text},
  strong: {weight: 'bold', size: 8.5, color: COLORS.text},
  secondary: {weight: 'regular', size: 8.5, color: COLORS.secondaryText},
  caption: {weight: 'regular', size: 7.5, color: COLORS.secondaryText},
} satisfies Record<string, TextStyle>;
