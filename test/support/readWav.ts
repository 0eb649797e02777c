import { WaveFile } from 'wavefile';

/** Opens a file with an independent reader. Samples are scaled to −1…1. */
export function readWav(bytes) {
  const wav = new WaveFile(bytes);
  const { numChannels, sampleRate, bitsPerSample, audioFormat } = wav.fmt;
  const fullScale = audioFormat === 3 ? 1 : 2 ** (bitsPerSample - 1);
  const samples = wav.getSamples();
  const channels = (numChannels === 1 ? [samples] : samples).map(c => c.map(x => x / fullScale));
  return { sampleRate, bitDepth: wav.bitDepth, channels };
}
