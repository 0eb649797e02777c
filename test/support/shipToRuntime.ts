import { createContext, runInContext } from 'node:vm';

/**
 * Rebuilds a worklet from its code and closure in a bare global scope, as a worklet runtime does.
 * It throws on reaching a function that the Babel plugin did not make a worklet.
 */
export function shipToRuntime(worklet) {
  const runtime = createContext({ btoa });

  function ship(value) {
    if (Array.isArray(value)) return value.map(ship);
    if (value && typeof value === 'object') return Object.fromEntries(ship(Object.entries(value)));
    if (typeof value !== 'function') return value;
    if (!value.__initData) throw new Error(`${value.name} is not a worklet`);
    const self = { __closure: ship(value.__closure) };
    return (self._recur = runInContext(value.__initData.code, runtime).bind(self));
  }

  return ship(worklet);
}
