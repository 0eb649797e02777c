import { Fragment, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { useDevices } from '../../hooks/useCatalog';
import { rulesOf } from '../../lib/model/deviceRules';
import type { Device } from '../../lib/model/schema';

const GROUPS = { hardware: 'Hardware', software: 'Software', custom: 'Custom' };

const groupOf = (device: Device) => (device.builtIn ? rulesOf(device).kind : 'custom');

/** Every device under its group's heading. Each row needs a key. */
export function DeviceGroups({ children }: { children(device: Device): ReactElement | false }) {
  const devices = useDevices();
  return Object.entries(GROUPS).map(([group, title]) => {
    const rows = devices.filter(device => groupOf(device) === group).map(children);
    return (
      rows.some(Boolean) && (
        <Fragment key={group}>
          <SectionHeader title={title} />
          <Card>{rows}</Card>
        </Fragment>
      )
    );
  });
}
