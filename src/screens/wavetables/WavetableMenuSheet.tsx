import { Card } from '../../components/Card';
import { Copy, CopyPlus, FolderInput, Pencil, Share, Trash } from '../../components/icons';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { useApp } from '../../hooks/useApp';
import { useShownName, useWavetable } from '../../hooks/useCatalog';
import { PACK_IS_FULL } from '../../lib/state/wavetableActions';
import type { ScreenProps } from '../routes';
import { Dismiss, useSheet } from '../useSheet';
import { useDeleteWavetable } from './useDeleteWavetable';

export function WavetableMenuSheet({ navigation, route }: ScreenProps<'WavetableMenu'>) {
  const { wavetableId } = route.params;
  const { wavetables, notices } = useApp();
  const { close, closing, whileOpen } = useSheet();
  const deleteWavetable = useDeleteWavetable();
  const packId = useWavetable(wavetableId)?.packId;
  const name = useShownName(wavetableId);
  if (!packId || !name) return <Dismiss />;

  const rename = whileOpen(() => navigation.replace('Rename', { id: wavetableId }));
  const duplicate = closing(() =>
    notices.show(wavetables.copy(wavetableId, packId) ? `Duplicated “${name}”` : PACK_IS_FULL),
  );
  const choosePack = (action: 'copy' | 'move') =>
    whileOpen(() => navigation.replace('ChoosePack', { wavetableId, action }));
  const exportWav = whileOpen(() => navigation.replace('Export', { packId, wavetableId }));
  const remove = closing(() => deleteWavetable(wavetableId));

  return (
    <Sheet title={name} onClose={close}>
      <Card>
        <Row title="Rename" icon={Pencil} onPress={rename} />
        <Row title="Duplicate" icon={Copy} once onPress={duplicate} />
        <Row title="Copy to pack" icon={CopyPlus} once onPress={choosePack('copy')} />
        <Row title="Move to pack" icon={FolderInput} once onPress={choosePack('move')} />
        <Row title="Export" icon={Share} onPress={exportWav} />
        <Row title="Delete" icon={Trash} tone="danger" once onPress={remove} />
      </Card>
    </Sheet>
  );
}
