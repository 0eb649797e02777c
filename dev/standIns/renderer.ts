import type { Renderer } from '../../src/lib/renderJobs';

export function workerRenderer(): Renderer {
  const worker = new Worker(new URL('./renderWorker.ts', import.meta.url), { type: 'module' });
  // The worker answers in the order in which it is asked.
  const waiting: { resolve(result: unknown): void; reject(error: Error): void }[] = [];
  worker.onmessage = ({ data }) => waiting.shift()?.resolve(data);
  worker.onerror = ({ message }) => waiting.shift()?.reject(new Error(message));

  return {
    run: job =>
      new Promise((resolve, reject) => {
        waiting.push({ resolve, reject });
        worker.postMessage(job);
      }),
  };
}
