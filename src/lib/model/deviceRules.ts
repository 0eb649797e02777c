'worklet';
import { BUILT_INS, type DeviceRules } from './builtInDevices';
import type { Device } from './schema';

/** Empty for a custom device with no known base. */
export function rulesOf(device: Device): Partial<DeviceRules> {
  const baseId = device.baseDeviceId ?? device.id;
  return BUILT_INS.find(({ id }) => id === baseId) ?? {};
}
