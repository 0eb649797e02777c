import { useState, type ReactNode } from 'react';
import { nameSchema } from '../lib/model/names';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

interface Props {
  title: string;
  initialName?: string;
  onSave(name: string): void;
  onClose(): void;
  /** Further fields. */
  children?: ReactNode;
}

export function NameSheet({ title, initialName = '', onSave, onClose, children }: Props) {
  const [typed, setTyped] = useState(initialName);
  const [submitted, setSubmitted] = useState(false);
  const name = nameSchema.safeParse(typed);

  function submit() {
    setSubmitted(true);
    if (name.success) onSave(name.data);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      focusesField
      holdsWork={typed !== initialName}
      footer={<Button once kind="primary" label="Save" onPress={submit} />}
    >
      <TextField
        label="Name"
        autoFocus
        selectTextOnFocus={initialName !== ''}
        autoCapitalize="words"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        error={submitted || typed.trim() ? name.error?.issues[0].message : undefined}
      />
      {children}
    </Sheet>
  );
}
