import { NameSheet } from '../../components/NameSheet';
import { useApp } from '../../hooks/useApp';
import { usePackView } from '../../hooks/useCatalog';
import { PACK_IS_FULL } from '../../lib/state/wavetableActions';
import type { ScreenProps } from '../routes';
import { Dismiss, useSheet } from '../useSheet';
import { useSelect } from '../workbench/useSelect';

export function NewWavetableSheet({ route }: ScreenProps<'NewWavetable'>) {
  const { packId } = route.params;
  const { wavetables, notices } = useApp();
  const { close, whileOpen } = useSheet();
  const select = useSelect();
  if (!usePackView(packId)) return <Dismiss />;

  function save(name: string) {
    const [wavetableId] = wavetables.add(packId, [{ name }]);
    if (!wavetableId) notices.show(PACK_IS_FULL);
    select({ packId, wavetableId });
  }

  return <NameSheet title="New Wavetable" onSave={whileOpen(save)} onClose={close} />;
}
