import { liveFrames } from '../audio/liveFrames';
import { framePeak, normalisingGain } from '../audio/table';
import { MAX_LAYERS } from '../model/limits';
import type { Format, Layer, Sound } from '../model/schema';
import { recent } from '../recent';
import { horizontal, trace, vertical, type Lane, type Size } from './trace';

const MARGIN = 12;
/** Leaves room for the L and R labels. */
const STEREO_MARGIN = 22;
const MOST_SUM_POINTS = 640;
/** Four to a cycle at the highest multiplier. */
const MOST_OVERLAY_POINTS = 256;
const MOST_OVERLAY_SAMPLES = 1024;

export interface WavePicture {
  grid: string;
  sum: string;
  overlays: { layerId: string; layerIndex: number; path: string }[];
  lanes: Lane[];
  /** Of this frame as exported, 0…1. */
  peak: number;
}

/** One entry per layer, plus the edited layer's previous version. */
const OVERLAY_CACHE_SIZE = MAX_LAYERS + 1;

/** Memoized, so that an edit re-renders only the changed layer's overlay. */
const renderLayerFrame = recent(
  OVERLAY_CACHE_SIZE,
  (layer: Layer, stereo: boolean, removeDc: boolean, format: Format, frameIndex: number) =>
    liveFrames({ stereo, removeDc, layers: [layer] }, format)(frameIndex),
);

/** One frame and its layers, at the level of the export, in a lane per channel. */
export function drawWave(
  { design, format }: Sound,
  frame: number,
  tablePeak: number,
  { width, height }: Size,
): WavePicture {
  const channels = liveFrames(design, format)(frame);
  const peak = framePeak(channels);
  const gain = normalisingGain(Math.max(peak, tablePeak));
  const laneHeight = height / channels.length;
  const left = channels.length === 2 ? STEREO_MARGIN : MARGIN;
  const lanes = channels.map((_, channel): Lane => ({
    left,
    width: width - left - MARGIN,
    middle: (channel + 0.5) * laneHeight,
    reach: gain * 0.42 * laneHeight,
  }));
  const traceLanes = (curves: Float64Array[], points: number, stride?: number) =>
    curves.map((samples, channel) => trace(samples, lanes[channel], points, stride)).join('');

  const overlayStride = Math.ceil(format.samplesPerFrame / MOST_OVERLAY_SAMPLES);
  const overlays = design.layers.flatMap((layer, layerIndex) => {
    if (!layer.enabled) return [];
    const layerChannels = renderLayerFrame(layer, design.stereo, design.removeDc, format, frame);
    return {
      layerId: layer.id,
      layerIndex,
      path: traceLanes(layerChannels, MOST_OVERLAY_POINTS, overlayStride),
    };
  });
  const quarters = [1, 2, 3].map(quarter => left + (quarter * lanes[0].width) / 4);
  return {
    grid: [
      ...quarters.map(x => vertical(x, MARGIN, height - MARGIN)),
      ...lanes.map(({ middle }) => horizontal(middle, left, width - MARGIN)),
    ].join(''),
    sum: traceLanes(channels, Math.min(MOST_SUM_POINTS, 1.5 * width)),
    overlays,
    lanes,
    peak: gain * peak,
  };
}
