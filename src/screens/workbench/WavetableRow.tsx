import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { Ellipsis, Play, Square } from '../../components/icons';
import { Thumbnail } from '../../components/scope/Thumbnail';
import { SwipeRow } from '../../components/SwipeRow';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { CHROME_TEXT_SCALE, makeStyles, space, useTheme } from '../../components/theme';
import { useApp } from '../../hooks/useApp';
import { useCatalog, useWavetable } from '../../hooks/useCatalog';
import { usePlayer } from '../../hooks/usePlayer';
import { channelCount } from '../../lib/audio/frame';
import type { Format, Pack } from '../../lib/model/schema';
import { isMismatched, type Entry } from '../../lib/state/catalog';
import { useNav } from '../routes';
import { useDeleteWavetable } from '../wavetables/useDeleteWavetable';
import { useArrangement } from './useArrangement';
import { useSelect } from './useSelect';

interface Props extends Entry {
  pack: Pack;
  format: Format;
  selected: boolean;
}

export const WavetableRow = memo(function WavetableRow({
  id,
  name,
  pack,
  format,
  selected,
}: Props) {
  const styles = useStyles();
  const theme = useTheme();
  const { player, wavetables } = useApp();
  const navigation = useNav();
  const select = useSelect();
  const deleteWavetable = useDeleteWavetable();
  const wide = useArrangement() === 'wide';
  const { fontScale } = useWindowDimensions();
  const isBadgeInline = !wide && fontScale <= CHROME_TEXT_SCALE;
  const wavetable = useWavetable(id);
  const madeFor = useCatalog(catalog =>
    catalog.storedDevice(wavetable?.legacyFormatDeviceId ?? ''),
  );
  const playing = usePlayer(state => state.wavetableId === id && state.mode !== 'stopped');
  if (!wavetable) return null;

  const channels = channelCount(wavetable, format) === 2 ? 'Stereo' : 'Mono';
  const open = () => select({ packId: pack.id, wavetableId: id });
  const PlayGlyph = playing ? Square : Play;
  const ink = playing ? theme.onFill : theme.text;

  function play() {
    // Beside an editor, what is heard is also what is shown.
    if (wide && !selected) open();
    player.select(id);
    player.playSweep();
  }

  return (
    <SwipeRow
      itemId={id}
      onRename={() => navigation.navigate('Rename', { id })}
      onDelete={() => deleteWavetable(id)}
    >
      <View style={[styles.row, selected && styles.selected]}>
        <Tappable
          label={`${playing ? 'Stop' : 'Play'} ${name}`}
          onPress={playing ? player.stop : play}
          style={styles.thumbnail}
        >
          <Thumbnail design={wavetable} format={format} />
          <View style={[styles.playMark, playing && styles.playing]}>
            <PlayGlyph size={10} color={ink} fill={ink} />
          </View>
        </Tappable>
        <Tappable
          label={`${name}, ${channels}${selected ? ', open' : ''}`}
          onPress={open}
          style={[styles.main, isBadgeInline && styles.inline]}
        >
          <Text numberOfLines={2} style={isBadgeInline && styles.name}>
            {name}
          </Text>
          <View>
            <Badge>{channels}</Badge>
          </View>
        </Tappable>
        <IconButton
          label={`More for ${name}`}
          icon={Ellipsis}
          tone="dim"
          onPress={() => navigation.navigate('WavetableMenu', { wavetableId: id })}
        />
      </View>
      {isMismatched(wavetable, pack) && (
        <Banner
          tone="warning"
          message={`Made for ${madeFor?.name ?? 'another device'}`}
          action="Match pack"
          onAction={() => wavetables.matchPack(id)}
        />
      )}
    </SwipeRow>
  );
});

const useStyles = makeStyles(theme => ({
  row: { flexDirection: 'row' },
  selected: { backgroundColor: theme.selection },
  thumbnail: { alignSelf: 'center', paddingHorizontal: space.m, paddingVertical: 11 },
  playMark: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    padding: 5,
    borderRadius: 10,
    backgroundColor: theme.track,
  },
  playing: { backgroundColor: theme.fill },
  main: { flex: 1, justifyContent: 'center', gap: space.xs, padding: 2, paddingVertical: space.s },
  inline: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
}));
