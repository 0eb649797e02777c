import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Cpu, FileDown, Layers, Plus, Settings, Sparkles } from '../../components/icons';
import { Footer, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { useApp } from '../../hooks/useApp';
import { usePacks } from '../../hooks/usePacks';
import { useSyncCondition } from '../../hooks/useSyncCondition';
import { useUnreadableFiles } from '../../hooks/useUnreadableFiles';
import type { PackView } from '../../lib/state/catalog';
import { countOf } from '../../lib/text/labels';
import type { ScreenProps } from '../routes';
import { SyncIndicator } from '../sync/SyncIndicator';
import { PackRow } from './PackRow';
import { useAddPack } from './useAddPack';

const keyOf = (view: PackView) => view.pack.id;
const renderRow = (view: PackView) => <PackRow view={view} />;

export function PackListScreen({ navigation }: ScreenProps<'Packs'>) {
  const { player, services } = useApp();
  const packs = usePacks();
  const unreadable = useUnreadableFiles();
  const { importFile, pickAndImport, addStarter } = useAddPack();

  useFocusEffect(useCallback(() => player.select(null), [player]));
  // This screen is always mounted, so it receives the files that are opened with the app.
  useEffect(() => services.documents.onOpen(importFile), [services, importFile]);

  return (
    <Screen>
      <Header>
        <IconButton label="Import pack" icon={FileDown} once onPress={pickAndImport} />
        <IconButton label="Devices" icon={Cpu} onPress={() => navigation.navigate('Devices')} />
        <IconButton
          label="Settings"
          icon={Settings}
          onPress={() => navigation.navigate('Settings')}
        />
      </Header>
      <View style={styles.top}>
        <View style={styles.title}>
          <Text chrome role="heading" variant="display">
            Packs
          </Text>
          <SyncIndicator />
        </View>
        {useSyncCondition() === 'otherAccount' && (
          <Banner
            tone="warning"
            message="Another iCloud account is signed in, so sync is paused."
            action="Review"
            onAction={() => navigation.navigate('Sync')}
          />
        )}
        {unreadable.length > 0 && (
          <Banner
            tone="warning"
            message={`${countOf(unreadable.length, 'file')} could not be read.`}
            action="Details"
            onAction={() => navigation.navigate('UnreadableFiles')}
          />
        )}
      </View>
      {packs.length > 0 ? (
        <CardList items={packs} keyOf={keyOf} renderRow={renderRow} />
      ) : (
        <EmptyState
          icon={Layers}
          title="No packs yet"
          message="A pack holds wavetables for one synth. Start your own, or take a dozen apart to see how they work."
        >
          <Button once label="Add starter pack" icon={Sparkles} onPress={addStarter} />
        </EmptyState>
      )}
      <Footer>
        <Button
          kind="primary"
          label="New Pack"
          icon={Plus}
          onPress={() => navigation.navigate('NewPack')}
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.s, paddingHorizontal: space.l, paddingBottom: space.s },
  title: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
