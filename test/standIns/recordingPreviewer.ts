import { settle } from '../support/settle';

/** Silent. It records its calls, and `listen` gives the samples that a speaker would have played. */
export function recordingPreviewer() {
  const calls = [];
  const waiting = [];
  const listeners = new Set();
  let loop = null;
  let played = 0;

  const enqueue = (call, passage) =>
    new Promise(resolve => {
      calls.push(call);
      waiting.push({ ...passage, resolve });
    });

  return {
    calls,
    playStep: passage => enqueue('playStep', passage),
    playSweep: passage => enqueue('playSweep', passage),
    stop: lead => enqueue('stop', { lead, loop: null }),
    onEvent(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: event => listeners.forEach(listener => listener(event)),

    /**
     * Plays for at least `seconds`, or until silence. Each passage is taken `loopsLate` loops after
     * it could have been, as if rendering had not kept up.
     */
    async listen(seconds, loopsLate = 0) {
      const buffers = [];
      const until = played + seconds * 48000;
      for (let held = 0; played < until;) {
        await settle();
        const passage = !loop || held++ >= loopsLate ? waiting.shift() : undefined;
        if (passage) {
          passage.resolve(played);
          loop = passage.loop;
          held = 0;
        }
        const pcm = passage?.lead ?? loop;
        if (!pcm) break;
        buffers.push(pcm);
        played += pcm[0].length;
      }
      const side = channel => buffers.flatMap(pcm => [...(pcm[channel] ?? pcm[0])]);
      return { left: side(0), right: side(1) };
    },
  };
}
