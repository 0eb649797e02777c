import { Card } from '../../components/Card';
import { Note } from '../../components/Note';
import { Paragraph } from '../../components/Paragraph';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { useUnreadableFiles } from '../../hooks/useUnreadableFiles';
import { useSheet } from '../useSheet';

const MOST_LISTED = 20;

const PROBLEMS = {
  damaged: 'Damaged',
  newer: 'From a newer Plywave. Update the app to open it',
  replaced: 'Damaged, and since replaced by a good copy',
};

export function UnreadableFilesSheet() {
  const files = useUnreadableFiles();
  return (
    <Sheet title="Skipped files" onClose={useSheet().close}>
      <Paragraph>Everything else opened as usual, and these files have been kept.</Paragraph>
      <Card>
        {files.slice(0, MOST_LISTED).map(({ name, problem, place }) => (
          <Row key={place + name} title={PROBLEMS[problem]} subtitle={`${place} · ${name}`} />
        ))}
      </Card>
      {files.length > MOST_LISTED && <Note>{`And ${files.length - MOST_LISTED} more`}</Note>}
    </Sheet>
  );
}
