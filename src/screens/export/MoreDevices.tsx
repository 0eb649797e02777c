import { StyleSheet, View } from 'react-native';
import { CheckReport } from '../../components/CheckReport';
import { Note } from '../../components/Note';
import { Row } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { space } from '../../components/theme';
import { useExportCheck } from '../../hooks/useExportCheck';
import type { NamedDesign } from '../../lib/export/wavPlan';
import type { Device } from '../../lib/model/schema';
import { DeviceGroups } from '../devices/DeviceGroups';

interface Props {
  exceptId: string;
  wavetables: NamedDesign[];
  ids: string[];
  onChange(ids: string[]): void;
}

/** Further devices to export for, each with its own check once it is ticked. */
export function MoreDevices({ exceptId, wavetables, ids, onChange }: Props) {
  const toggle = (id: string) =>
    onChange(ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id]);

  return (
    <>
      <SectionHeader title="More devices" detail={`${ids.length} ticked`} />
      <Note>Each gets a subfolder, in its own format and rate. The pack stays as it is.</Note>
      <DeviceGroups>
        {device =>
          device.id !== exceptId && (
            <View key={device.id}>
              <Row
                title={device.name}
                ticked={ids.includes(device.id)}
                onPress={() => toggle(device.id)}
              />
              {ids.includes(device.id) && <Check device={device} wavetables={wavetables} />}
            </View>
          )
        }
      </DeviceGroups>
    </>
  );
}

function Check({ device, wavetables }: { device: Device; wavetables: NamedDesign[] }) {
  const check = useExportCheck({ device, sampleRate: device.defaultSampleRate }, wavetables);
  return (
    <View style={styles.check}>
      <CheckReport {...check} />
    </View>
  );
}

const styles = StyleSheet.create({ check: { marginTop: -space.s } });
