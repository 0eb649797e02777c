import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Header } from '../../components/Header';
import { Dices } from '../../components/icons';
import { Note } from '../../components/Note';
import { Footer, Screen, ScrollBody } from '../../components/Screen';
import { space } from '../../components/theme';
import { useSize } from '../../components/useSize';
import { useApp } from '../../hooks/useApp';
import { usePackView, useWavetable } from '../../hooks/useCatalog';
import { useVariations } from '../../hooks/useVariations';
import { withSuffix } from '../../lib/model/names';
import type { Design, Wavetable } from '../../lib/model/schema';
import type { PackView } from '../../lib/state/catalog';
import { PACK_IS_FULL } from '../../lib/state/wavetableActions';
import type { ScreenProps } from '../routes';
import { Dismiss, useSheet } from '../useSheet';
import { MutedHint } from '../workbench/MutedHint';
import { VariationTile } from './VariationTile';

const FOUR_COLUMNS_FROM_WIDTH = 500;

export function VariationsScreen({ route }: ScreenProps<'Variations'>) {
  const source = useWavetable(route.params.wavetableId);
  const view = usePackView(source?.packId ?? '');
  return source && view ? <Variations source={source} view={view} /> : <Dismiss />;
}

function Variations({ source, view }: { source: Wavetable; view: PackView }) {
  const { pack, format } = view;
  const { wavetables, notices, player } = useApp();
  const { close } = useSheet();
  const { variations, rolling, rollAgain } = useVariations({ design: source, format });
  const [kept, setKept] = useState<Design[]>([]);
  const unkept = variations.filter(variation => !kept.includes(variation));
  const [{ width }, onLayout] = useSize();
  const columns = width >= FOUR_COLUMNS_FROM_WIDTH ? 4 : 3;
  useEffect(() => player.stop, [player]);

  function keep(designs: Design[]) {
    const name = withSuffix(source.name, ' variation');
    const drafts = designs.map(design => ({ ...design, name }));
    if (wavetables.add(pack.id, drafts).length > 0) setKept([...kept, ...designs]);
    else notices.show(PACK_IS_FULL);
  }

  function roll() {
    player.stop();
    rollAgain();
  }

  return (
    <Screen>
      <Header title="Variations" back={{ to: source.name, onPress: close }} />
      <ScrollBody>
        <Note>From subtle to wild. Tap one to hear it.</Note>
        <View onLayout={onLayout} aria-busy={rolling} style={styles.grid}>
          {width > 0 &&
            variations.map((design, index) => (
              <VariationTile
                key={index}
                number={index + 1}
                design={design}
                format={format}
                width={Math.floor((width + space.s) / columns - space.s)}
                kept={kept.includes(design)}
                onKeep={() => keep([design])}
              />
            ))}
        </View>
      </ScrollBody>
      <Footer>
        <MutedHint />
        {kept.length > 0 && <Note>{`${kept.length} kept in “${pack.name}”`}</Note>}
        <ButtonRow>
          <Button
            once
            label="Keep all"
            disabled={rolling || unkept.length === 0}
            onPress={() => keep(unkept)}
          />
          <Button once kind="primary" label="Roll again" icon={Dices} onPress={roll} />
        </ButtonRow>
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
});
