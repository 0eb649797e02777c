import type { ReactNode } from 'react';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Paragraph } from './Paragraph';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): void;
  onCancel(): void;
  children?: ReactNode;
}

/** The one dialog that asks before something is deleted or discarded. */
export function Confirm({ title, message, confirmLabel, onConfirm, onCancel, children }: Props) {
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <ButtonRow>
          <Button once label="Cancel" onPress={onCancel} />
          <Button once kind="danger" label={confirmLabel} onPress={onConfirm} />
        </ButtonRow>
      }
    >
      <Paragraph>{message}</Paragraph>
      {children}
    </Sheet>
  );
}
