import { View } from 'react-native';
import { ChevronsUpDown, Cpu } from '../../components/icons';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { makeStyles, radius, space, useTheme } from '../../components/theme';
import type { PackView } from '../../lib/state/catalog';
import { formatLabel, WAITING_FOR_DEVICE } from '../../lib/text/labels';
import { useNav } from '../routes';

export function DeviceHeader({ view: { pack, device } }: { view: PackView }) {
  const styles = useStyles();
  const theme = useTheme();
  const navigation = useNav();
  const name = device?.name ?? WAITING_FOR_DEVICE;
  const format = device ? formatLabel(device) : 'It arrives with sync, or you can choose another';
  return (
    <Tappable
      label={`Device: ${name}, ${format}`}
      onPress={() => navigation.navigate('DeviceSwitch', { packId: pack.id })}
      style={styles.card}
    >
      <Cpu size={24} color={theme.accent} />
      <View style={styles.texts}>
        <Text variant="caption" tone="dim">
          Device
        </Text>
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" tone="dim">
          {format}
        </Text>
      </View>
      <ChevronsUpDown size={18} color={theme.dim} />
    </Tappable>
  );
}

const useStyles = makeStyles(theme => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: 14,
    paddingVertical: space.m,
    borderRadius: radius.l,
    backgroundColor: theme.card,
  },
  texts: { flex: 1, gap: 1 },
}));
