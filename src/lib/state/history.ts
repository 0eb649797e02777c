import type { Wavetable } from '../model/schema';
import type { Change, Library } from './library';
import { namerFor } from './wavetableActions';

const MAX_STEPS = 200;

const UNDOABLE = ['name', 'stereo', 'removeDc', 'layers', 'legacyFormatDeviceId'] as const;

interface Timeline {
  undo: Wavetable[];
  redo: Wavetable[];
  /** The drag that made the latest step. */
  drag: number | null;
}

export type Direction = 'undo' | 'redo';

/** Undo and redo per wavetable, in memory. It changes only when the library does. */
export function createHistory(library: Library) {
  const timelines = new Map<string, Timeline>();

  function note({ id, before, after, origin }: Change) {
    if (origin === 'history' || before?.type !== 'wavetable') return;
    if (origin !== 'user' || after?.type !== 'wavetable' || after.packId !== before.packId) {
      // Older steps would silently discard what another device did.
      timelines.delete(id);
      return;
    }
    if (UNDOABLE.every(field => before[field] === after[field])) return;
    const { drag } = library.store.getState();
    const timeline = timelines.get(id);
    if (drag !== null && drag === timeline?.drag) return;
    const undo = [...(timeline?.undo ?? []), before].slice(-MAX_STEPS);
    timelines.set(id, { undo, redo: [], drag });
  }

  library.onChange(changes => changes.forEach(note));

  return {
    can: (direction: Direction, id: string) => Boolean(timelines.get(id)?.[direction].length),

    travel(direction: Direction, id: string) {
      const current = library.catalog.liveWavetable(id);
      const timeline = timelines.get(id);
      const target = current && timeline?.[direction].pop();
      if (!current || !timeline || !target) return;
      timeline[direction === 'undo' ? 'redo' : 'undo'].push(current);
      timeline.drag = null;
      const fields = Object.fromEntries(UNDOABLE.map(field => [field, target[field]]));
      // Another wavetable may have taken the old name since.
      const name =
        target.name === current.name
          ? current.name
          : namerFor(library.catalog, current.packId, id)(target.name);
      library.commit([{ ...current, ...fields, name }], 'history');
    },
  };
}
