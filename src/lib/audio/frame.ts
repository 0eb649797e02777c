'worklet';
import type { Design, Format } from '../model/schema';
import { createVoice, isSteady, type Voice } from './voice';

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
  const left = new Float64Array(format.samplesPerFrame);
  const right = stereo ? new Float64Array(format.samplesPerFrame) : left;
  const channels = channelCount(design, format) === 2 ? [left, right] : [left];
  const folds = stereo && channels.length === 1;

  // Steady layers are summed once, and every frame starts from that sum.
  const moving: Voice[] = [];
  for (const layer of design.layers) {
    if (!layer.enabled) continue;
    const voice = (voiceFor ?? createVoice)(layer, stereo, format);
    if (isSteady(layer, stereo)) voice(0, left, right);
    else moving.push(voice);
  }
  const steadyLeft = left.slice();
  const steadyRight = right.slice();

  return frame => {
    left.set(steadyLeft);
    if (stereo) right.set(steadyRight);
    for (let i = 0; i < moving.length; i++) moving[i](frame, left, right);
    if (folds) foldIntoLeft(left, right);
    if (removeDc) channels.forEach(centre);
    return channels;
  };
}
