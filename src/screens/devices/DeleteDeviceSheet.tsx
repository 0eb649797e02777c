import { useState } from 'react';
import { Confirm } from '../../components/Confirm';
import { useApp } from '../../hooks/useApp';
import { useDevice } from '../../hooks/useCatalog';
import { usePacks } from '../../hooks/usePacks';
import { baseOf, DEFAULT_DEVICE } from '../../lib/model/devices';
import { quotedNames } from '../../lib/text/labels';
import type { ScreenProps } from '../routes';
import { Dismiss, useSheet } from '../useSheet';
import { DeviceSelect } from './DeviceSelect';

export function DeleteDeviceSheet({ route }: ScreenProps<'DeleteDevice'>) {
  const { deviceId } = route.params;
  const { devices } = useApp();
  const { close, closing } = useSheet();
  const device = useDevice(deviceId);
  const users = usePacks().flatMap(view => (view.device?.id === deviceId ? view.pack : []));
  const [chosenId, setChosenId] = useState<string>();
  if (!device) return <Dismiss />;

  const replacementId = chosenId ?? (baseOf(device) ?? DEFAULT_DEVICE).id;
  return (
    <Confirm
      title={`Delete “${device.name}”?`}
      message={
        users.length > 0
          ? `It is used by ${quotedNames(users)}. Which device takes over?`
          : 'No pack uses it. This cannot be undone.'
      }
      confirmLabel="Delete"
      onConfirm={closing(() => devices.remove(deviceId, replacementId))}
      onCancel={close}
    >
      {users.length > 0 && (
        <DeviceSelect
          label="Replacement"
          exceptId={deviceId}
          value={replacementId}
          onChange={setChosenId}
        />
      )}
    </Confirm>
  );
}
