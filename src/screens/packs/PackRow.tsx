import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { AudioWaveform, Ellipsis, TriangleAlert } from '../../components/icons';
import { MiniTable } from '../../components/scope/MiniTable';
import { SwipeRow } from '../../components/SwipeRow';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { space, useTheme } from '../../components/theme';
import { useWavetable } from '../../hooks/useCatalog';
import type { PackView } from '../../lib/state/catalog';
import { countOf, WAITING_FOR_DEVICE } from '../../lib/text/labels';
import { useNav } from '../routes';

const ART = { width: 78, height: 52 };

export const PackRow = memo(function PackRow({ view }: { view: PackView }) {
  const { pack, device, format, entries, mixedFormats } = view;
  const theme = useTheme();
  const navigation = useNav();
  const first = useWavetable(entries[0]?.id);
  const packId = pack.id;
  const deviceName = device?.name ?? WAITING_FOR_DEVICE;
  const spoken = [pack.name, deviceName, countOf(entries.length, 'wavetable')];

  return (
    <SwipeRow
      itemId={packId}
      onRename={() => navigation.navigate('Rename', { id: packId })}
      onDelete={() => navigation.navigate('DeletePack', { packId })}
    >
      <View style={styles.row}>
        <Tappable
          label={[...spoken, ...(mixedFormats ? ['mixed formats'] : [])].join(', ')}
          onPress={() => navigation.navigate('Pack', { packId })}
          style={styles.main}
        >
          <View style={styles.art}>
            {first ? (
              <MiniTable design={first} format={format} {...ART} />
            ) : (
              <AudioWaveform size={28} color={theme.track} />
            )}
          </View>
          <View style={styles.texts}>
            <Text variant="strong" numberOfLines={2}>
              {pack.name}
            </Text>
            <View style={styles.tags}>
              <Badge>{deviceName}</Badge>
              {mixedFormats && <TriangleAlert size={16} color={theme.warning} />}
            </View>
          </View>
          <Text chrome variant="caption" tone="dim">
            {entries.length}
          </Text>
        </Tappable>
        <IconButton
          label={`More for ${pack.name}`}
          icon={Ellipsis}
          tone="dim"
          onPress={() => navigation.navigate('PackMenu', { packId })}
        />
      </View>
    </SwipeRow>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingRight: space.xs },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: 10,
    paddingLeft: space.m,
    paddingRight: space.xs,
  },
  art: { ...ART, alignItems: 'center', justifyContent: 'center' },
  texts: { flex: 1, gap: space.xs },
  tags: { flexDirection: 'row', alignItems: 'center', gap: space.s },
});
