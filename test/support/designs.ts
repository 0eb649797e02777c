import { newLayer, newModulation } from '../../src/lib/model/create';
import { builtInDevice, newCustomDevice } from '../../src/lib/model/devices';
import { editLayer, set } from '../../src/lib/model/edits';

export const layer = (fields = {}, ...modulations) =>
  newLayer({ gain: 1, noiseSeed: 1, modulations: modulations.map(newModulation), ...fields });

export const design = (layers, fields = {}) => ({
  name: 'Glass',
  stereo: false,
  removeDc: false,
  layers,
  ...fields,
});

export const format = (framesPerTable, samplesPerFrame, channelsAllowed = 'both') => ({
  framesPerTable,
  samplesPerFrame,
  channelsAllowed,
});

export const customOn = (baseId, fields = {}) =>
  newCustomDevice(baseId, { ...builtInDevice(baseId), name: 'Custom', ...fields });

export const setFirstLayer = fields => wavetable =>
  editLayer(wavetable.layers[0].id, set(fields))(wavetable);

export const textFile = (text, bytes = text.length) => ({
  name: 'Pads.plywave',
  bytes: async () => bytes,
  text: jest.fn(async () => text),
  release: async () => {},
});
