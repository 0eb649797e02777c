import { useEffect, useMemo, useState } from 'react';
import { checkExport, silenceWarnings, type DeviceCheck } from '../lib/export/deviceCheck';
import type { ExportTarget, NamedDesign } from '../lib/export/wavPlan';
import { useApp } from './useApp';

/** The device check. A warning about silent tables joins it once they have been rendered. */
export function useExportCheck(target: ExportTarget, wavetables: NamedDesign[]): DeviceCheck {
  const { renderer } = useApp().services;
  const { device, sampleRate } = target;
  const [silence, setSilence] = useState<string[]>([]);
  const { facts, warnings } = useMemo(
    () => checkExport({ device, sampleRate }, wavetables),
    [device, sampleRate, wavetables],
  );

  useEffect(() => {
    const controller = new AbortController();
    void silenceWarnings(renderer, device, wavetables, controller.signal)
      // If rendering fails, the export itself will say so.
      .catch(() => [])
      .then(found => controller.signal.aborted || setSilence(found));
    return () => controller.abort();
  }, [renderer, device, wavetables]);

  return { facts, warnings: [...warnings, ...silence] };
}
