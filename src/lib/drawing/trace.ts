/** Paths use whole units of a quarter point, since integers turn into text fastest. */
export const UNITS_PER_POINT = 4;

/** In points. */
export interface Size {
  width: number;
  height: number;
}

/** Where a curve goes, in points. A value of 1 lies `reach` above `middle`. */
export interface Lane {
  left: number;
  width: number;
  middle: number;
  reach: number;
}

/**
 * An SVG path through at most `points` of the values. Of each run of values it takes the extreme
 * further from the last point drawn, so that edges and narrow pulses survive. A `stride` above 1
 * skips values, which is quicker and can miss a pulse narrower than that.
 */
export function trace(values: ArrayLike<number>, lane: Lane, points: number, stride = 1): string {
  const size = values.length;
  const count = Math.max(2, Math.min(size, Math.round(points)));
  const left = lane.left * UNITS_PER_POINT + 0.5;
  const spacing = (lane.width * UNITS_PER_POINT) / (count - 1);
  const middle = lane.middle * UNITS_PER_POINT + 0.5;
  const reach = lane.reach * UNITS_PER_POINT;
  const coordinates: number[] = [];
  let drawn = values[0];
  for (let point = 0; point < count; point++) {
    let n = ((point * size) / count) | 0;
    const end = (((point + 1) * size) / count) | 0;
    let low = values[n];
    let high = low;
    while ((n += stride) < end) {
      const value = values[n];
      if (value > high) high = value;
      else if (value < low) low = value;
    }
    drawn = high - drawn > drawn - low ? high : low;
    coordinates.push((left + point * spacing) | 0, (middle - drawn * reach) | 0);
  }
  // After a move, further pairs are lines.
  return `M${coordinates.join(' ')}`;
}

const units = (points: number) => Math.round(points * UNITS_PER_POINT);

export const horizontal = (y: number, from: number, to: number) =>
  `M${units(from)} ${units(y)}H${units(to)}`;

export const vertical = (x: number, from: number, to: number) =>
  `M${units(x)} ${units(from)}V${units(to)}`;
