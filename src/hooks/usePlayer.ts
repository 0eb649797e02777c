import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { Format } from '../lib/model/schema';
import type { PlayerState } from '../lib/state/player';
import { useApp } from './useApp';

export const usePlayer = <T>(select: (state: PlayerState) => T) =>
  useStore(useApp().player.store, select);

const ignoreChanges = () => () => {};

/** For what changes many times a second: a covered screen does not redraw for it. */
function useWhileInFront(select: (state: PlayerState) => number): number {
  const { store } = useApp().player;
  const subscribe = useIsFocused() ? store.subscribe : ignoreChanges;
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}

export const useStep = ({ framesPerTable }: Format) =>
  useWhileInFront(({ step }) => Math.min(step, framesPerTable - 1));

/** Every peak up to 1 leaves the level alone, so those count as the same. */
export const useTablePeak = () => useWhileInFront(({ tablePeak }) => Math.max(1, tablePeak));
