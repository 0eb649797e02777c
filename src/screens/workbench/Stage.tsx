import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '../../components/IconButton';
import { KeyboardMusic } from '../../components/icons';
import { Segmented } from '../../components/Segmented';
import { space } from '../../components/theme';
import { useApp } from '../../hooks/useApp';
import type { Format } from '../../lib/model/schema';
import { VIEW_TABS } from '../../lib/state/editorView';
import type { Selection } from '../routes';
import { Picture } from './Picture';
import { StepControl } from './StepControl';
import { Transport } from './Transport';

interface Props {
  selection: Selection;
  format: Format;
  /** Shows every view at once. */
  wide?: boolean;
  /** Without it, the picture takes whatever height is left. */
  scopeHeight?: number;
}

/** What is seen and heard: the pictures, the step slider and the transport. */
export function Stage({ selection, format, wide, scopeHeight }: Props) {
  const { editorView } = useApp();
  const { tab, keyboardOpen } = useStore(editorView);
  const subject = { selection, format };
  const fixedHeight = scopeHeight && { height: scopeHeight * (keyboardOpen ? 0.7 : 1) };

  return (
    <>
      {!wide && (
        <View style={styles.row}>
          <Segmented
            label="View"
            options={VIEW_TABS}
            value={tab}
            labelOf={String}
            onChange={chosen => editorView.setState({ tab: chosen })}
            style={styles.tabs}
          />
          <IconButton
            label="Keyboard"
            icon={KeyboardMusic}
            tone="dim"
            on={keyboardOpen}
            onPress={() => editorView.setState({ keyboardOpen: !keyboardOpen })}
          />
        </View>
      )}
      <View style={fixedHeight || styles.main}>
        <Picture kind={wide ? 'Wave' : tab} {...subject} />
      </View>
      <StepControl format={format} />
      {wide && (
        <View style={[styles.row, styles.lower]}>
          <Picture kind="Table" {...subject} />
          <Picture kind="Spectrum" {...subject} />
        </View>
      )}
      <Transport />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.s, paddingBottom: space.xs },
  tabs: { flex: 1 },
  main: { flex: 3, minHeight: 88 },
  lower: { flex: 2, minHeight: 110, maxHeight: 320 },
});
