import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Check, Plus } from '../../components/icons';
import { MiniTable } from '../../components/scope/MiniTable';
import { Tappable } from '../../components/Tappable';
import { makeStyles, radius, space } from '../../components/theme';
import { useApp } from '../../hooks/useApp';
import { usePlayer } from '../../hooks/usePlayer';
import type { Sound } from '../../lib/model/schema';

interface Props extends Sound {
  number: number;
  width: number;
  kept: boolean;
  onKeep(): void;
}

export function VariationTile({ number, design, format, width, kept, onKeep }: Props) {
  const styles = useStyles();
  const { player } = useApp();
  const playing = usePlayer(state => state.variation === design);
  return (
    <View style={[styles.tile, playing && styles.playing, { width }]}>
      <Tappable
        label={`${playing ? 'Stop' : 'Play'} variation ${number}`}
        onPress={() => (playing ? player.stop() : player.playVariation(design))}
        style={styles.picture}
      >
        <MiniTable {...{ design, format }} width={width - space.s} height={0.68 * width} />
      </Tappable>
      <Button
        kind="plain"
        label={`${kept ? 'Kept' : 'Keep'} variation ${number}`}
        title={kept ? 'Kept' : 'Keep'}
        icon={kept ? Check : Plus}
        disabled={kept}
        onPress={onKeep}
        style={styles.keep}
      />
    </View>
  );
}

const useStyles = makeStyles(theme => ({
  tile: {
    borderWidth: 1,
    borderColor: theme.line,
    borderRadius: radius.l,
    backgroundColor: theme.card,
    overflow: 'hidden',
  },
  playing: { borderColor: theme.curve },
  picture: { alignItems: 'center', paddingVertical: space.xs, backgroundColor: theme.scope },
  keep: { paddingHorizontal: 0 },
}));
