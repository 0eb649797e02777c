import { useState } from 'react';
import { NameSheet } from '../../components/NameSheet';
import { useApp } from '../../hooks/useApp';
import { DEFAULT_DEVICE } from '../../lib/model/devices';
import { DeviceSelect } from '../devices/DeviceSelect';
import type { ScreenProps } from '../routes';
import { useSheet } from '../useSheet';

export function NewPackSheet({ navigation }: ScreenProps<'NewPack'>) {
  const { packs } = useApp();
  const { close, whileOpen } = useSheet();
  const [deviceId, setDeviceId] = useState(DEFAULT_DEVICE.id);
  const save = (name: string) =>
    navigation.replace('Pack', { packId: packs.create(name, deviceId) });

  return (
    <NameSheet title="New Pack" onSave={whileOpen(save)} onClose={close}>
      <DeviceSelect label="Device" value={deviceId} onChange={setDeviceId} />
    </NameSheet>
  );
}
