import { runRenderJob, type RenderJob } from '../../src/lib/renderJobs';

addEventListener('message', ({ data }: MessageEvent<RenderJob>) => postMessage(runRenderJob(data)));
