import type {ColorName} from '@theme/colors';

export interface LineStyle {
  color: ColorName;
  /** The lengths of a dash and a gap. Omit it for a solid line. */
  dashPattern?: [number, number];
  /** Defaults to a circle. */
  hasSquarePoints?: boolean;
}

export const LINE_WIDTH = 2.5;
export const POINT_RADIUS = 3.5;

/** Newest first. Each has a dash pattern of its own, so that colour is not the only difference. */
export const SEASON_LINE_STYLES: LineStyle[] = [
  {color: 'consumption'},
  {color: 'chartViolet', dashPattern: [6, 5], hasSquarePoints: true},
  {color: 'chartSlate', dashPattern: [2, 4]},
  {color: 'chartTeal', dashPattern: [14, 4], hasSquarePoints: true},
  {color: 'chartRose', dashPattern: [4, 8]},
];
