import { setImmediate } from 'node:timers/promises';

/** Waits until every promise chain has run as far as it can. Fake timers do not affect it. */
export const settle = () => setImmediate();
