import { VolumeX } from '../../components/icons';
import { Note } from '../../components/Note';
import { usePlayer } from '../../hooks/usePlayer';

export function MutedHint() {
  if (!usePlayer(state => state.muted && state.mode !== 'stopped')) return null;
  return (
    <Note tone="warning" icon={VolumeX}>
      Turn on sound to preview
    </Note>
  );
}
