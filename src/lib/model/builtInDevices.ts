import type { BitDepth, Device, SampleRate } from './schema';

/** What a synth expects of a file. A custom device follows the rules of its base. */
export interface DeviceRules {
  kind: 'hardware' | 'software';
  howToLoad: string;
  /** The WAV chunk from which it reads the frame size. */
  tag?: 'clm ' | 'srge';
  /** It reads the frame size from a `_wt<N>` ending of the file name. */
  sizeInName?: boolean;
  /** It reads slices from an `.ot` file beside the WAV. */
  sliceSidecar?: boolean;
  /** It plays frames at the file's rate, so pitch is rate / N. */
  sampler?: boolean;
  /** What it does with any rate but its own. */
  otherRates?: 'converts' | 'refuses';
  maxFrames?: number;
  /** It takes no frame count but its own. */
  fixedFrames?: boolean;
  /** `fixed` is its own size only. `byDepth` is 2048 for 32-bit float and 256 for 16-bit. */
  frameSize?: 'fixed' | 'powerOfTwo' | 'byDepth';
  /** What goes wrong at a depth, worded to follow the synth's name. */
  depthFaults?: Partial<Record<BitDepth, string>>;
  /** What goes wrong with two channels, worded likewise. */
  stereoFault?: string;
}

interface BuiltIn extends DeviceRules {
  id: string;
  name: string;
  format: [
    frames: number,
    samples: number,
    depth: BitDepth,
    channels: Device['channelsAllowed'],
    rate: SampleRate,
  ];
}

const LEFT_ONLY = 'reads only the left channel';

/** Packs store these ids, and the formats decide how stored work sounds: neither may change. */
export const BUILT_INS: BuiltIn[] = [
  {
    id: 'digitakt',
    name: 'Digitakt',
    kind: 'hardware',
    format: [120, 367, 16, 'mono', 48000],
    howToLoad:
      'Send the WAV with Transfer. Loop forward with length 1, then move start and loop together to pick a step.',
    sampler: true,
    otherRates: 'converts',
    maxFrames: 120,
    stereoFault: 'plays samples in mono',
  },
  {
    id: 'digitakt-ii',
    name: 'Digitakt II',
    kind: 'hardware',
    format: [64, 367, 16, 'both', 48000],
    howToLoad:
      'Send the WAV with Transfer. On the Grid machine, set one slice per step and loop forward.',
    sampler: true,
    otherRates: 'converts',
    maxFrames: 64,
  },
  {
    id: 'octatrack',
    name: 'Octatrack',
    kind: 'hardware',
    format: [64, 337, 16, 'both', 44100],
    howToLoad:
      'Copy the WAV and its .ot file side by side to the card. Each step is a looping slice. Keep time-stretch off.',
    sliceSidecar: true,
    sampler: true,
    otherRates: 'refuses',
    maxFrames: 64,
    depthFaults: { '32f': 'takes only 16-bit and 24-bit files' },
  },
  {
    id: 'tonverk',
    name: 'Tonverk',
    kind: 'hardware',
    format: [64, 2048, '32f', 'mono', 48000],
    howToLoad:
      'Load the WAV in the Wavefinder machine. Keep any “_wt” ending of the file name: it gives the frame size.',
    sizeInName: true,
    maxFrames: 64,
    frameSize: 'powerOfTwo',
  },
  {
    id: 'waveedit',
    name: 'WaveEdit',
    kind: 'software',
    format: [64, 256, 16, 'mono', 44100],
    howToLoad:
      'Open the WAV as a bank. It also suits the E352, Chord v2, E370 (names of up to 8 characters) and Piston Honda mk3 (all of 1.wav to 8.wav).',
    fixedFrames: true,
    frameSize: 'fixed',
    stereoFault: 'garbles stereo files',
  },
  {
    id: 'deluge',
    name: 'Deluge',
    kind: 'hardware',
    format: [64, 2048, 16, 'mono', 44100],
    howToLoad:
      'Copy the WAV to the card and load it into an oscillator. The file gives its frame size.',
    tag: 'clm ',
    frameSize: 'powerOfTwo',
    stereoFault: 'refuses stereo wavetables',
  },
  {
    id: 'polyend-tracker',
    name: 'Polyend Tracker',
    kind: 'hardware',
    format: [64, 2048, 16, 'mono', 44100],
    howToLoad: 'Load the WAV, choose wavetable playback, and set Window to the frame size.',
    otherRates: 'converts',
    frameSize: 'powerOfTwo',
    stereoFault: 'converts stereo files to mono',
  },
  {
    id: 'korg-modwave',
    name: 'Korg modwave',
    kind: 'hardware',
    format: [64, 2048, '32f', 'mono', 48000],
    howToLoad: 'Import the WAV as a wavetable. Its bit depth tells modwave the frame size.',
    maxFrames: 64,
    frameSize: 'byDepth',
    depthFaults: { 24: 'takes only 16-bit and 32-bit float files' },
  },
  {
    id: 'serum',
    name: 'Serum',
    kind: 'software',
    format: [256, 2048, '32f', 'mono', 44100],
    howToLoad: 'Drag the WAV onto an oscillator. The file gives its frame size.',
    tag: 'clm ',
  },
  {
    id: 'vital',
    name: 'Vital',
    kind: 'software',
    format: [256, 2048, '32f', 'mono', 44100],
    howToLoad: 'Drag the WAV onto an oscillator and load it as a wavetable.',
    tag: 'clm ',
    frameSize: 'fixed',
    stereoFault: LEFT_ONLY,
  },
  {
    id: 'surge-xt',
    name: 'Surge XT',
    kind: 'software',
    format: [256, 2048, '32f', 'mono', 44100],
    howToLoad: 'Load the WAV in a Wavetable oscillator. The file gives its frame size.',
    tag: 'srge',
    frameSize: 'powerOfTwo',
    depthFaults: { 16: 'reads 16-bit wavetables 6 dB too loud', 24: 'refuses 24-bit files' },
    stereoFault: LEFT_ONLY,
  },
  {
    id: 'ableton-wavetable',
    name: 'Ableton Wavetable',
    kind: 'software',
    format: [256, 1024, 16, 'mono', 44100],
    howToLoad: 'Drag the WAV onto the oscillator display and turn on Raw.',
    frameSize: 'fixed',
  },
  {
    id: 'bitwig',
    name: 'Bitwig',
    kind: 'software',
    format: [256, 2048, '32f', 'mono', 44100],
    howToLoad: 'Drag the WAV onto a Wavetable oscillator. The file gives its frame size.',
    tag: 'clm ',
  },
  {
    id: 'pigments',
    name: 'Pigments',
    kind: 'software',
    format: [256, 2048, '32f', 'mono', 44100],
    howToLoad: 'Import the WAV in the Wavetable engine.',
    frameSize: 'fixed',
  },
  {
    id: 'phase-plant',
    name: 'Phase Plant',
    kind: 'software',
    format: [256, 2048, 24, 'mono', 44100],
    howToLoad: 'Load the WAV in a Wavetable generator. It needs exactly 256 frames.',
    fixedFrames: true,
    frameSize: 'fixed',
  },
];
