'worklet';
import type { Design, Format } from '../model/schema';
import { createVoice } from './voice';

/** Gives any frame before normalising, one array per channel, valid until the next call. */
export type FrameRenderer = (frame: number) => Float64Array[];

export function channelCount(design: Pick<Design, 'stereo'>, format: Format): 1 | 2 {
  if (format.channelsAllowed === 'both') return design.stereo ? 2 : 1;
  return format.channelsAllowed === 'stereo' ? 2 : 1;
}

function foldIntoLeft(left: Float64Array, right: Float64Array) {
  for (let n = 0, size = left.length; n < size; n++) left[n] = (left[n] + right[n]) / 2;
}

function centre(samples: Float64Array) {
  const size = samples.length;
  let sum = 0;
  for (let n = 0; n < size; n++) sum += samples[n];
  const mean = sum / size;
  for (let n = 0; n < size; n++) samples[n] -= mean;
}

/** The one frame renderer. `voiceFor` lets a caller reuse the voices of unchanged layers. */
export function createFrameRenderer(
  design: Design,
  format: Format,
  voiceFor?: typeof createVoice,
): FrameRenderer {
  const { stereo, removeDc } = design;
  const voices = design.layers
    .filter(layer => layer.enabled)
    .map(layer => (voiceFor ?? createVoice)(layer, stereo, format));
  const left = new Float64Array(format.samplesPerFrame);
  const right = stereo ? new Float64Array(format.samplesPerFrame) : left;
  const channels = channelCount(design, format) === 2 ? [left, right] : [left];
  const folds = stereo && channels.length === 1;

  return frame => {
    left.fill(0);
    if (stereo) right.fill(0);
    for (let i = 0; i < voices.length; i++) voices[i](frame, left, right);
    if (folds) foldIntoLeft(left, right);
    if (removeDc) channels.forEach(centre);
    return channels;
  };
}
