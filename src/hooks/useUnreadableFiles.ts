import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useApp } from './useApp';

/** The record files that were skipped, here and in iCloud. */
export function useUnreadableFiles() {
  const { saver, sync } = useApp();
  const local = useStore(saver.store, state => state.unreadable);
  const cloud = useStore(
    sync.store,
    useShallow(state => state.unreadable),
  );
  return [
    ...local.map(file => ({ ...file, place: 'On this device' })),
    ...cloud.map(file => ({ ...file, place: 'In iCloud' })),
  ];
}
