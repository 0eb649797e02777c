import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Note } from '../../components/Note';
import { Paragraph } from '../../components/Paragraph';
import { Sheet } from '../../components/Sheet';
import { useApp } from '../../hooks/useApp';
import { useSyncCondition } from '../../hooks/useSyncCondition';
import { useSheet } from '../useSheet';
import { lastSyncedText, SYNC_WORDING } from './wording';

function Actions() {
  const { sync } = useApp();
  const { close, closing } = useSheet();
  switch (useSyncCondition()) {
    case 'switchedOff':
      return (
        <Button once kind="primary" label="Turn on sync" onPress={() => sync.setEnabled(true)} />
      );
    case 'otherAccount':
      return (
        <>
          <Button
            once
            kind="primary"
            label="Merge with this account"
            onPress={closing(sync.mergeWithAccount)}
          />
          <Button once label="Keep sync off" onPress={closing(() => sync.setEnabled(false))} />
        </>
      );
    case 'failed':
    case 'storageFull':
      return <Button kind="primary" label="Try again" onPress={sync.syncNow} />;
    default:
      return <Button label="OK" onPress={close} />;
  }
}

export function SyncSheet() {
  const { close } = useSheet();
  const { status, guidance } = SYNC_WORDING[useSyncCondition()];
  const lastSyncedAt = useStore(useApp().settings.store, state => state.lastSyncedAt);
  return (
    <Sheet title={status} onClose={close} footer={<Actions />}>
      <Paragraph>{guidance}</Paragraph>
      <Note>{lastSyncedText(lastSyncedAt)}</Note>
    </Sheet>
  );
}
