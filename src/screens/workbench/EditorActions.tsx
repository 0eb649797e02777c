import { IconButton } from '../../components/IconButton';
import { Redo, Share, Undo } from '../../components/icons';
import { useApp } from '../../hooks/useApp';
import { useCatalog } from '../../hooks/useCatalog';
import { useNav } from '../routes';

export function EditorActions({ packId, wavetableId }: { packId: string; wavetableId: string }) {
  const { history } = useApp();
  const navigation = useNav();
  const canUndo = useCatalog(() => history.can('undo', wavetableId));
  const canRedo = useCatalog(() => history.can('redo', wavetableId));
  return (
    <>
      <IconButton
        label="Undo edit"
        icon={Undo}
        disabled={!canUndo}
        onPress={() => history.travel('undo', wavetableId)}
      />
      <IconButton
        label="Redo edit"
        icon={Redo}
        disabled={!canRedo}
        onPress={() => history.travel('redo', wavetableId)}
      />
      <IconButton
        label="Export"
        icon={Share}
        onPress={() => navigation.navigate('Export', { packId, wavetableId })}
      />
    </>
  );
}
