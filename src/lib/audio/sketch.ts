import type { Format } from '../model/schema';
import { recent } from '../recent';

/** Odd, so that no multiplier lands on the same few points of every cycle. */
const SKETCH_SAMPLES = 191;

/** The format with few samples per frame, for small pictures and quick comparisons. */
export const sketchFormat = recent(4, (format: Format): Format => ({
  framesPerTable: format.framesPerTable,
  samplesPerFrame: Math.min(format.samplesPerFrame, SKETCH_SAMPLES),
  channelsAllowed: format.channelsAllowed,
}));

/** At most `count` frames, evenly spread from the first to the last. */
export function spreadFrames({ framesPerTable }: Format, count: number): number[] {
  const length = Math.min(count, framesPerTable);
  const stride = (framesPerTable - 1) / Math.max(1, length - 1);
  return Array.from({ length }, (_, index) => Math.round(index * stride));
}
