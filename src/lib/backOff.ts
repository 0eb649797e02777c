const FIRST_DELAY_MS = 1000;
const LONGEST_DELAY_MS = 60_000;

/** Calls `retry` after each failure, waiting twice as long each time until a success. */
export function createBackOff(retry: () => void) {
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    failed() {
      clearTimeout(timer);
      timer = setTimeout(retry, Math.min(LONGEST_DELAY_MS, FIRST_DELAY_MS * 2 ** failures++));
    },
    reset() {
      clearTimeout(timer);
      failures = 0;
    },
  };
}
