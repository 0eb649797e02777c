import { liveFrames } from '../audio/liveFrames';
import { clamp } from '../audio/modulation';
import { sketchFormat, spreadFrames } from '../audio/sketch';
import { peakOf } from '../audio/table';
import type { Sound } from '../model/schema';
import { QUIETEST_FULL_SCALE } from './thumbnail';
import { trace, type Size } from './trace';

/** Shares of the picture's width and height. The first frame lies at the front, lower left. */
const FRONT = { left: 0.04, middle: 0.78 };
const DEPTH = { right: 0.3, up: 0.56 };
const FRAME = { width: 0.62, reach: 0.17 };

export interface Waterfall {
  /** `depth` runs from 0 at the front to 1 at the back. */
  ridges: { depth: number; path: string }[];
  pathAt(frame: number): string;
}

/** The table in perspective, as at most `ridgeCount` frames. Stereo is drawn as its mix. */
export function drawWaterfall(
  { design, format }: Sound,
  { width, height }: Size,
  ridgeCount: number,
): Waterfall {
  const render = liveFrames(design, sketchFormat(format));
  const mixAt = (frame: number) => {
    const [left, right = left] = render(frame);
    const mix = new Float64Array(left.length);
    for (let n = 0; n < mix.length; n++) mix[n] = (left[n] + right[n]) / 2;
    return mix;
  };
  const frames = spreadFrames(format, ridgeCount);
  const mixes = frames.map(mixAt);
  const fullScale = Math.max(QUIETEST_FULL_SCALE, ...mixes.map(peakOf));
  const depthOf = (frame: number) => frame / Math.max(1, format.framesPerTable - 1);

  function pathOf(samples: Float64Array, depth: number) {
    const lane = {
      left: width * (FRONT.left + depth * DEPTH.right),
      width: width * FRAME.width,
      middle: height * (FRONT.middle - depth * DEPTH.up),
      reach: (height * FRAME.reach) / fullScale,
    };
    return trace(samples, lane, Math.min(lane.width, samples.length / 2));
  }

  return {
    ridges: frames
      .map(depthOf)
      .map((depth, index) => ({ depth, path: pathOf(mixes[index], depth) })),
    pathAt: frame => pathOf(mixAt(frame), depthOf(frame)),
  };
}

/** The frame whose ridge is centred nearest to a point of the picture. */
export function frameAtPoint(x: number, y: number, { width, height }: Size, frames: number) {
  const across = x - width * (FRONT.left + FRAME.width / 2);
  const up = height * FRONT.middle - y;
  const [axisX, axisY] = [width * DEPTH.right, height * DEPTH.up];
  const depth = (across * axisX + up * axisY) / (axisX ** 2 + axisY ** 2);
  return Math.round(clamp(depth, 0, 1) * (frames - 1));
}
