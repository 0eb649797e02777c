import { createStore } from 'zustand/vanilla';

const NOTICE_MS = 4000;
export const UNDO_MS = 8000;

export interface Notice {
  message: string;
  undo?: () => void;
}

export type Notices = ReturnType<typeof createNotices>;

/** The passing message that confirms an action. A new one replaces the last. */
export function createNotices() {
  const store = createStore<{ notice: Notice | null }>(() => ({ notice: null }));
  let timer: ReturnType<typeof setTimeout> | undefined;

  function dismiss() {
    clearTimeout(timer);
    store.setState({ notice: null });
  }

  return {
    store,
    dismiss,
    show(message: string, undo?: () => void) {
      clearTimeout(timer);
      timer = setTimeout(dismiss, undo ? UNDO_MS : NOTICE_MS);
      store.setState({ notice: { message, undo } });
    },
  };
}
