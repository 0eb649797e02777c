import { RefusalSheet } from '../RefusalSheet';
import type { ScreenProps } from '../routes';

export function ImportFailedSheet({ route }: ScreenProps<'ImportFailed'>) {
  const { fileName, cause } = route.params;
  return (
    <RefusalSheet
      title={`Can’t import ${fileName ? `“${fileName}”` : 'this file'}`}
      reason={`${cause} Your packs are unchanged.`}
    />
  );
}
