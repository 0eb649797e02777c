import { randomDesign, seededRandom } from '../../dev/seeds/randomDesign';
import { runRenderJob } from '../../src/lib/renderJobs';
import { customOn } from '../support/designs';
import { shipToRuntime } from '../support/shipToRuntime';

const shipped = shipToRuntime(runRenderJob);

test.each([
  ['serum', '32f', 'both'],
  ['surge-xt', 24, 'mono'],
  ['octatrack', 16, 'stereo'],
])(
  'every job gives the same result on a worklet runtime, for %s',
  (base, bitDepth, channelsAllowed) => {
    const device = customOn(base, {
      framesPerTable: 3,
      samplesPerFrame: 67,
      bitDepth,
      channelsAllowed,
    });
    for (let seed = 0; seed < 10; seed++) {
      const size = { layers: 8, modulations: seed % 5, stereo: seed % 2 === 0 };
      const design = { ...randomDesign(seededRandom(seed), size), removeDc: seed > 4 };
      for (const job of [
        { kind: 'wav', design, device, sampleRate: 48000 },
        { kind: 'peak', design, format: device, from: 0, to: 3 },
        { kind: 'silence', design, format: device },
      ]) {
        expect(shipped(job)).toBe(runRenderJob(job));
      }
    }
  },
);
