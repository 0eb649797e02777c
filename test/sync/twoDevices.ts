import { memoryCloud } from '../standIns/memoryCloud';
import { setFirstLayer } from '../support/designs';
import { launch, launchWithGlass, syncAll } from '../support/install';

/** Two installs that both hold "Pads" with "Glass". */
export async function twoDevices(cloudOptions) {
  const cloud = memoryCloud(cloudOptions);
  const a = await launchWithGlass({ cloud });
  const { time, id, packId } = a;
  const b = await launch({ cloud, time });
  await syncAll(a, b);

  function setGain(install, gain) {
    time.now += 1000;
    install.app.wavetables.edit(id, setFirstLayer({ gain }));
  }
  return { cloud, a, b, time, id, packId, setGain };
}

export const gains = ({ catalog }) =>
  Object.fromEntries(
    catalog
      .packs()
      .flatMap(({ pack }) => catalog.wavetablesIn(pack.id))
      .map(({ name, layers }) => [name, layers[0].gain]),
  );

export const conditionOf = ({ app }) => app.sync.store.getState().condition;
