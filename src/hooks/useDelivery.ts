import { useEffect, useRef, useState } from 'react';
import { deliver, type Destination, type FilePlan } from '../lib/export/deliver';
import { useApp } from './useApp';

/** Runs one export at a time. Leaving the screen cancels it. */
export function useDelivery(plan: FilePlan, onDone: () => void) {
  const { services, notices } = useApp();
  const running = useRef<AbortController | null>(null);
  /** 0…1 while an export runs. */
  const [progress, setProgress] = useState<number | null>(null);
  const [failed, setFailed] = useState(false);

  useEffect(() => () => running.current?.abort(), []);

  async function start(destination: Destination) {
    if (running.current) return;
    running.current = new AbortController();
    const { signal } = running.current;
    setFailed(false);
    setProgress(0);
    const result = await deliver(services, destination, plan, { signal, onProgress: setProgress });
    running.current = null;
    setProgress(null);
    setFailed(result.outcome === 'failed');
    if (result.outcome !== 'done') return;
    notices.show(`${destination === 'share' ? 'Shared' : 'Saved'} “${result.names[0]}”`);
    if (!signal.aborted) onDone();
  }

  return { progress, failed, start, cancel: () => running.current?.abort() };
}
