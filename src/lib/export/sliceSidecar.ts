import { rulesOf } from '../model/deviceRules';
import type { Device } from '../model/schema';
import { ascii } from './wav';

const FILE_BYTES = 832;
const MAX_SLICES = 64;
const SLICE_BYTES = 12;
const BPM = 120;
const SAMPLES_PER_BAR = (44100 * 240) / BPM;

/** Byte offsets. Fields that stay zero are left out: stretch, trim start and loop start. */
const AT = {
  body: 0x10,
  version: 0x15,
  tempo: 0x17,
  trimBars: 0x1b,
  loopBars: 0x1f,
  loopMode: 0x27,
  gain: 0x2b,
  trigQuantise: 0x2d,
  trimEnd: 0x32,
  slices: 0x3a,
  sliceCount: 0x33a,
  checksum: 0x33e,
};

const LOOP_ON = 1;
const UNITY_GAIN = 48;
const DIRECT_TRIGS = 255;

export const hasSliceSidecar = (device: Device) =>
  rulesOf(device).sliceSidecar === true && device.framesPerTable <= MAX_SLICES;

/** The Octatrack's big-endian `.ot` file: one slice per frame, each looping from its start. */
export function sliceSidecar({ framesPerTable, samplesPerFrame }: Device): Uint8Array {
  const file = new Uint8Array(FILE_BYTES);
  const view = new DataView(file.buffer);
  const length = framesPerTable * samplesPerFrame;
  const hundredthsOfBars = Math.round((100 * length) / SAMPLES_PER_BAR);

  file.set(ascii('FORM\0\0\0\0DPS1SMPA'));
  view.setUint8(AT.version, 2);
  view.setUint32(AT.tempo, BPM * 24);
  view.setUint32(AT.trimBars, hundredthsOfBars);
  view.setUint32(AT.loopBars, hundredthsOfBars);
  view.setUint32(AT.loopMode, LOOP_ON);
  view.setUint16(AT.gain, UNITY_GAIN);
  view.setUint8(AT.trigQuantise, DIRECT_TRIGS);
  view.setUint32(AT.trimEnd, length);
  for (let frame = 0; frame < framesPerTable; frame++) {
    const slot = AT.slices + frame * SLICE_BYTES;
    const start = frame * samplesPerFrame;
    view.setUint32(slot, start);
    view.setUint32(slot + 4, start + samplesPerFrame);
    view.setUint32(slot + 8, start);
  }
  view.setUint32(AT.sliceCount, framesPerTable);
  const sum = file.subarray(AT.body, AT.checksum).reduce((total, byte) => total + byte, 0);
  view.setUint16(AT.checksum, sum % 0x10000);
  return file;
}
