import { SpectrumView } from '../../components/scope/SpectrumView';
import { TableView } from '../../components/scope/TableView';
import { WaveView } from '../../components/scope/WaveView';
import { useApp } from '../../hooks/useApp';
import { useStep, useTablePeak } from '../../hooks/usePlayer';
import type { Format } from '../../lib/model/schema';
import type { VIEW_TABS } from '../../lib/state/editorView';
import type { Selection } from '../routes';
import { useSelected } from './useSelected';

interface Props {
  kind: (typeof VIEW_TABS)[number];
  selection: Selection;
  format: Format;
}

/** One view of the open wavetable, following every edit and step. */
export function Picture({ kind, selection, format }: Props) {
  const { player } = useApp();
  const design = useSelected(selection).wavetable;
  const step = useStep(format);
  const tablePeak = useTablePeak();
  if (!design) return null;

  const shown = { design, format, step };
  if (kind === 'Table') return <TableView {...shown} onStep={player.setStep} />;
  if (kind === 'Spectrum') return <SpectrumView {...shown} tablePeak={tablePeak} />;
  return <WaveView {...shown} tablePeak={tablePeak} layerId={selection.layerId} />;
}
