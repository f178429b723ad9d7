import type {AxisScale} from '@domain/axisScale';

export const PLOT_HEIGHT = 140;
/** Chart text grows less than other text, because the plot does not grow with it. */
export const MAX_CHART_FONT_SCALE = 1.3;
/** An upper estimate for a character of `ChartText`. */
export const CHARACTER_WIDTH = 7;
const LABEL_GAP = 5;
/** The last label may extend into its card's padding. */
const MAX_RIGHT_OVERFLOW = 12;

/** The area inside the axes, divided into equal slots such as months. */
export interface Plot {
  width: number;
  slotWidth: number;
  /** The distance from the left edge to the centre of a slot. */
  getX: (slotIndex: number) => number;
  /** The distance from the top edge to a value. */
  getY: (value: number) => number;
}

export interface AxisLabel {
  slotIndex: number;
  text: string;
  /** Replaces `text` when the labels do not all fit. */
  narrowText?: string;
}

export interface LabelBox {
  text: string;
  left: number;
  width: number;
}

export function createPlot(
  width: number,
  slotCount: number,
  {min, max}: AxisScale,
): Plot {
  const slotWidth = width / Math.max(slotCount, 1);
  return {
    width,
    slotWidth,
    getX: slotIndex => (slotIndex + 0.5) * slotWidth,
    getY: value => (PLOT_HEIGHT * (max - value)) / (max - min),
  };
}

/** Positions `labels` from the right, and omits each one that would overlap its neighbour. */
function fitLabels(
  labels: readonly AxisLabel[],
  plot: Plot,
  characterWidth: number,
): LabelBox[] {
  const boxes: LabelBox[] = [];
  for (const {slotIndex, text} of [...labels].reverse()) {
    const width = text.length * characterWidth + LABEL_GAP;
    const left = Math.min(
      plot.getX(slotIndex) - width / 2,
      plot.width + MAX_RIGHT_OVERFLOW - width,
    );
    if (left + width <= (boxes[0]?.left ?? Infinity)) {
      boxes.unshift({text, left, width});
    }
  }
  return boxes;
}

/** Uses every label's `text` if all fit, else as many narrow ones as fit. */
export function layOutLabels(
  labels: readonly AxisLabel[],
  plot: Plot,
  characterWidth: number,
): LabelBox[] {
  const boxes = fitLabels(labels, plot, characterWidth);
  if (boxes.length === labels.length) {
    return boxes;
  }
  const narrowLabels = labels.map(({slotIndex, text, narrowText = text}) => ({
    slotIndex,
    text: narrowText,
  }));
  return fitLabels(narrowLabels, plot, characterWidth);
}

/** Divides the plot's width among `readouts`, which are in slot order, so that a tap selects the nearest one. */
export function listTapAreas<Readout extends {slotIndex: number}>(
  readouts: readonly Readout[],
  plot: Plot,
): {readout: Readout; left: number; width: number}[] {
  return readouts.map((readout, index) => {
    function getMidpointX(neighbour: Readout): number {
      return plot.getX((readout.slotIndex + neighbour.slotIndex) / 2);
    }
    const previous = readouts[index - 1];
    const next = readouts[index + 1];
    const left = previous ? getMidpointX(previous) : 0;
    const right = next ? getMidpointX(next) : plot.width;
    return {readout, left, width: right - left};
  });
}
