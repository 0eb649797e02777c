import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FolderDown, Share, TriangleAlert } from '../../components/icons';
import { Note } from '../../components/Note';
import { ProgressBar } from '../../components/ProgressBar';
import { Sheet } from '../../components/Sheet';
import { useDelivery } from '../../hooks/useDelivery';
import { EXPORT_FAILED, type FilePlan } from '../../lib/export/deliver';
import { useSheet } from '../useSheet';

interface Props {
  title: string;
  plan: FilePlan;
  children: ReactNode;
}

/** A sheet that ends in Share and Save to Files, with progress and Cancel while it works. */
export function DeliverySheet({ title, plan, children }: Props) {
  const { close } = useSheet();
  const { progress, failed, start, cancel } = useDelivery(plan, close);

  const footer =
    progress === null ? (
      <>
        {failed && (
          <Note tone="danger" icon={TriangleAlert}>
            {EXPORT_FAILED}
          </Note>
        )}
        <ButtonRow>
          <Button once label="Share" icon={Share} onPress={() => start('share')} />
          <Button
            once
            kind="primary"
            label="Save to Files"
            icon={FolderDown}
            onPress={() => start('files')}
          />
        </ButtonRow>
      </>
    ) : (
      <>
        <Note>{`Exporting… ${Math.round(100 * progress)}%`}</Note>
        <ProgressBar label="Export progress" share={progress} />
        <Button once label="Cancel" onPress={cancel} />
      </>
    );

  return (
    <Sheet title={title} onClose={close} holdsWork={progress !== null} footer={footer}>
      {children}
    </Sheet>
  );
}
