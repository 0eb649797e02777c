import type { Range } from '../model/limits';

/** How a quantity is shown, typed and stepped. */
export interface Unit {
  /** One notch of a slider. */
  step: number;
  whole?: boolean;
  format(value: number): string;
  /** Takes tidied text (see `readTyped`), and gives NaN unless it is a value in this unit. */
  parse(text: string): number;
}

const toNumber = (text: string) => (/^[+-]?(\d+\.?\d*|\.\d+)$/.test(text) ? Number(text) : NaN);

const toOneDecimal = (value: number) => Math.round(value * 10) / 10;

/** Drops the binary noise of decimal arithmetic, so that files hold 0.07 and not 0.0700…01. */
const tidy = (value: number) => Number(value.toFixed(6)) + 0;

/** "50", "50%" and "0.5" are all one half: only a decimal up to 1 is taken as a fraction. */
function parseShare(text: string): number {
  const value = toNumber(text.replace(/%$/, ''));
  const isFraction = !text.endsWith('%') && text.includes('.') && Math.abs(value) <= 1;
  return isFraction ? value : value / 100;
}

export const percent: Unit = {
  step: 0.01,
  format: value => `${toOneDecimal(100 * value)}%`,
  parse: parseShare,
};

export const panPosition: Unit = {
  step: 0.02,
  format: value =>
    value === 0 ? 'Centre' : `${value < 0 ? 'L' : 'R'} ${percent.format(Math.abs(value))}`,
  parse(text) {
    if (/^(c|centre|center)$/.test(text)) return 0;
    const side = /^(left|right|l|r)|(left|right|l|r)$/.exec(text)?.[0];
    if (!side) return parseShare(text);
    const share = parseShare(text.replace(side, '') || '100');
    return share < 0 ? NaN : side.startsWith('l') ? -share : share;
  },
};

export const degrees: Unit = {
  step: 1,
  format: value => `${toOneDecimal(value)}°`,
  parse: text => toNumber(text.replace(/(°|deg|degrees?)$/, '')),
};

export const seconds: Unit = {
  step: 1,
  format: value => `${toOneDecimal(value)} s`,
  parse: text => toNumber(text.replace(/(s|secs?|seconds?)$/, '')),
};

export const multiple: Unit = {
  step: 1,
  whole: true,
  format: value => `×${value}`,
  parse: text => toNumber(text.replace(/^[×x*]|[×x*]$/, '')),
};

export const cycles: Unit = {
  step: 1,
  whole: true,
  format: value => (value === 1 ? '1 cycle' : `${value} cycles`),
  parse: text => toNumber(text.replace(/cycles?$/, '')),
};

export const count: Unit = {
  step: 1,
  whole: true,
  format: String,
  // In a whole number, a separator before three digits can only group thousands.
  parse: text => toNumber(text.replace(/^([1-9]\d{0,2})[.'’](\d{3})$/, '$1$2')),
};

export type Typed = { value: number; error?: undefined } | { value?: undefined; error: string };

/** Reads a value as people type it: any spacing and case, a decimal comma, full-width digits. */
export function readTyped(text: string, unit: Unit, { min, max }: Range): Typed {
  const tidied = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s/g, '')
    .replace(',', '.')
    .replace(/[−–]/, '-');
  const value = tidy(unit.parse(tidied));
  if (value >= min && value <= max && (!unit.whole || Number.isInteger(value))) return { value };
  const kind = unit.whole ? 'a whole number' : 'a value';
  return { error: `Enter ${kind} from ${unit.format(min)} to ${unit.format(max)}` };
}

/** The nearest notch within the range. */
export function snap(value: number, { step }: Unit, { min, max }: Range): number {
  return Math.min(max, Math.max(min, tidy(Math.round(value / step) * step)));
}
