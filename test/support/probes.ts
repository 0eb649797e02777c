import { renderTable } from '../../src/lib/audio/table';
import { rms } from './measure';

/** For each wavetable by name: each channel's level, and 16 samples from all over it. */
export function audioProbes(catalog) {
  const probesOf = samples => [
    rms(samples),
    ...Array.from(
      { length: 16 },
      (_, n) => samples[Math.floor((samples.length * (n + ((n * 0.618 + 0.3) % 1))) / 16)],
    ),
  ];
  return Object.fromEntries(
    catalog
      .packs()
      .flatMap(({ pack, device }) =>
        catalog
          .wavetablesIn(pack.id)
          .map(wavetable => [
            `${pack.name}/${wavetable.name}`,
            renderTable(wavetable, device).flatMap(probesOf),
          ]),
      ),
  );
}
