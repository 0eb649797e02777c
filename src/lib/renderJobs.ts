'worklet';
import { isSilent, measurePeak } from './audio/table';
import { toBase64, type Base64 } from './export/base64';
import { renderWav } from './export/wav';
import type { Design, Device, SampleRate, Sound } from './model/schema';

export type RenderJob =
  | ({ kind: 'peak'; from: number; to: number } & Sound)
  | ({ kind: 'silence' } & Sound)
  | { kind: 'wav'; design: Design; device: Device; sampleRate: SampleRate };

interface Results {
  peak: number;
  silence: boolean;
  wav: Base64;
}

export type ResultOf<Job extends RenderJob> = Results[Job['kind']];

/** Runs `runRenderJob` away from the UI thread, one job after another. None can be cancelled. */
export interface Renderer {
  run<Job extends RenderJob>(job: Job): Promise<ResultOf<Job>>;
}

function resultOf(job: RenderJob): ResultOf<RenderJob> {
  if (job.kind === 'peak') return measurePeak(job.design, job.format, job.from, job.to);
  if (job.kind === 'silence') return isSilent(job.design, job.format);
  return toBase64(renderWav(job.design, job.device, job.sampleRate));
}

export function runRenderJob<Job extends RenderJob>(job: Job): ResultOf<Job> {
  return resultOf(job) as ResultOf<Job>;
}
