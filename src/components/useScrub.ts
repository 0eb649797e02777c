import { useEffect, useLayoutEffect, useState } from 'react';

interface Handlers {
  /** In points from the view's top left. */
  onMove(x: number, y: number): void;
  onDragChange?(dragging: boolean): void;
}

function createScrub(first: Handlers) {
  let handlers = first;
  let pending: [x: number, y: number] | null = null;
  let dragging = false;

  function flush() {
    const point = pending;
    pending = null;
    if (point) handlers.onMove(...point);
  }

  return {
    handleWith(latest: Handlers) {
      handlers = latest;
    },
    tap: (x: number, y: number) => handlers.onMove(x, y),
    move(x: number, y: number) {
      if (!dragging) handlers.onDragChange?.(true);
      dragging = true;
      if (!pending) requestAnimationFrame(flush);
      pending = [x, y];
    },
    end() {
      flush();
      if (dragging) handlers.onDragChange?.(false);
      dragging = false;
    },
  };
}

/**
 * Stable callbacks for a gesture. Moves are passed on once per screen frame, so that slow edits
 * never queue up behind a fast finger.
 */
export function useScrub(handlers: Handlers) {
  const [scrub] = useState(() => createScrub(handlers));
  useLayoutEffect(() => scrub.handleWith(handlers));
  useEffect(() => scrub.end, [scrub]);
  return scrub;
}
