import { Note } from '../../components/Note';
import { Select } from '../../components/Select';
import { useDevices } from '../../hooks/useCatalog';
import { formatLabel } from '../../lib/text/labels';

interface Props {
  label: string;
  value: string;
  exceptId?: string;
  onChange(deviceId: string): void;
}

export function DeviceSelect({ exceptId, ...rest }: Props) {
  const devices = useDevices().filter(({ id }) => id !== exceptId);
  const chosen = devices.find(({ id }) => id === rest.value);
  return (
    <>
      <Select {...rest} options={devices.map(({ id, name }) => ({ value: id, label: name }))} />
      {chosen && <Note>{formatLabel(chosen)}</Note>}
    </>
  );
}
