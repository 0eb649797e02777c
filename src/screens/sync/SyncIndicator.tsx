import { StyleSheet } from 'react-native';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useTheme } from '../../components/theme';
import { useSyncCondition } from '../../hooks/useSyncCondition';
import { useNav } from '../routes';
import { SYNC_WORDING } from './wording';

export function SyncIndicator() {
  const navigation = useNav();
  const { status, icon: Glyph, color } = SYNC_WORDING[useSyncCondition()];
  return (
    <Tappable
      label={`Sync status: ${status}`}
      onPress={() => navigation.navigate('Sync')}
      style={styles.indicator}
    >
      <Glyph size={16} color={useTheme()[color]} />
      <Text chrome variant="caption" tone="dim">
        {status}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
