import type { Pcm } from './previewer';

export const SILENT_LOOP: Pcm = [new Float32Array(1)];

const channelOf = (loop: Pcm, channel: number) => loop[channel] ?? loop[0];

/**
 * Fades evenly from each loop to the next over `repeats` lengths of the last one. All of them run
 * from their start, so the result follows a seam of the first and leads into the last.
 */
export function crossfade(loops: Pcm[], repeats: number): Pcm {
  const fades = loops.length - 1;
  const length = repeats * loops[fades][0].length;
  const channels = Math.max(...loops.map(loop => loop.length));
  return Array.from({ length: channels }, (_, channel) => {
    const out = new Float32Array(length);
    for (let fade = 0; fade < fades; fade++) {
      const from = channelOf(loops[fade], channel);
      const to = channelOf(loops[fade + 1], channel);
      const fromLength = from.length;
      const toLength = to.length;
      const start = Math.round((fade * length) / fades);
      const end = Math.round(((fade + 1) * length) / fades);
      const slope = 1 / (end - start);
      for (let n = start; n < end; n++) {
        const leaving = from[n % fromLength];
        out[n] = leaving + (to[n % toLength] - leaving) * (n - start) * slope;
      }
    }
    return out;
  });
}

/** A steady mix of two loops of one table at one pitch. `share` (0…1) is that of `to`. */
export function blend(from: Pcm, to: Pcm, share: number): Pcm {
  return from.map((leaving, channel) => {
    const arriving = to[channel];
    const out = new Float32Array(leaving.length);
    for (let n = 0; n < out.length; n++) out[n] = leaving[n] + (arriving[n] - leaving[n]) * share;
    return out;
  });
}
