import FFT from 'fft.js';
import { recent } from '../recent';

/** Complex values, real and imaginary parts in turn. */
export type Complex = Float64Array;

/** The result is valid until the next transform of that size. */
type Transform = (input: Complex) => Complex;

export const isPowerOfTwo = (size: number) => (size & (size - 1)) === 0;

function direct(size: number): Transform {
  const fft = new FFT(size);
  const output = new Float64Array(2 * size);
  return input => {
    fft.transform(output, input);
    return output;
  };
}

function multiply(out: Complex, a: Complex, b: Complex, count: number) {
  for (let i = 0, end = 2 * count; i < end; i += 2) {
    const aReal = a[i];
    const aImaginary = a[i + 1];
    const bReal = b[i];
    const bImaginary = b[i + 1];
    out[i] = aReal * bReal - aImaginary * bImaginary;
    out[i + 1] = aReal * bImaginary + aImaginary * bReal;
  }
}

/** Bluestein's method: a transform of any size as a convolution with a chirp. */
function byChirp(size: number): Transform {
  const padded = 2 ** Math.ceil(Math.log2(2 * size - 1));
  const fft = new FFT(padded);
  const chirp = new Float64Array(2 * size);
  const signal = new Float64Array(2 * padded);
  for (let n = 0; n < size; n++) {
    const angle = (Math.PI * ((n * n) % (2 * size))) / size;
    const mirrored = 2 * ((padded - n) % padded);
    chirp[2 * n] = signal[2 * n] = signal[mirrored] = Math.cos(angle);
    signal[2 * n + 1] = signal[mirrored + 1] = Math.sin(angle);
    chirp[2 * n + 1] = -signal[2 * n + 1];
  }
  const kernel = new Float64Array(2 * padded);
  fft.transform(kernel, signal);

  const spectrum = new Float64Array(2 * padded);
  const output = new Float64Array(2 * size);
  return input => {
    multiply(signal.fill(0), input, chirp, size);
    fft.transform(spectrum, signal);
    multiply(spectrum, spectrum, kernel, padded);
    fft.inverseTransform(signal, spectrum);
    multiply(output, signal, chirp, size);
    return output;
  };
}

const transformOfSize = recent(6, (size: number) => (isPowerOfTwo(size) ? direct : byChirp)(size));

/** The forward discrete Fourier transform, unscaled, for any size. */
export const dft: Transform = input => transformOfSize(input.length / 2)(input);
