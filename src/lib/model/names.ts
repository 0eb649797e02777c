import { z } from 'zod';
import { MAX_NAME_LENGTH } from './limits';

export const nameSchema = z
  .string()
  .trim()
  .normalize('NFC')
  .min(1, 'Enter a name')
  .refine(
    // The first test spares spreading a huge string: a code point is at most two units.
    name => name.length <= 2 * MAX_NAME_LENGTH && [...name].length <= MAX_NAME_LENGTH,
    `Use at most ${MAX_NAME_LENGTH} characters`,
  );

/** Equal for names that differ only in case. Going through upper case also joins ß with ss. */
export const foldName = (name: string) => name.toUpperCase().toLowerCase().normalize('NFC');

/** Appends `suffix`, cutting the name so that the whole stays within the limit. */
export function withSuffix(name: string, suffix: string): string {
  const kept = [...name].slice(0, MAX_NAME_LENGTH - suffix.length);
  return kept.join('').trimEnd() + suffix;
}

/** The first of `name`, `name 2`, `name 3`, … that is free. */
export function firstFreeName(name: string, isTaken: (candidate: string) => boolean): string {
  let candidate = name;
  for (let number = 2; isTaken(candidate); number++) candidate = withSuffix(name, ` ${number}`);
  return candidate;
}

/** Returns a function that hands out names distinct from `taken` and from each other. */
export function createNamer(taken: readonly string[]): (name: string) => string {
  const used = new Set(taken.map(foldName));
  return name => {
    const free = firstFreeName(name, candidate => used.has(foldName(candidate)));
    used.add(foldName(free));
    return free;
  };
}

/** Suffixes each repeat, and never takes a name that another entry holds in its own right. */
export function distinctNames(names: readonly string[]): string[] {
  const nextName = createNamer(names);
  const met = new Set<string>();
  return names.map(name => {
    const folded = foldName(name);
    if (met.has(folded)) return nextName(name);
    met.add(folded);
    return name;
  });
}

const searchable = (text: string) =>
  foldName(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');

/** Keeps the items whose name holds every word of the query, whatever the case and accents. */
export function searchByName<T extends { name: string }>(items: T[], query: string): T[] {
  const words = searchable(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  return items.filter(({ name }) => words.every(word => searchable(name).includes(word)));
}
