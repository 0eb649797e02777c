import { amplitudesOf, harmonicsOf } from '../audio/harmonics';
import { clamp } from '../audio/modulation';
import { normalisingGain } from '../audio/table';
import type { Sound } from '../model/schema';
import { horizontal, vertical, type Size } from './trace';

/** A full-scale square's first harmonic stands at +2.1 dB. */
const TOP_DB = 4;
const FLOOR_DB = -72;
const LEVEL_MARKS = [0, -24, -48, -72];
/** Room for the labels, in points. */
const MARGIN = { left: 50, right: 14, top: 10, bottom: 22 };
const FIRST_LABEL_ROOM = 44;

export interface SpectrumPicture {
  bars: string;
  barWidth: number;
  grid: string;
  levelLabels: { text: string; x: number; y: number }[];
  harmonicLabels: { text: string; x: number; y: number }[];
  /** Null when nothing reaches the floor. */
  strongest: { harmonic: number; decibels: number } | null;
}

/** One frame's harmonics as bars, in dB below full scale, at the level of the export. */
export function drawSpectrum(
  { design, format }: Sound,
  frame: number,
  tablePeak: number,
  { width, height }: Size,
): SpectrumPicture {
  const harmonics = harmonicsOf(design, format, frame);
  const gain = normalisingGain(Math.max(tablePeak, harmonics.peak));
  // Wide enough to show at least the second harmonic of the highest layer.
  const shown = design.layers.some(layer => layer.enabled && layer.freqMult > 32) ? 128 : 64;
  const levels = amplitudesOf(harmonics, shown).map(amplitude => 20 * Math.log10(gain * amplitude));

  const bottom = height - MARGIN.bottom;
  const slot = (width - MARGIN.left - MARGIN.right) / levels.length;
  const xOf = (harmonic: number) => MARGIN.left + (harmonic - 0.5) * slot;
  const yOf = (level: number) =>
    bottom - (bottom - MARGIN.top) * clamp((level - FLOOR_DB) / (TOP_DB - FLOOR_DB), 0, 1);
  const loudest = Math.max(...levels);
  const quarters = (slot * levels.length) / 4 > FIRST_LABEL_ROOM ? [1, 2, 3, 4] : [2, 4];
  const marked = [1, ...quarters.map(quarter => Math.round((quarter * levels.length) / 4))];

  return {
    bars: levels
      .map((level, index) => (level > FLOOR_DB ? vertical(xOf(index + 1), bottom, yOf(level)) : ''))
      .join(''),
    barWidth: 0.7 * slot,
    grid: LEVEL_MARKS.map(mark => horizontal(yOf(mark), MARGIN.left, width - MARGIN.right)).join(
      '',
    ),
    levelLabels: LEVEL_MARKS.map(mark => ({
      text: `${mark} dB`.replace('-', '−'),
      x: MARGIN.left - 6,
      y: yOf(mark) + 3,
    })),
    harmonicLabels: marked.map(harmonic => ({
      text: harmonic === 1 ? 'Harmonic 1' : String(harmonic),
      x: xOf(harmonic),
      y: height - 7,
    })),
    strongest:
      loudest > FLOOR_DB
        ? { harmonic: levels.indexOf(loudest) + 1, decibels: Math.round(loudest) }
        : null,
  };
}
