'worklet';
import { channelCount } from '../audio/frame';
import { renderTable } from '../audio/table';
import { rulesOf } from '../model/deviceRules';
import type { Design, Device, SampleRate } from '../model/schema';
import { bytesPerSample, writePcm } from './pcm';

const INTEGER_FORMAT = 1;
const FLOAT_FORMAT = 3;
const BARE_HEADER_BYTES = 44;

export function ascii(text: string): number[] {
  return text.split('').map(character => character.charCodeAt(0));
}

function uint16(value: number): number[] {
  return [value & 0xff, (value >>> 8) & 0xff];
}

function uint32(value: number): number[] {
  return uint16(value).concat(uint16(value >>> 16));
}

function chunk(id: string, fields: number[][]): number[] {
  const body = fields.flat();
  return ascii(id).concat(uint32(body.length), body);
}

function frameSizeTag(device: Device): number[] {
  const { tag } = rulesOf(device);
  if (tag === 'srge') return chunk(tag, [uint32(1), uint32(device.samplesPerFrame)]);
  if (tag !== 'clm ') return [];
  const size = String(device.samplesPerFrame).padStart(4, '0');
  // The first flag asks for linear blending. With the second set, Serum would take the file for a
  // factory table and leave it out of saved presets.
  return chunk(tag, [ascii(`<!>${size} 10000000 wavetable (Plywave)`.padEnd(48))]);
}

function sizesOf(design: Pick<Design, 'stereo'>, device: Device) {
  const block = channelCount(design, device) * bytesPerSample(device.bitDepth);
  const data = block * device.framesPerTable * device.samplesPerFrame;
  // An odd-sized chunk is followed by a pad byte that its own size leaves out.
  const file = BARE_HEADER_BYTES + frameSizeTag(device).length + data + (data % 2);
  return { block, data, file };
}

export function wavByteLength(design: Pick<Design, 'stereo'>, device: Device): number {
  return sizesOf(design, device).file;
}

/** The finished file. The rate changes only the header: frames are never resampled. */
export function renderWav(design: Design, device: Device, sampleRate: SampleRate): Uint8Array {
  const channels = renderTable(design, device);
  const sizes = sizesOf(design, device);
  // Always the 16-byte form: Surge XT and Deluge refuse WAVE_FORMAT_EXTENSIBLE.
  const format = chunk('fmt ', [
    uint16(device.bitDepth === '32f' ? FLOAT_FORMAT : INTEGER_FORMAT),
    uint16(channels.length),
    uint32(sampleRate),
    uint32(sampleRate * sizes.block),
    uint16(sizes.block),
    uint16(8 * bytesPerSample(device.bitDepth)),
  ]);
  const riff = [ascii('RIFF'), uint32(sizes.file - 8), ascii('WAVE')].flat();
  const header = riff.concat(format, frameSizeTag(device), ascii('data'), uint32(sizes.data));

  const file = new Uint8Array(sizes.file);
  file.set(header);
  writePcm(file, header.length, channels, device.bitDepth);
  return file;
}
