import { StyleSheet, View } from 'react-native';
import type { DeviceCheck } from '../lib/export/deviceCheck';
import { Card } from './Card';
import { TriangleAlert } from './icons';
import { Note } from './Note';
import { Text } from './Text';
import { space } from './theme';

/** What will be written for a device, and whatever will go wrong there. */
export function CheckReport({ facts, warnings }: DeviceCheck) {
  return (
    <Card padded>
      {facts.map(({ label, value }) => (
        <View key={label} accessible style={styles.fact}>
          <Text variant="caption" tone="dim">
            {label}
          </Text>
          <Text variant="caption" style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
      {warnings.map(warning => (
        <View key={warning} style={styles.warning}>
          <Note tone="warning" icon={TriangleAlert}>
            {warning}
          </Note>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: space.l, paddingBottom: space.s },
  warning: { marginHorizontal: -space.xs, paddingBottom: space.s },
  value: { flex: 1, textAlign: 'right' },
});
