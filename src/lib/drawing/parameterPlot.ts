import { clamp, planParameter } from '../audio/modulation';
import type { Format, Layer, Modulation } from '../model/schema';
import { horizontal, trace, vertical, type Size } from './trace';

/** Room for the labels, in points. */
export const PLOT_MARGIN = { left: 54, right: 12, vertical: 14 };
/** A value that only touches its limit may pass it by a rounding error. */
const TOUCHING = 1e-7;

export interface ParameterCourse {
  /** Clamped, and scaled so that the parameter's range is −1…1. */
  values: Float64Array;
  /** Runs of positions held at a limit, both ends included. `side` is −1 or 1. */
  clamped: { from: number; to: number; side: number }[];
  clampedCount: number;
}

/**
 * What a modulation's target does along that modulation's own clock: through the samples of
 * `frame`, or through the frames. Where it also moves within a frame, each frame shows its mean.
 */
export function parameterCourse(
  layer: Layer,
  { target, mode }: Modulation,
  format: Format,
  frame: number,
): ParameterCourse {
  const { min, max, perFrame, perSample } = planParameter(layer, target, format);
  const within = perSample ?? new Float64Array(format.samplesPerFrame);
  const values = mode === 'perStep' ? within : perFrame;
  const offset =
    mode === 'perStep' ? perFrame[frame] : within.reduce((sum, v) => sum + v) / within.length;

  const clamped: ParameterCourse['clamped'] = [];
  let clampedCount = 0;
  for (let at = 0; at < values.length; at++) {
    const value = (2 * (values[at] + offset - min)) / (max - min) - 1;
    values[at] = clamp(value, -1, 1);
    if (Math.abs(value) <= 1 + TOUCHING) continue;
    clampedCount++;
    const run = clamped[clamped.length - 1];
    if (run?.to === at - 1 && run.side === values[at]) run.to = at;
    else clamped.push({ from: at, to: at, side: values[at] });
  }
  return { values, clamped, clampedCount };
}

/** `cursor` marks one position of the course, if given. */
export function drawCourse({ values, clamped }: ParameterCourse, size: Size, cursor?: number) {
  const { left } = PLOT_MARGIN;
  const width = size.width - left - PLOT_MARGIN.right;
  const middle = size.height / 2;
  const reach = middle - PLOT_MARGIN.vertical;
  const xOf = (at: number) => left + (width * at) / Math.max(1, values.length - 1);
  return {
    grid: [-1, 0, 1].map(side => horizontal(middle - side * reach, left, left + width)).join(''),
    curve: trace(values, { left, width, middle, reach }, width),
    clamped: clamped
      .map(({ from, to, side }) => horizontal(middle - side * reach, xOf(from), xOf(to)))
      .join(''),
    cursor: cursor === undefined ? '' : vertical(xOf(cursor), middle - reach, middle + reach),
  };
}
