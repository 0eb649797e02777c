import { Paragraph } from '../../components/Paragraph';
import { usePackView } from '../../hooks/useCatalog';
import { usePackContents } from '../../hooks/usePackContents';
import { planPackFile } from '../../lib/export/packFile';
import { DEVICE_IS_MISSING } from '../../lib/text/labels';
import { RefusalSheet } from '../RefusalSheet';
import type { ScreenProps } from '../routes';
import { Dismiss } from '../useSheet';
import { DeliverySheet } from './DeliverySheet';

export function BackUpPackSheet({ route }: ScreenProps<'BackUpPack'>) {
  const { packId } = route.params;
  const wavetables = usePackContents(packId);
  const view = usePackView(packId);
  if (!view) return <Dismiss />;

  const { pack, device } = view;
  const title = `Back up “${pack.name}”`;
  if (!device) return <RefusalSheet title={title} reason={DEVICE_IS_MISSING} />;

  return (
    <DeliverySheet title={title} plan={planPackFile(pack.name, device, wavetables)}>
      <Paragraph>
        {`One .plywave file holds every layer and modulation${device.builtIn ? '' : ', and the custom device'}. Import it in Plywave on any device to carry on editing.`}
      </Paragraph>
    </DeliverySheet>
  );
}
