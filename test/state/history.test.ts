import { newLayer } from '../../src/lib/model/create';
import { addLayer, set } from '../../src/lib/model/edits';
import { setFirstLayer } from '../support/designs';
import { launchWithGlass } from '../support/install';

jest.useFakeTimers();

async function editor() {
  const { app, catalog, id } = await launchWithGlass();
  return {
    app,
    id,
    edit: change => app.wavetables.edit(id, change),
    undo: () => app.history.travel('undo', id),
    redo: () => app.history.travel('redo', id),
    current: () => catalog.record(id),
  };
}

const content = ({ updatedAt, seen, ...rest }) => rest;

test('every kind of edit is undone and redone in order, each as a new edit', async () => {
  const { edit, undo, redo, current } = await editor();
  const versions = [current()];
  for (const change of [
    addLayer(newLayer()),
    set({ stereo: true }),
    set({ removeDc: true }),
    set({ name: 'Ice' }),
  ]) {
    edit(change);
    versions.push(current());
  }
  for (const [move, index] of [3, 2, 1, 0]
    .map(n => [undo, n])
    .concat([1, 2, 3, 4].map(n => [redo, n]))) {
    const before = current();
    move();
    expect(content(current())).toEqual(content(versions[index]));
    expect(current().updatedAt > before.updatedAt).toBe(true);
  }
});

test('each drag is one step', async () => {
  const { app, edit, undo, current } = await editor();
  for (const gains of [
    [0.9, 0.8, 0.7],
    [0.6, 0.5],
  ]) {
    app.library.setDragging(true);
    gains.forEach(gain => edit(setFirstLayer({ gain })));
    app.library.setDragging(false);
  }
  expect([undo, undo].map(move => (move(), current().layers[0].gain))).toEqual([0.7, 1]);
});

test('history is 200 steps deep', async () => {
  const { edit, undo, current } = await editor();
  for (let phase = 1; phase <= 250; phase++) edit(setFirstLayer({ phase }));
  for (let step = 0; step < 250; step++) undo();
  expect(current().layers[0].phase).toBe(50);
});

test('a new edit ends redo, and setting the same value is no edit', async () => {
  const { app, id, edit, undo } = await editor();
  edit(setFirstLayer({ gain: 0.5 }));
  undo();
  edit(setFirstLayer({ gain: 1 }));
  expect(app.history.can('redo', id)).toBe(true);
  edit(setFirstLayer({ gain: 0.2 }));
  expect(app.history.can('redo', id)).toBe(false);
});
