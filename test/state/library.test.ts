import { renderTable } from '../../src/lib/audio/table';
import { newLayer, newModulation } from '../../src/lib/model/create';
import { addLayer, addModulation, editLayer, removeLayer } from '../../src/lib/model/edits';
import { listTrash } from '../../src/lib/state/trash';
import { format, layer, setFirstLayer } from '../support/designs';
import { DAY, launchWithGlass, shown } from '../support/install';

jest.useFakeTimers();

const trashOf = catalog =>
  listTrash(catalog)
    .map(({ record }) => record.name)
    .sort();

test('a new wavetable has one full sine, and a repeated name gets a suffix', async () => {
  const install = await launchWithGlass();
  install.app.wavetables.add(install.packId, [{ name: ' glass ' }]);
  expect(shown(install)).toEqual({ Pads: ['Glass', 'glass 2'] });
  expect(install.catalog.record(install.id).layers).toMatchObject([
    { shape: 'sine', freqMult: 1, gain: 1, phase: 0, pulseWidth: 0.5, pan: 0 },
  ]);
});

test('a wavetable keeps from 1 to 8 layers, each with at most 4 modulations', async () => {
  const { app, catalog, id } = await launchWithGlass();
  const [{ id: layerId }] = catalog.record(id).layers;
  expect(app.wavetables.edit(id, removeLayer(layerId))).toBe(false);
  for (let tap = 0; tap < 10; tap++) {
    app.wavetables.edit(id, addLayer(newLayer()));
    app.wavetables.edit(id, editLayer(layerId, addModulation(newModulation())));
  }
  expect(catalog.record(id).layers.map(each => each.modulations.length)).toEqual([
    4, 0, 0, 0, 0, 0, 0, 0,
  ]);
});

test('an edit that could not be read back is refused', async () => {
  const { app, catalog, id } = await launchWithGlass();
  expect(() => app.wavetables.edit(id, setFirstLayer({ gain: NaN }))).toThrow();
  expect(catalog.record(id).layers[0].gain).toBe(1);
});

test('a full pack takes nothing more by creating, copying or moving', async () => {
  const { app, catalog, id } = await launchWithGlass();
  const drafts = Array.from({ length: 500 }, (_, n) => ({ name: `Wave ${n}` }));
  const fullId = app.packs.create('Full', 'serum', drafts);
  expect(app.wavetables.add(fullId, [{ name: 'More' }])).toEqual([]);
  expect(app.wavetables.copy(id, fullId)).toBeUndefined();
  expect(app.wavetables.move(id, fullId)).toBe(false);
  expect(catalog.packView(fullId).entries.map(({ name }) => ({ name }))).toEqual(drafts);
});

test('duplicates and copies sound identical, noise included', async () => {
  const design = { layers: [layer({ shape: 'noise' }, { shape: 'noise' })] };
  const install = await launchWithGlass({ design });
  const { app, catalog, id, packId } = install;
  app.wavetables.copy(id, packId);
  app.wavetables.copy(id, app.packs.create('Leads', 'serum'));
  app.packs.duplicate(packId);

  expect(shown(install)).toEqual({
    Pads: ['Glass', 'Glass 2'],
    Leads: ['Glass'],
    'Pads 2': ['Glass', 'Glass 2'],
  });
  for (const copy of catalog.all().filter(({ type }) => type === 'wavetable')) {
    expect(renderTable(copy, format(4, 64))).toEqual(renderTable(design, format(4, 64)));
  }
});

test('moving and renaming keep names distinct', async () => {
  const install = await launchWithGlass();
  const { app, id, packId } = install;
  app.wavetables.move(
    id,
    app.packs.create('Leads', 'serum', [{ name: 'Glass' }, { name: 'Reed' }]),
  );
  expect(install.catalog.record(id).name).toBe('Glass 2');
  app.wavetables.rename(id, 'reed');
  app.packs.rename(packId, ' Empty ');
  expect(shown(install).Empty).toEqual([]);
  expect(shown(install).Leads.sort()).toEqual(['Glass', 'Reed', 'reed 2']);
});

describe('Recently Deleted', () => {
  test('restores a wavetable under a free name', async () => {
    const install = await launchWithGlass();
    const { app, catalog, id, packId } = install;
    app.wavetables.remove(id);
    app.wavetables.add(packId, [{ name: 'Glass' }]);
    expect(trashOf(catalog)).toEqual(['Glass']);
    app.restore(id);
    expect(catalog.liveWavetable(id).name).toBe('Glass 2');
    expect(trashOf(catalog)).toEqual([]);
  });

  test('brings a pack back for a wavetable, and still offers the rest of it', async () => {
    const install = await launchWithGlass();
    const { app, catalog, id, packId } = install;
    app.wavetables.add(packId, [{ name: 'Reed' }]);
    app.wavetables.remove(id);
    app.packs.remove(packId);
    app.restore(id);
    expect([shown(install), trashOf(catalog)]).toEqual([{ Pads: ['Glass'] }, ['Pads']]);
  });

  test('empties after 30 days, with sync off too', async () => {
    const { app, catalog, disk, time, packId } = await launchWithGlass();
    app.sync.setEnabled(false);
    app.packs.remove(packId);
    for (const [days, left] of [
      [0, ['Pads']],
      [29, ['Pads']],
      [1, []],
    ]) {
      time.now += days * DAY;
      await app.sync.syncNow();
      expect(trashOf(catalog)).toEqual(left);
    }
    await app.saver.flush();
    expect([...disk.files.keys()]).toEqual(['sync.ledger']);
  });
});
