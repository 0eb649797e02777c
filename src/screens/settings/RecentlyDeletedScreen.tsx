import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { ArchiveRestore, AudioWaveform, Layers } from '../../components/icons';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useApp } from '../../hooks/useApp';
import { useTrash } from '../../hooks/useTrash';
import { TOMBSTONE_DAYS } from '../../lib/model/limits';
import type { TrashItem } from '../../lib/state/trash';
import { daysLeft } from '../../lib/sync/tombstones';
import { countOf } from '../../lib/text/labels';
import type { ScreenProps } from '../routes';

function TrashRow({ record, wavetables, tombstone }: TrashItem) {
  const { library, ledger, notices, restore } = useApp();
  const days = Math.max(1, daysLeft(ledger, tombstone, library.now()));
  const packName = record.type === 'wavetable' && library.catalog.record(record.packId)?.name;
  const origin = packName ? `From “${packName}”` : 'Wavetable';
  const kind =
    record.type === 'pack' ? `Pack of ${countOf(wavetables.length, 'wavetable')}` : origin;

  function bringBack() {
    restore(record.id);
    notices.show(`Restored “${record.name}”`);
  }

  return (
    <Row
      title={record.name}
      subtitle={`${kind} · ${countOf(days, 'day')} left`}
      icon={record.type === 'pack' ? Layers : AudioWaveform}
      trailing={
        <Button
          once
          kind="plain"
          label={`Restore ${record.name}`}
          title="Restore"
          onPress={bringBack}
        />
      }
    />
  );
}

export function RecentlyDeletedScreen({ navigation }: ScreenProps<'RecentlyDeleted'>) {
  const items = useTrash();
  return (
    <Screen>
      <Header title="Recently Deleted" back={{ to: 'Settings', onPress: navigation.goBack }} />
      {items.length > 0 ? (
        <CardList
          items={items}
          keyOf={item => item.record.id}
          renderRow={item => <TrashRow {...item} />}
        />
      ) : (
        <EmptyState
          icon={ArchiveRestore}
          title="Nothing deleted"
          message={`Deleted packs and wavetables can be restored here for ${TOMBSTONE_DAYS} days.`}
        />
      )}
    </Screen>
  );
}
