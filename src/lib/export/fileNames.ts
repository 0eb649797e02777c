import { rulesOf } from '../model/deviceRules';
import { firstFreeName, foldName, withSuffix } from '../model/names';
import type { Device } from '../model/schema';
import { hasSliceSidecar } from './sliceSidecar';

/** Refused by FAT, Windows or macOS; half a surrogate pair; or able to reorder a shown name. */
const UNSAFE = /[<>:"/\\|?*\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;
/** Leading dots hide a file, and Windows drops trailing ones. */
const OUTER_DOTS = /^\.+|\.+$/g;
/** Windows reserves these with any extension. */
const RESERVED = /^(con|prn|aux|nul|conin\$|conout\$|(com|lpt)[0-9¹²³])(?= *(\.|$))/i;

const SIZE_ENDING = /_wt\d+$/i;
const SIZE_WITHOUT_ENDING = 2048;

function safeName(name: string): string {
  const safe = name.normalize('NFC').trim().replace(UNSAFE, '_').replace(RESERVED, '$1_');
  return withSuffix(safe, '').replace(OUTER_DOTS, dots => '_'.repeat(dots.length)) || '_';
}

/** Gives each name the first safe stem whose file is free under every one of its endings. */
function claimNames(
  names: readonly string[],
  taken: readonly string[],
  endingsOf: (stem: string) => string[],
): string[] {
  const used = new Set(taken.map(foldName));
  return names.map(safeName).map(name => {
    const endings = endingsOf(name);
    const filesOf = (stem: string) => endings.map(ending => foldName(stem + ending));
    const stem = firstFreeName(name, candidate => filesOf(candidate).some(file => used.has(file)));
    filesOf(stem).forEach(file => used.add(file));
    return stem + endings[0];
  });
}

/** Safe, distinct names for folders, or for files with one extension, none of them in `taken`. */
export const freeNames = (names: readonly string[], taken: readonly string[], extension = '') =>
  claimNames(names, taken, () => [extension]);

export const sidecarName = (wavName: string) => wavName.replace(/\.wav$/, '.ot');

/** The file name of each wavetable, in order: safe, distinct, and none of them in `taken`. */
export function wavFileNames(
  names: readonly string[],
  device: Device,
  taken: readonly string[] = [],
): string[] {
  const size = device.samplesPerFrame;
  return claimNames(names, taken, stem => {
    const statesSize =
      rulesOf(device).sizeInName && (size !== SIZE_WITHOUT_ENDING || SIZE_ENDING.test(stem));
    const ending = statesSize ? `_wt${size}.wav` : '.wav';
    return hasSliceSidecar(device) ? [ending, sidecarName(ending)] : [ending];
  });
}
