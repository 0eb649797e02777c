import { Card } from '../../components/Card';
import { Copy, FileUp, Pencil, Share, Trash } from '../../components/icons';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { useApp } from '../../hooks/useApp';
import { usePackView } from '../../hooks/useCatalog';
import type { ScreenProps } from '../routes';
import { Dismiss, useSheet } from '../useSheet';

export function PackMenuSheet({ navigation, route }: ScreenProps<'PackMenu'>) {
  const { packId } = route.params;
  const { packs, notices } = useApp();
  const { close, closing, whileOpen } = useSheet();
  const name = usePackView(packId)?.pack.name;
  if (!name) return <Dismiss />;

  const goOnTo = (sheet: 'Export' | 'BackUpPack' | 'DeletePack') =>
    whileOpen(() => navigation.replace(sheet, { packId }));
  const rename = whileOpen(() => navigation.replace('Rename', { id: packId }));
  const duplicate = closing(() => {
    packs.duplicate(packId);
    notices.show(`Duplicated “${name}”`);
  });

  return (
    <Sheet title={name} onClose={close}>
      <Card>
        <Row title="Rename" icon={Pencil} onPress={rename} />
        <Row title="Duplicate" icon={Copy} once onPress={duplicate} />
        <Row title="Export Pack" icon={Share} onPress={goOnTo('Export')} />
        <Row title="Back up or share" icon={FileUp} onPress={goOnTo('BackUpPack')} />
        <Row title="Delete" icon={Trash} tone="danger" once onPress={goOnTo('DeletePack')} />
      </Card>
    </Sheet>
  );
}
