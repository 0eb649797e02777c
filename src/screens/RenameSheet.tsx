import { NameSheet } from '../components/NameSheet';
import { useApp } from '../hooks/useApp';
import { usePackView, useShownName } from '../hooks/useCatalog';
import type { ScreenProps } from './routes';
import { Dismiss, useSheet } from './useSheet';

export function RenameSheet({ route }: ScreenProps<'Rename'>) {
  const { id } = route.params;
  const { packs, wavetables } = useApp();
  const { close, closing } = useSheet();
  const packName = usePackView(id)?.pack.name;
  const name = useShownName(id) ?? packName;
  if (!name) return <Dismiss />;

  return (
    <NameSheet
      title={packName ? 'Rename Pack' : 'Rename Wavetable'}
      initialName={name}
      onSave={closing(typed => (packName ? packs : wavetables).rename(id, typed))}
      onClose={close}
    />
  );
}
