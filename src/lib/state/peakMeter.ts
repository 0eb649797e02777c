import type { Sound } from '../model/schema';
import type { Renderer } from '../renderJobs';

/** Jobs cannot be cancelled, so each is kept small: at most a quarter of a second on a phone. */
const SAMPLES_PER_JOB = 2 ** 17;

/** Finds the peak of the latest sound off the UI thread, and drops work on any earlier one. */
export function createPeakMeter(renderer: Renderer, onPeak: (peak: number) => void) {
  let wanted: Sound | undefined;
  let busy = false;

  async function measure(sound: Sound) {
    const { framesPerTable, samplesPerFrame } = sound.format;
    const framesPerJob = Math.floor(SAMPLES_PER_JOB / samplesPerFrame);
    let peak = 0;
    for (let from = 0; from < framesPerTable && sound === wanted; from += framesPerJob) {
      const to = Math.min(framesPerTable, from + framesPerJob);
      peak = Math.max(peak, await renderer.run({ kind: 'peak', ...sound, from, to }));
    }
    if (sound === wanted) onPeak(peak);
  }

  async function work() {
    busy = true;
    for (let done: Sound | undefined; wanted && wanted !== done;) {
      done = wanted;
      // Without the table's peak, the view and the preview go by each frame's own.
      await measure(done).catch(() => {});
    }
    busy = false;
  }

  return (sound: Sound | undefined) => {
    if (sound?.design === wanted?.design && sound?.format === wanted?.format) return;
    wanted = sound;
    if (!busy) void work();
  };
}
