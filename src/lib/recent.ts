/** Remembers the results for the `capacity` most recently used argument lists, by identity. */
export function recent<Args extends unknown[], Result>(
  capacity: number,
  compute: (...args: Args) => Result,
): (...args: Args) => Result {
  const held: { args: Args; result: Result }[] = [];
  return (...args) => {
    const index = held.findIndex(entry => entry.args.every((arg, i) => arg === args[i]));
    const entry = index < 0 ? { args, result: compute(...args) } : held.splice(index, 1)[0];
    if (held.unshift(entry) > capacity) held.pop();
    return entry.result;
  };
}
