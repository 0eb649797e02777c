import { useStore } from 'zustand';
import { useApp } from './useApp';

export const useSyncCondition = () => useStore(useApp().sync.store, state => state.condition);
