const MAX_STEP_COUNT = 4;
const ROUND_FACTORS = [1, 2, 5];
/** The share of a constant value that is added on each side, to give its axis a range. */
const CONSTANT_VALUE_MARGIN = 0.1;

export interface AxisScale {
  min: number;
  max: number;
  /** From `min` to `max`, in equal steps. */
  ticks: number[];
  /** The decimals of a tick's label, which are those of `minStep`. */
  decimalCount: number;
}

export interface AxisScaleOptions {
  /** Defaults to true. Only a line may leave zero out, because a bar's length must be proportional. */
  includesZero?: boolean;
  /** Defaults to 1, which gives whole ticks. */
  minStep?: number;
}

/** Removes floating-point error, as in 0.1 × 3. */
function removeRoundingError(value: number): number {
  return Number(value.toPrecision(12));
}

/** Returns the smallest of 1, 2 or 5 times a power of ten that is at least `step`. */
function roundStepUp(step: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(step));
  const leadingDigits = removeRoundingError(step / magnitude);
  const factor = ROUND_FACTORS.find(factor => factor >= leadingDigits) ?? 10;
  return removeRoundingError(factor * magnitude);
}

/** Returns an axis with round steps that contains `values`. It has at least one step, even if `values` is empty. */
export function createAxisScale(
  values: readonly number[],
  {includesZero = true, minStep = 1}: AxisScaleOptions = {},
): AxisScale {
  const bounds = includesZero || values.length === 0 ? [0, ...values] : values;
  const minValue = Math.min(...bounds);
  const maxValue = Math.max(...bounds);
  const margin = minValue === maxValue ? maxValue * CONSTANT_VALUE_MARGIN : 0;
  const step = roundStepUp(
    Math.max((maxValue - minValue + 2 * margin) / MAX_STEP_COUNT, minStep),
  );
  const firstIndex = Math.floor(
    removeRoundingError((minValue - margin) / step),
  );
  const lastIndex = Math.max(
    Math.ceil(removeRoundingError((maxValue + margin) / step)),
    firstIndex + 1,
  );
  function getTick(index: number): number {
    return removeRoundingError(index * step);
  }
  return {
    min: getTick(firstIndex),
    max: getTick(lastIndex),
    ticks: Array.from({length: lastIndex - firstIndex + 1}, (_, offset) =>
      getTick(firstIndex + offset),
    ),
    decimalCount: Math.max(0, -Math.floor(Math.log10(minStep))),
  };
}
