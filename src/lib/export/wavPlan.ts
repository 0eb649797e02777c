import type { Design, Device, SampleRate } from '../model/schema';
import type { Renderer } from '../renderJobs';
import { toBase64 } from './base64';
import type { FilePlan, OutgoingFile } from './deliver';
import { freeNames, sidecarName, wavFileNames } from './fileNames';
import { hasSliceSidecar, sliceSidecar } from './sliceSidecar';

export type NamedDesign = Design & { name: string };

export interface ExportTarget {
  device: Device;
  sampleRate: SampleRate;
}

export interface WavExport {
  /** The pack's name, or the one wavetable's. */
  name: string;
  wholePack: boolean;
  wavetables: NamedDesign[];
  targets: ExportTarget[];
}

function filesFor(
  renderer: Renderer,
  wavetables: NamedDesign[],
  { device, sampleRate }: ExportTarget,
  prefix: string,
  taken: string[],
): OutgoingFile[] {
  const names = wavetables.map(({ name }) => name);
  return wavFileNames(names, device, taken).flatMap((name, index) => {
    const wav = {
      path: prefix + name,
      content: () => renderer.run({ kind: 'wav', design: wavetables[index], device, sampleRate }),
    };
    const sidecar = {
      path: prefix + sidecarName(name),
      content: async () => toBase64(sliceSidecar(device)),
    };
    return hasSliceSidecar(device) ? [wav, sidecar] : [wav];
  });
}

/** A pack gets a folder. Several devices get a subfolder each, inside such a folder. */
export function planWavs(renderer: Renderer, request: WavExport): FilePlan {
  const { name, wholePack, wavetables, targets } = request;
  return taken => {
    if (!wholePack && targets.length === 1) {
      return filesFor(renderer, wavetables, targets[0], '', taken);
    }
    const [folder] = freeNames([name], taken);
    const deviceNames = targets.map(({ device }) => device.name);
    return freeNames(deviceNames, []).flatMap((subfolder, index) => {
      const prefix = targets.length > 1 ? `${folder}/${subfolder}/` : `${folder}/`;
      return filesFor(renderer, wavetables, targets[index], prefix, []);
    });
  };
}
