import { layer, setFirstLayer } from '../support/designs';
import { launchWithGlass } from '../support/install';
import { amplitudeAt, centsBetween, largestJump, peak, pitchOf, rms } from '../support/measure';

jest.useFakeTimers();

const C3 = 130.8128;

async function open(layers, { deviceId = 'serum', stereo = false } = {}) {
  const { app, previewer, id } = await launchWithGlass({ deviceId, design: { layers, stereo } });
  app.player.select(id);
  return {
    ...app,
    previewer,
    id,
    edit: fields => app.wavetables.edit(id, setFirstLayer(fields)),
    state: app.player.store.getState,
    /** What sounds once the crossfades are over. */
    async steady(seconds = 0.1) {
      await previewer.listen(0.2);
      return previewer.listen(seconds);
    },
  };
}

test.each(['waveedit', 'octatrack', 'digitakt', 'serum'])(
  'a step on %s is within a cent of C3',
  async deviceId => {
    const { player, steady } = await open([layer()], { deviceId });
    player.playStep();
    expect(centsBetween(pitchOf((await steady()).left), C3)).toBeLessThan(1);
  },
);

test('every key from C1 to C6 is within a cent', async () => {
  const { player, steady } = await open([layer()], { deviceId: 'octatrack' });
  for (let note = 24; note <= 84; note++) {
    player.pressKey(note);
    const expected = C3 * 2 ** ((note - 48) / 12);
    expect(centsBetween(pitchOf((await steady()).left), expected)).toBeLessThan(1);
  }
});

test.each([24, 37, 48, 55, 69, 78, 84])(
  'a 2048-sample saw at note %i aliases below −70 dB',
  async note => {
    const { player, previewer, steady } = await open([layer({ shape: 'saw' })]);
    player.pressKey(note);
    await steady();
    const { left: loop } = await previewer.listen(0.001);
    const pitch = C3 * 2 ** ((note - 48) / 12);
    const cycles = Math.round((loop.length * pitch) / 48000);
    const fundamental = amplitudeAt(loop, cycles);

    // Aliases can land on true harmonics, so every bin is held against the saw's exact spectrum.
    let error = 0;
    for (let bin = 1; bin < loop.length / 2; bin++) {
      const harmonic = bin / cycles;
      const isHeard = Number.isInteger(harmonic) && harmonic * pitch <= 20000;
      const exact = isHeard ? Math.sin(Math.PI / 2048) / Math.sin((Math.PI * harmonic) / 2048) : 0;
      error += (amplitudeAt(loop, bin) / fundamental - exact) ** 2;
    }
    expect(10 * Math.log10(error)).toBeLessThan(-70);
  },
);

test('a sine never jumps by more than 0.03 at a start, stop, frame change or edit', async () => {
  const turning = layer({ phase: 180 }, { target: 'phase' });
  const { player, previewer, edit } = await open([turning]);
  const heard = [];
  for (const action of [
    () => player.setStep(64),
    player.playStep,
    () => player.setStep(192),
    () => edit({ phase: 0 }),
    () => edit({ gain: 0 }),
    () => edit({ gain: 1, phase: 270 }),
    player.playSweep,
    () => edit({ phase: 90 }),
    player.playSweep,
    () => player.setStep(200),
    () => (player.stop(), player.playStep()),
    player.stop,
  ]) {
    action();
    heard.push(...(await previewer.listen(0.15)).left);
  }
  expect(peak(heard)).toBeGreaterThan(0.4);
  expect(largestJump(heard)).toBeLessThan(0.03);
  expect((await previewer.listen(1)).left).toEqual([]);
});

test('edits and the step slider are heard while a step plays', async () => {
  const { player, edit, steady } = await open([layer({ gain: 0.5 }, {})]);
  player.playStep();
  expect(peak((await steady()).left)).toBe(0);
  player.setStep(255);
  expect(peak((await steady()).left)).toBeCloseTo(0.5, 3);
  edit({ freqMult: 2 });
  expect(centsBetween(pitchOf((await steady()).left), 2 * C3)).toBeLessThan(1);
});

