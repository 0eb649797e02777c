import { useApp } from '../../hooks/useApp';

/** Asks no question, since the toast and Recently Deleted both bring the wavetable back. */
export function useDeleteWavetable() {
  const { wavetables, notices, restore } = useApp();
  return (id: string) => {
    if (wavetables.remove(id)) notices.show('Wavetable deleted', () => restore(id));
  };
}
