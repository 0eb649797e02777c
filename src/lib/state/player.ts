import { createStore } from 'zustand/vanilla';
import { C3, frequencyOf, type Note } from '../audio/pitch';
import { createPlayback, type Cue } from '../audio/playback';
import type { Design, Sound } from '../model/schema';
import { recent } from '../recent';
import type { Services } from '../services';
import type { Library } from './library';
import type { Notices } from './notices';
import { createPeakMeter } from './peakMeter';
import type { Settings } from './settings';

/** A tapped key sounds at least this long. */
const SHORTEST_NOTE_MS = 250;

export interface PlayerState {
  wavetableId: string | null;
  /** An unsaved variation that is heard in the wavetable's place. */
  variation: Design | null;
  /** From 0. */
  step: number;
  mode: 'stopped' | 'step' | 'sweep';
  note: Note;
  /** Heard alone. It is never stored or exported. */
  soloLayerId: string | null;
  sweepSeconds: number;
  /** Before normalising. It lags an edit, and is 0 until first known. */
  tablePeak: number;
  muted: boolean;
}

const STOPPED = { mode: 'stopped', note: C3, variation: null } as const;

const soloed = recent(1, (design: Design, layerId: string | null): Design => {
  const layer = design.layers.find(({ id }) => id === layerId);
  return layer ? { ...design, layers: [{ ...layer, enabled: true }] } : design;
});

/** The wavetable and step in view, and whether they sound. It outlives every screen. */
export function createPlayer(
  library: Library,
  settings: Settings,
  notices: Notices,
  { previewer, renderer, now }: Pick<Services, 'previewer' | 'renderer' | 'now'>,
) {
  const store = createStore<PlayerState>(() => ({
    ...STOPPED,
    wavetableId: null,
    step: 0,
    soloLayerId: null,
    sweepSeconds: settings.store.getState().defaultSweepSeconds,
    tablePeak: 0,
    muted: false,
  }));
  let sweeps = 0;
  /** Set while the sound is one that a key began, and so one that its release ends. */
  let key: { pressedAt: number; release?: ReturnType<typeof setTimeout> } | null = null;

  function transport(state: Partial<PlayerState>) {
    clearTimeout(key?.release);
    key = null;
    store.setState(state);
  }

  const stop = () => transport(STOPPED);

  function sound(): Sound | undefined {
    const { wavetableId, variation } = store.getState();
    const wavetable = library.catalog.liveWavetable(wavetableId);
    const format = wavetable && library.catalog.packView(wavetable.packId)?.format;
    return format && { design: variation ?? wavetable, format };
  }

  function cue(): Cue | null {
    const { mode, note, step, soloLayerId, sweepSeconds, tablePeak } = store.getState();
    const heard = sound();
    if (!heard || mode === 'stopped') return null;
    return {
      design: soloed(heard.design, soloLayerId),
      format: heard.format,
      pitch: frequencyOf(note),
      step: Math.min(step, heard.format.framesPerTable - 1),
      sweep: mode === 'sweep' ? sweeps : null,
      sweepSeconds,
      tablePeak,
    };
  }

  const playback = createPlayback(previewer, now, {
    cue,
    onSweepMoved: (step, finished) => store.setState({ step, ...(finished && STOPPED) }),
    onFailure() {
      stop();
      notices.show('Sound is unavailable right now');
    },
  });
  const measurePeak = createPeakMeter(renderer, tablePeak => store.setState({ tablePeak }));

  function follow() {
    const heard = sound();
    if (!heard && store.getState().mode !== 'stopped') stop();
    playback.follow();
    measurePeak(heard);
  }

  store.subscribe(follow);
  library.onChange(follow);
  settings.store.subscribe(({ defaultSweepSeconds }, previous) => {
    if (defaultSweepSeconds === previous.defaultSweepSeconds) return;
    store.setState({ sweepSeconds: defaultSweepSeconds });
  });
  const stopListening = previewer.onEvent(event => {
    if (event.type === 'muted') return store.setState({ muted: event.muted });
    playback.forgetSound();
    stop();
  });

  function playSweep(state: Partial<PlayerState>) {
    sweeps++;
    transport({ mode: 'sweep', step: 0, ...state });
  }

  return {
    store,
    stop,

    /** Turns to a wavetable. If it is the current one, its step and sound carry on. */
    select(wavetableId: string | null) {
      if (wavetableId === store.getState().wavetableId) return;
      transport({ ...STOPPED, wavetableId, step: 0, soloLayerId: null, tablePeak: 0 });
    },

    playStep: () => transport({ mode: 'step', variation: null }),
    playSweep: () => playSweep({ variation: null }),
    playVariation: (variation: Design) => playSweep({ variation, soloLayerId: null }),

    /** Taking the slider during a sweep holds the step that it is moved to. */
    setStep: (step: number) =>
      store.setState(({ mode }) => ({ step, mode: mode === 'sweep' ? 'step' : mode })),

    setSweepSeconds: (sweepSeconds: number) => store.setState({ sweepSeconds }),

    toggleSolo: (id: string) =>
      store.setState(({ soloLayerId }) => ({ soloLayerId: soloLayerId === id ? null : id })),

    /** Plays the step while the key is down, or transposes what is already playing. */
    pressKey(note: Note) {
      if (!key && store.getState().mode !== 'stopped') return store.setState({ note });
      transport({ mode: 'step', note });
      key = { pressedAt: now() };
    },

    releaseKey(note: Note) {
      if (!key || note !== store.getState().note) return;
      clearTimeout(key.release);
      key.release = setTimeout(stop, Math.max(0, key.pressedAt + SHORTEST_NOTE_MS - now()));
    },

    close() {
      stop();
      stopListening();
    },
  };
}
