// Plain formulas that share no code with the app.

export const peak = samples => samples.reduce((most, x) => Math.max(most, Math.abs(x)), 0);

export const mean = samples => samples.reduce((sum, x) => sum + x, 0) / samples.length;

export const rms = samples => Math.sqrt(mean(Array.from(samples, x => x * x)));

export const largestDifference = (a, b) => peak(Array.from(a, (x, n) => x - b[n]));

/** Counts the steps from and back to silence. */
export const largestJump = samples => largestDifference([...samples, 0], [0, ...samples]);

export const correlation = (a, b) => mean(Array.from(a, (x, n) => x * b[n])) / (rms(a) * rms(b));

export const framesOf = (channel, size) =>
  Array.from({ length: channel.length / size }, (_, f) => channel.slice(f * size, (f + 1) * size));

/** The amplitude of the sine that fits `cycles` times into the samples. */
export function amplitudeAt(samples, cycles) {
  let [real, imaginary] = [0, 0];
  const { sin, cos, PI } = Math;
  samples.forEach((x, n) => {
    real += x * cos((2 * PI * cycles * n) / samples.length);
    imaginary += x * sin((2 * PI * cycles * n) / samples.length);
  });
  return (2 * Math.hypot(real, imaginary)) / samples.length;
}

/** Of a sine at 48 kHz, from its rising zero crossings. */
export function pitchOf(samples) {
  const crossings = samples.flatMap((x, n) =>
    x < 0 && samples[n + 1] >= 0 ? n + x / (x - samples[n + 1]) : [],
  );
  return (48000 * (crossings.length - 1)) / (crossings.at(-1) - crossings[0]);
}

export const centsBetween = (a, b) => Math.abs(1200 * Math.log2(a / b));