test.each([
  ['keeps up', 0],
  ['falls behind', 4],
])('a sweep takes its time without a gap when rendering %s', async (_, loopsLate) => {
  const { player, previewer, state } = await open([layer({ gain: 0.5 }, {})]);
  player.setSweepSeconds(2);
  player.playSweep();
  const firstHalf = (await previewer.listen(1, loopsLate)).left;
  expect(state().step / 255).toBeGreaterThan(0.35);
  expect(state().step / 255).toBeLessThan(0.55);

  const heard = [...firstHalf, ...(await previewer.listen(5, loopsLate)).left];
  expect(heard.length / 48000).toBeGreaterThan(2);
  expect(heard.length / 48000).toBeLessThan(2.1 + 0.1 * loopsLate);
  expect(largestJump(heard)).toBeLessThan(0.03);
  const levels = [1, 2, 3, 4, 5, 6, 7].map(at => rms(heard.slice(at * 12000, at * 12000 + 3670)));
  expect(levels).toEqual([...new Set(levels)].sort((a, b) => a - b));
  expect(state()).toMatchObject({ mode: 'stopped', step: 255 });
});

test('the preview does not clip before the peak is known', async () => {
  const pulses = Array.from({ length: 8 }, () => layer({ shape: 'square', pulseWidth: 0.01 }));
  const { player, previewer, state } = await open(pulses);
  player.store.setState({ tablePeak: 0 });
  player.playStep();
  expect(state().tablePeak).toBe(0);
  expect(peak((await previewer.listen(0.3)).left)).toBeLessThan(1);
});

test('stereo is heard in stereo', async () => {
  const layers = [layer({ pan: -1 }), layer({ pan: 1, freqMult: 3 })];
  const { player, steady } = await open(layers, { deviceId: 'octatrack', stereo: true });
  player.playStep();
  const { left, right } = await steady();
  expect(centsBetween(pitchOf(left), C3)).toBeLessThan(1);
  expect(centsBetween(pitchOf(right), 3 * C3)).toBeLessThan(1);
});

test('solo changes what is heard and not what is stored', async () => {
  const layers = [layer(), layer({ freqMult: 5, gain: 0.1 })];
  const { player, library, id, steady } = await open(layers);
  const stored = library.catalog.record(id);
  player.toggleSolo(layers[1].id);
  player.playStep();
  expect(centsBetween(pitchOf((await steady()).left), 5 * C3)).toBeLessThan(1);
  expect(library.catalog.record(id)).toBe(stored);
});

test('a key sounds until it is released, and only transposes what already plays', async () => {
  const { player, state } = await open([layer()]);
  player.pressKey(60);
  player.releaseKey(60);
  expect(state()).toMatchObject({ mode: 'step', note: 60 });
  jest.advanceTimersByTime(250);
  expect(state()).toMatchObject({ mode: 'stopped', note: 48 });

  player.playStep();
  player.pressKey(55);
  player.releaseKey(55);
  jest.advanceTimersByTime(250);
  expect(state()).toMatchObject({ mode: 'step', note: 55 });
});

test.each([
  ['going to the background', app => app.enterBackground(), 'stop'],
  ['deleting the wavetable', app => app.wavetables.remove(app.id), 'stop'],
  ['an interruption', app => app.previewer.emit({ type: 'interrupted' }), 'playStep'],
])('%s stops the sound', async (_, cause, lastCall) => {
  const app = await open([layer()]);
  app.player.playStep();
  await app.steady();
  cause(app);
  expect(app.state().mode).toBe('stopped');
  expect(app.previewer.calls.at(-1)).toBe(lastCall);
});

test('an audio failure stops the transport and says so', async () => {
  const { player, previewer, notices, state, steady } = await open([layer()]);
  previewer.playStep = () => Promise.reject(new Error('No audio session'));
  player.playStep();
  await steady();
  expect(state().mode).toBe('stopped');
  expect(notices.store.getState().notice.message).toBe('Sound is unavailable right now');
});
