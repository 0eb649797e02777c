import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Plus, Search, Share, X } from '../../components/icons';
import { Note } from '../../components/Note';
import { Footer } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Input } from '../../components/TextField';
import { space } from '../../components/theme';
import { searchByName } from '../../lib/model/names';
import type { Entry, PackView } from '../../lib/state/catalog';
import { PACK_IS_FULL, roomIn } from '../../lib/state/wavetableActions';
import { useNav } from '../routes';
import { DeviceHeader } from './DeviceHeader';
import { MutedHint } from './MutedHint';
import { WavetableRow } from './WavetableRow';

const keyOf = ({ id }: Entry) => id;

interface Props {
  view: PackView;
  selectedId?: string;
  whenEmpty?: ReactElement;
}

/** Pack Detail: the pack's device and its wavetables. */
export const PackPane = memo(function PackPane({ view, selectedId, whenEmpty }: Props) {
  const { pack, format, entries } = view;
  const packId = pack.id;
  const navigation = useNav();
  const [query, setQuery] = useState<string | null>(null);
  const found = useMemo(() => searchByName(entries, query ?? ''), [entries, query]);
  const full = roomIn(view) === 0;

  const renderRow = useCallback(
    (entry: Entry) => (
      <WavetableRow {...entry} pack={pack} format={format} selected={entry.id === selectedId} />
    ),
    [pack, format, selectedId],
  );

  const top = (
    <View style={styles.top}>
      {query === null && <DeviceHeader view={view} />}
      <SectionHeader
        title="Wavetables"
        detail={found === entries ? `${entries.length}` : `${found.length} of ${entries.length}`}
      />
    </View>
  );
  const empty =
    entries.length === 0 ? (
      whenEmpty
    ) : (
      <EmptyState icon={Search} title="No matches" message="Try fewer or other letters." />
    );

  return (
    <>
      <Header title={pack.name} back={{ to: 'Packs', onPress: navigation.popToTop }}>
        {query === null ? (
          <IconButton label="Search" icon={Search} onPress={() => setQuery('')} />
        ) : (
          <IconButton label="End search" icon={X} onPress={() => setQuery(null)} />
        )}
        <IconButton
          label="Export Pack"
          icon={Share}
          onPress={() => navigation.navigate('Export', { packId })}
        />
      </Header>
      {query !== null && (
        <Input
          label="Search this pack"
          placeholder="Search this pack"
          autoFocus
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
      )}
      <CardList items={found} {...{ keyOf, renderRow, top, empty }} />
      <Footer>
        {selectedId === undefined && <MutedHint />}
        {full && <Note>{PACK_IS_FULL}</Note>}
        <Button
          kind="primary"
          label="New Wavetable"
          icon={Plus}
          disabled={full}
          onPress={() => navigation.navigate('NewWavetable', { packId })}
        />
      </Footer>
    </>
  );
});

const styles = StyleSheet.create({
  top: { gap: space.xs, paddingBottom: space.s },
  search: { marginHorizontal: space.l, marginBottom: space.xs },
});
