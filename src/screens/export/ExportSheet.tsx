import { useState } from 'react';
import { Card } from '../../components/Card';
import { CheckReport } from '../../components/CheckReport';
import { Plus } from '../../components/icons';
import { Note } from '../../components/Note';
import { Row } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { Select } from '../../components/Select';
import { useApp } from '../../hooks/useApp';
import { useDevices, usePackView } from '../../hooks/useCatalog';
import { useExportCheck } from '../../hooks/useExportCheck';
import { usePackContents } from '../../hooks/usePackContents';
import { planWavs, type WavExport } from '../../lib/export/wavPlan';
import { rulesOf } from '../../lib/model/deviceRules';
import { SAMPLE_RATES, type Device, type Pack, type Wavetable } from '../../lib/model/schema';
import { isMismatched } from '../../lib/state/catalog';
import { DEVICE_IS_MISSING, quotedNames, rateLabel } from '../../lib/text/labels';
import { RefusalSheet } from '../RefusalSheet';
import type { ScreenProps } from '../routes';
import { Dismiss } from '../useSheet';
import { DeliverySheet } from './DeliverySheet';
import { MoreDevices } from './MoreDevices';

const RATE_OPTIONS = SAMPLE_RATES.map(value => ({ value, label: rateLabel(value) }));
const PACK_IS_EMPTY = 'This pack has no wavetables to export. Add one with New Wavetable.';

export function ExportSheet({ route }: ScreenProps<'Export'>) {
  const { packId, wavetableId } = route.params;
  const view = usePackView(packId);
  const wavetables = usePackContents(packId, wavetableId);
  const name = wavetableId ? wavetables[0]?.name : view?.pack.name;
  if (!view || !name) return <Dismiss />;

  const { pack, device } = view;
  const title = `Export “${name}”`;
  if (!device) return <RefusalSheet title={title} reason={DEVICE_IS_MISSING} />;
  if (wavetables.length === 0) return <RefusalSheet title={title} reason={PACK_IS_EMPTY} />;
  return (
    <Options
      key={device.id}
      wholePack={!wavetableId}
      {...{ title, name, pack, device, wavetables }}
    />
  );
}

interface OptionsProps extends Pick<WavExport, 'name' | 'wholePack'> {
  title: string;
  pack: Pack;
  device: Device;
  wavetables: Wavetable[];
}

function Options({ title, pack, device, ...request }: OptionsProps) {
  const { wavetables } = request;
  const { renderer } = useApp().services;
  const [sampleRate, setSampleRate] = useState(device.defaultSampleRate);
  const [moreIds, setMoreIds] = useState<string[] | null>(null);
  const more = useDevices().filter(({ id }) => moreIds?.includes(id));
  const targets = [
    { device, sampleRate },
    ...more.map(other => ({ device: other, sampleRate: other.defaultSampleRate })),
  ];
  const mismatched = wavetables.filter(wavetable => isMismatched(wavetable, pack));
  const { howToLoad } = rulesOf(device);

  return (
    <DeliverySheet title={title} plan={planWavs(renderer, { ...request, targets })}>
      <Select
        label="Sample rate"
        options={RATE_OPTIONS}
        value={sampleRate}
        onChange={setSampleRate}
      />
      <SectionHeader title={`For ${device.name}`} />
      <CheckReport {...useExportCheck(targets[0], wavetables)} />
      {mismatched.length > 0 && (
        <Note>{`Made for another device, and exported in this pack’s format: ${quotedNames(mismatched)}.`}</Note>
      )}
      {howToLoad && <Note>{howToLoad}</Note>}
      {moreIds ? (
        <MoreDevices
          exceptId={device.id}
          wavetables={wavetables}
          ids={moreIds}
          onChange={setMoreIds}
        />
      ) : (
        <Card>
          <Row title="More devices" icon={Plus} tone="accent" onPress={() => setMoreIds([])} />
        </Card>
      )}
    </DeliverySheet>
  );
}
