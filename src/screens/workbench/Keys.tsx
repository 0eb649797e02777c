import { useStore } from 'zustand';
import { Keyboard } from '../../components/Keyboard';
import { useApp } from '../../hooks/useApp';
import { usePlayer } from '../../hooks/usePlayer';

/** The keyboard. Unless the layout is wide, it shows only while unfolded. */
export function Keys({ wide }: { wide?: boolean }) {
  const { player, editorView } = useApp();
  const open = useStore(editorView, view => view.keyboardOpen);
  const sounding = usePlayer(state => (state.mode === 'stopped' ? null : state.note));
  if (!wide && !open) return null;
  return (
    <Keyboard
      sounding={sounding}
      height={wide ? 104 : 88}
      onPress={player.pressKey}
      onRelease={player.releaseKey}
    />
  );
}
