interface KeyEvent {
  key: string;
  preventDefault(): void;
}

/** View props that act on keys in a browser. iOS sends views no key events. */
export function onKey(handlers: Partial<Record<string, () => void>>): object {
  return {
    // In the capture phase, because a text field keeps its keys from bubbling.
    onKeyDownCapture(event: KeyEvent) {
      const handle = handlers[event.key];
      if (!handle) return;
      event.preventDefault();
      handle();
    },
  };
}
