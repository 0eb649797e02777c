import { Button } from '../components/Button';
import { Paragraph } from '../components/Paragraph';
import { Sheet } from '../components/Sheet';
import { useSheet } from './useSheet';

/** Says why something cannot be done. */
export function RefusalSheet({ title, reason }: { title: string; reason: string }) {
  const { close } = useSheet();
  return (
    <Sheet title={title} onClose={close} footer={<Button label="OK" onPress={close} />}>
      <Paragraph>{reason}</Paragraph>
    </Sheet>
  );
}
