import { newLayer, newModulation } from './create';
import { MAX_LAYERS, MAX_MODULATIONS, RANGES } from './limits';
import type { Layer, Modulation, Wavetable } from './schema';

/** A pure change. It returns the very value it was given when there is nothing to change. */
export type Edit<T> = (value: T) => T;

export function set<T extends object>(fields: Partial<NoInfer<T>>): Edit<T> {
  const keys = Object.keys(fields) as (keyof T)[];
  return value => (keys.some(key => value[key] !== fields[key]) ? { ...value, ...fields } : value);
}

function editById<T extends { id: string }>(items: T[], id: string, edit: Edit<T>): T[] {
  const edited = items.map(item => (item.id === id ? edit(item) : item));
  return edited.some((item, index) => item !== items[index]) ? edited : items;
}

function withoutId<T extends { id: string }>(items: T[], id: string): T[] {
  return items.some(item => item.id === id) ? items.filter(item => item.id !== id) : items;
}

function editLayers(edit: Edit<Layer[]>): Edit<Wavetable> {
  return wavetable => set<Wavetable>({ layers: edit(wavetable.layers) })(wavetable);
}

function editModulations(edit: Edit<Modulation[]>): Edit<Layer> {
  return layer => set<Layer>({ modulations: edit(layer.modulations) })(layer);
}

export const editLayer = (id: string, edit: Edit<Layer>) =>
  editLayers(layers => editById(layers, id, edit));

export const addLayer = (layer: Layer) =>
  editLayers(layers => (layers.length < MAX_LAYERS ? [...layers, layer] : layers));

export const removeLayer = (id: string) =>
  editLayers(layers => (layers.length > 1 ? withoutId(layers, id) : layers));

/** The copy gets noise of its own, so that the pair can be panned apart. */
export const copyOfLayer = ({ noiseSeed, ...layer }: Layer) =>
  newLayer({ ...layer, modulations: layer.modulations.map(newModulation) });

export const editModulation = (id: string, edit: Edit<Modulation>) =>
  editModulations(modulations => editById(modulations, id, edit));

export const addModulation = (modulation: Modulation) =>
  editModulations(all => (all.length < MAX_MODULATIONS ? [...all, modulation] : all));

export const removeModulation = (id: string) => editModulations(all => withoutId(all, id));

/** From the centre of a range, amounts that total one half reach both ends. */
const FULL_SWING = 0.5;

/**
 * Centres the target and gives this modulation the swing that others on the same target leave
 * free. Where they leave none, all of them shrink in proportion.
 */
export function fitRange(modulationId: string): Edit<Layer> {
  return layer => {
    const fitted = layer.modulations.find(({ id }) => id === modulationId);
    if (!fitted) return layer;
    const { target } = fitted;
    const sharing = layer.modulations.filter(modulation => modulation.target === target);
    const total = sharing.reduce((sum, { amount }) => sum + amount, 0);
    const free = FULL_SWING - (total - fitted.amount);
    const amountOf = (modulation: Modulation) => {
      if (free < 0.01) return (modulation.amount * FULL_SWING) / total;
      return modulation === fitted ? free : modulation.amount;
    };
    return sharing.reduce(
      (edited, each) => editModulation(each.id, set({ amount: amountOf(each) }))(edited),
      set<Layer>({ [target]: (RANGES[target].min + RANGES[target].max) / 2 })(layer),
    );
  };
}
