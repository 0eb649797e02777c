export type Hertz = number;
/** A MIDI note number: 48 is C3, about 130.8 Hz. */
export type Note = number;

export const LOWEST_NOTE: Note = 24;
export const C3: Note = 48;
export const HIGHEST_NOTE: Note = 84;

const PITCH_CLASSES = ['C', 'C♯', 'D', 'D♯', 'E', 'F', 'F♯', 'G', 'G♯', 'A', 'A♯', 'B'];

export const frequencyOf = (note: Note): Hertz => 440 * 2 ** ((note - 69) / 12);

export const pitchClassOf = (note: Note) => PITCH_CLASSES[note % 12];

export const noteName = (note: Note) => `${pitchClassOf(note)}${Math.floor(note / 12) - 1}`;

export function nearestNote(frequency: Hertz): { note: Note; cents: number } {
  const exact = 69 + 12 * Math.log2(frequency / 440);
  const note = Math.round(exact);
  return { note, cents: Math.round(100 * (exact - note)) };
}
