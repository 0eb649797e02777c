import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Header } from '../../components/Header';
import { ScrollBody } from '../../components/Screen';
import { makeStyles, space } from '../../components/theme';
import { useShownName } from '../../hooks/useCatalog';
import type { PackView } from '../../lib/state/catalog';
import type { Selection } from '../routes';
import { EditorActions } from './EditorActions';
import { Inspector } from './Inspector';
import { Keys } from './Keys';
import { LevelHeader } from './LevelHeader';
import { Stage } from './Stage';
import type { Arrangement } from './useArrangement';

/** The waveform's share of an upright screen's height. It gives way to a layer's sliders. */
const SCOPE_SHARE = { wavetable: 0.25, layer: 0.15 };
/** On a tall screen the waveform also takes whatever the controls do not need. */
const CONTROLS_HEIGHT = 820;

interface Props {
  selection: Selection & { wavetableId: string };
  view: PackView;
  arrangement: Arrangement;
}

/** Arranges the stage, which stays in view, and the inspector, which scrolls. */
export function Editor({ selection, view, arrangement }: Props) {
  const { wavetableId, layerId, modulationId } = selection;
  const { format, pack } = view;
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const name = useShownName(wavetableId);

  const actions = <EditorActions packId={pack.id} wavetableId={wavetableId} />;
  const inspector = (
    <ScrollBody key={[wavetableId, layerId, modulationId].join()}>
      <Inspector selection={selection} format={format} />
    </ScrollBody>
  );

  if (arrangement === 'stacked') {
    const share = SCOPE_SHARE[layerId ? 'layer' : 'wavetable'];
    const scopeHeight = Math.max(height * share, height - CONTROLS_HEIGHT);
    return (
      <View style={styles.upright}>
        <LevelHeader selection={selection} packName={pack.name}>
          {actions}
        </LevelHeader>
        <View style={styles.stage}>
          <Stage {...{ selection, format, scopeHeight }} />
          <Keys />
        </View>
        {inspector}
      </View>
    );
  }

  const wide = arrangement === 'wide';
  const stage = (
    <ScrollView
      bounces={false}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      style={styles.fill}
      contentContainerStyle={[styles.stage, styles.tallStage]}
    >
      <Stage {...{ selection, format, wide }} />
      {wide && <Keys wide />}
    </ScrollView>
  );

  if (!wide) {
    return (
      <View style={styles.fill}>
        <LevelHeader selection={selection} packName={pack.name}>
          {actions}
        </LevelHeader>
        <View style={styles.columns}>
          {stage}
          <View style={styles.sideInspector}>
            {inspector}
            <View style={styles.stage}>
              <Keys />
            </View>
          </View>
        </View>
      </View>
    );
  }

  return (
    <>
      <View style={styles.fill}>
        <Header title={name}>{actions}</Header>
        {stage}
      </View>
      <View style={styles.wideInspector}>
        {layerId ? <LevelHeader selection={selection} packName={pack.name} /> : <Header />}
        {inspector}
      </View>
    </>
  );
}

const useStyles = makeStyles(theme => ({
  fill: { flex: 1 },
  upright: { flex: 1, maxWidth: 720, marginHorizontal: 'auto' },
  columns: { flex: 1, flexDirection: 'row' },
  stage: { gap: space.xs, paddingHorizontal: space.l, paddingBottom: 10 },
  tallStage: { flexGrow: 1, paddingBottom: space.l },
  sideInspector: { width: '46%', marginLeft: -space.l },
  wideInspector: {
    width: '27%',
    minWidth: 300,
    maxWidth: 420,
    borderLeftWidth: 1,
    borderColor: theme.line,
  },
}));
