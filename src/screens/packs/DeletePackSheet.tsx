import { Confirm } from '../../components/Confirm';
import { useApp } from '../../hooks/useApp';
import { usePackView } from '../../hooks/useCatalog';
import { TOMBSTONE_DAYS } from '../../lib/model/limits';
import { countOf } from '../../lib/text/labels';
import type { ScreenProps } from '../routes';
import { Dismiss, useSheet } from '../useSheet';

export function DeletePackSheet({ navigation, route }: ScreenProps<'DeletePack'>) {
  const { packId } = route.params;
  const { packs } = useApp();
  const { close, whileOpen } = useSheet();
  const view = usePackView(packId);
  if (!view) return <Dismiss />;

  const count = view.entries.length;
  const subject = count ? `The pack and its ${countOf(count, 'wavetable')}` : 'The pack';
  return (
    <Confirm
      title={`Delete “${view.pack.name}”?`}
      message={`${subject} can be restored for ${TOMBSTONE_DAYS} days from Recently Deleted, in Settings.`}
      confirmLabel="Delete"
      onConfirm={whileOpen(() => {
        navigation.popToTop();
        packs.remove(packId);
      })}
      onCancel={close}
    />
  );
}
