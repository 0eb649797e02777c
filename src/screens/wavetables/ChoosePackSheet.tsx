import { Card } from '../../components/Card';
import { Paragraph } from '../../components/Paragraph';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { useApp } from '../../hooks/useApp';
import { useWavetable } from '../../hooks/useCatalog';
import { usePacks } from '../../hooks/usePacks';
import type { Pack } from '../../lib/model/schema';
import { PACK_IS_FULL, roomIn } from '../../lib/state/wavetableActions';
import { countOf, WAITING_FOR_DEVICE } from '../../lib/text/labels';
import type { ScreenProps } from '../routes';
import { Dismiss, useSheet } from '../useSheet';

const WORDS = {
  copy: { title: 'Copy to pack', done: 'Copied' },
  move: { title: 'Move to pack', done: 'Moved' },
};

export function ChoosePackSheet({ route }: ScreenProps<'ChoosePack'>) {
  const { wavetableId, action } = route.params;
  const { wavetables, notices } = useApp();
  const { close, closing } = useSheet();
  const wavetable = useWavetable(wavetableId);
  const others = usePacks().filter(({ pack }) => pack.id !== wavetable?.packId);
  if (!wavetable) return <Dismiss />;

  const choose = closing((pack: Pack) => {
    const done = wavetables[action](wavetableId, pack.id);
    notices.show(done ? `${WORDS[action].done} to “${pack.name}”` : PACK_IS_FULL);
  });

  return (
    <Sheet title={WORDS[action].title} onClose={close}>
      {others.length === 0 && (
        <Paragraph>
          There is no other pack yet. Make one with New Pack, on the first screen.
        </Paragraph>
      )}
      <Card>
        {others.map(view => (
          <Row
            key={view.pack.id}
            title={view.pack.name}
            subtitle={`${view.device?.name ?? WAITING_FOR_DEVICE} · ${countOf(view.entries.length, 'wavetable')}`}
            detail={roomIn(view) === 0 ? PACK_IS_FULL : undefined}
            disabled={roomIn(view) === 0}
            once
            onPress={() => choose(view.pack)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
