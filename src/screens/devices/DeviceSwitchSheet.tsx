import { Note } from '../../components/Note';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { useApp } from '../../hooks/useApp';
import { usePackView } from '../../hooks/useCatalog';
import { formatLabel } from '../../lib/text/labels';
import type { ScreenProps } from '../routes';
import { Dismiss, useSheet } from '../useSheet';
import { DeviceGroups } from './DeviceGroups';

export function DeviceSwitchSheet({ route }: ScreenProps<'DeviceSwitch'>) {
  const { packId } = route.params;
  const { deviceSwitch } = useApp();
  const { close, closing } = useSheet();
  const view = usePackView(packId);
  if (!view) return <Dismiss />;

  return (
    <Sheet title="Switch Device" onClose={close}>
      <Note>Every wavetable in the pack takes the new format. Its layers stay as they are.</Note>
      <DeviceGroups>
        {device => (
          <Row
            key={device.id}
            title={device.name}
            subtitle={formatLabel(device)}
            checked={device.id === view.device?.id}
            onPress={closing(() => deviceSwitch.switchTo(packId, device.id))}
          />
        )}
      </DeviceGroups>
    </Sheet>
  );
}
