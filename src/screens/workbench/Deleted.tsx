import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { ArchiveRestore } from '../../components/icons';
import { useApp } from '../../hooks/useApp';
import { TOMBSTONE_DAYS } from '../../lib/model/limits';

interface Props extends Pick<ComponentProps<typeof Header>, 'back'> {
  id: string;
  noun: 'pack' | 'wavetable';
}

/** Takes the place of something that was deleted while open, here or on another device. */
export function Deleted({ id, noun, back }: Props) {
  const { restore } = useApp();
  return (
    <View style={styles.fill}>
      <Header back={back} />
      <EmptyState
        icon={ArchiveRestore}
        title={`This ${noun} was deleted`}
        message={`It stays in Recently Deleted for ${TOMBSTONE_DAYS} days.`}
      >
        <Button once label="Restore" onPress={() => restore(id)} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
