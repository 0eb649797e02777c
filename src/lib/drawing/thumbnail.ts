import { createFrameRenderer } from '../audio/frame';
import { sketchFormat } from '../audio/sketch';
import { framePeak } from '../audio/table';
import type { Sound } from '../model/schema';
import { trace, type Size } from './trace';

const MARGIN = 6;
/** Quieter frames are not enlarged any further, so that near silence looks like it. */
export const QUIETEST_FULL_SCALE = 0.25;

/** The middle frame, enlarged to fill its box: one path per channel. */
export function drawThumbnail({ design, format }: Sound, { width, height }: Size): string[] {
  const middleFrame = Math.floor(format.framesPerTable / 2);
  const channels = createFrameRenderer(design, sketchFormat(format))(middleFrame);
  const reach = (height / 2 - MARGIN) / Math.max(QUIETEST_FULL_SCALE, framePeak(channels));
  const lane = { left: MARGIN, width: width - 2 * MARGIN, middle: height / 2, reach };
  return channels.map(samples => trace(samples, lane, 2 * width));
}
