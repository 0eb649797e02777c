import { Card } from '../../components/Card';
import { CheckReport } from '../../components/CheckReport';
import { Copy, Pencil, Trash } from '../../components/icons';
import { Note } from '../../components/Note';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { useDevice } from '../../hooks/useCatalog';
import { checkDevice } from '../../lib/export/deviceCheck';
import { builtInDevice } from '../../lib/model/devices';
import type { ScreenProps } from '../routes';
import { Dismiss, useSheet } from '../useSheet';

export function DeviceMenuSheet({ navigation, route }: ScreenProps<'DeviceMenu'>) {
  const { deviceId } = route.params;
  const { close, whileOpen } = useSheet();
  const device = useDevice(deviceId);
  if (!device) return <Dismiss />;

  const base = builtInDevice(device.baseDeviceId);
  const openForm = (duplicate: boolean) =>
    whileOpen(() => navigation.replace('DeviceForm', { deviceId, duplicate }));
  const remove = whileOpen(() => navigation.replace('DeleteDevice', { deviceId }));

  return (
    <Sheet title={device.name} onClose={close}>
      {base && <Note>{`Based on ${base.name}, whose file rules it follows.`}</Note>}
      <CheckReport {...checkDevice(device)} />
      <Card>
        {!device.builtIn && <Row title="Edit" icon={Pencil} onPress={openForm(false)} />}
        <Row title="Duplicate as custom" icon={Copy} onPress={openForm(true)} />
        {!device.builtIn && <Row title="Delete" icon={Trash} tone="danger" once onPress={remove} />}
      </Card>
    </Sheet>
  );
}
