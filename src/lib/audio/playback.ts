import { shallow } from 'zustand/vanilla/shallow';
import type { Sound } from '../model/schema';
import { recent } from '../recent';
import { blend, crossfade, SILENT_LOOP } from './crossfade';
import { harmonicsOf } from './harmonics';
import { createLoop } from './loop';
import type { Hertz } from './pitch';
import { PREVIEW_RATE, type Pcm, type Previewer } from './previewer';

/** Loop lengths per crossfade: about 46 ms at C3. */
const CROSSFADE_REPEATS = 2;
/** The share of a stretch's own length that may go on rendering it. The view needs the rest. */
const RENDER_SHARE = 1 / 3;

/** What should be sounding now. */
export interface Cue extends Sound {
  pitch: Hertz;
  tablePeak: number;
  step: number;
  /** Null to hold `step`. A new number starts a new sweep. */
  sweep: number | null;
  sweepSeconds: number;
}

interface Conductor {
  /** Null for silence. */
  cue(): Cue | null;
  onSweepMoved(step: number, finished: boolean): void;
  onFailure(): void;
}

const recentLoop = recent(3, createLoop);

/** The loop at a position in frames, which may lie between two. */
function loopAt({ design, format, pitch, tablePeak }: Cue, position: number): Pcm {
  const loopOf = (frame: number) =>
    recentLoop(harmonicsOf(design, format, frame), pitch, tablePeak);
  const frame = Math.floor(position);
  if (frame === position) return loopOf(frame);
  return blend(loopOf(frame), loopOf(frame + 1), position - frame);
}

/** Keeps the previewer following the cue, one passage at a time, with every change crossfaded. */
export function createPlayback(previewer: Previewer, now: () => number, conductor: Conductor) {
  let sounding: { cue: Cue; loop: Pcm } | null = null;
  let feeding = false;
  /** `progress` runs 0…1, `position` is in frames, `dueAt` counts the previewer's samples. */
  let sweep = { progress: 0, position: 0, dueAt: Infinity };

  function passageThrough(cue: Cue, loops: Pcm[]) {
    const loop = loops[loops.length - 1];
    const lead = sounding
      ? crossfade([sounding.loop, ...loops], CROSSFADE_REPEATS)
      : crossfade([SILENT_LOOP, loop], 1);
    sounding = { cue, loop };
    return { lead, loop };
  }

  /** Visits each frame on the way if there is time, and fewer the longer that one takes. */
  function loopsBetween(cue: Cue, from: number, to: number, budgetMs: number): Pcm[] {
    const started = now();
    const last = loopAt(cue, to);
    const affordable = Math.floor(budgetMs / Math.max(1, now() - started));
    const count = Math.max(1, Math.min(Math.floor(to - from), affordable));
    const onTheWay = Array.from({ length: count - 1 }, (_, index) =>
      loopAt(cue, Math.round(from + ((to - from) * (index + 1)) / count)),
    );
    return [...onTheWay, last];
  }

  async function continueSweep(cue: Cue, loopLength: number) {
    const lastFrame = cue.format.framesPerTable - 1;
    const total = cue.sweepSeconds * PREVIEW_RATE;
    const length = CROSSFADE_REPEATS * loopLength;
    const progress = Math.min(1, sweep.progress + length / total);
    const passesWholeFrames = (lastFrame * length) / total >= 2;
    const position = passesWholeFrames ? Math.round(progress * lastFrame) : progress * lastFrame;
    const budgetMs = (RENDER_SHARE * 1000 * length) / PREVIEW_RATE;
    const passage = passageThrough(cue, loopsBetween(cue, sweep.position, position, budgetMs));

    const startedAt = await previewer.playSweep(passage);
    // While this stretch was late the previewer held a frame. Skipping ahead keeps the sweep's time.
    const held = Math.max(0, startedAt - sweep.dueAt);
    const dueAt = startedAt + passage.lead[0].length;
    sweep = { progress: progress + held / total, position, dueAt };
    if (conductor.cue()?.sweep === cue.sweep) {
      conductor.onSweepMoved(Math.round(position), progress === 1);
    }
  }

  /** Null when the previewer already plays what it should. */
  function sendNext(): Promise<unknown> | null {
    const cue = conductor.cue();
    if (!cue) {
      const fadeOut = sounding && crossfade([sounding.loop, SILENT_LOOP], sounding.loop[0].length);
      sounding = null;
      return fadeOut && previewer.stop(fadeOut);
    }
    if (cue.sweep === null) {
      if (shallow(cue, sounding?.cue)) return null;
      return previewer.playStep(passageThrough(cue, [loopAt(cue, cue.step)]));
    }
    if (sounding?.cue.sweep === cue.sweep) return continueSweep(cue, sounding.loop[0].length);
    sweep = { progress: 0, position: 0, dueAt: Infinity };
    return previewer.playSweep(passageThrough(cue, [loopAt(cue, 0)]));
  }

  async function feed() {
    feeding = true;
    try {
      for (let sent = sendNext(); sent; sent = sendNext()) await sent;
    } catch {
      sounding = null;
      conductor.onFailure();
    } finally {
      feeding = false;
    }
  }

  return {
    /** Call whenever the cue may have changed. */
    follow() {
      if (!feeding) void feed();
    },
    /** The previewer fell silent by itself, so there is nothing to fade from. */
    forgetSound() {
      sounding = null;
    },
  };
}
