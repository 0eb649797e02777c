import type { Unsubscribe } from '../services';

export const PREVIEW_RATE = 48000;

/** One array per channel at `PREVIEW_RATE`. A single channel plays on both sides. */
export type Pcm = Float32Array[];

/**
 * `lead` plays once, from the next seam of whatever is sounding. `loop` then repeats until another
 * passage follows, so a late passage leaves no gap.
 */
export interface Passage {
  lead: Pcm;
  loop: Pcm;
}

export type PreviewEvent =
  /** The system ended playback: a call, unplugged headphones or going to the background. */
  | { type: 'interrupted' }
  /** The silent switch is on or the volume is zero, or neither is any longer. */
  | { type: 'muted'; muted: boolean };

/**
 * Plays the PCM it is handed and does no DSP. Playing resolves when the passage's turn has come,
 * with the count of samples that went before it.
 */
export interface Previewer {
  /** Holds one step. */
  playStep(passage: Passage): Promise<number>;
  /** Plays the next stretch of a sweep. */
  playSweep(passage: Passage): Promise<number>;
  /** Plays the fade-out from the next seam, then falls silent. */
  stop(fadeOut: Pcm): Promise<void>;
  onEvent(listener: (event: PreviewEvent) => void): Unsubscribe;
}

/** Builds a Previewer on one queue, in which a passage without a loop is the last. */
export function queuePreviewer(
  enqueue: (lead: Pcm, loop: Pcm | null) => Promise<number>,
  onEvent: Previewer['onEvent'],
): Previewer {
  const play = ({ lead, loop }: Passage) => enqueue(lead, loop);
  return {
    playStep: play,
    playSweep: play,
    stop: async fadeOut => void (await enqueue(fadeOut, null)),
    onEvent,
  };
}
