import { MAX_LAYERS } from '../model/limits';
import type { Design, Format } from '../model/schema';
import { recent } from '../recent';
import { createFrameRenderer } from './frame';
import { createVoice } from './voice';

/** Room for the open wavetable at full size and at the waterfall's, with some to spare. */
const recentVoice = recent(3 * MAX_LAYERS, createVoice);

/** The frame renderer for a wavetable being edited: only a changed layer is planned again. */
export const liveFrames = (design: Design, format: Format) =>
  createFrameRenderer(design, format, recentVoice);
