import { useMemo } from 'react';
import { useApp } from '../../hooks/useApp';
import type { IncomingFile } from '../../lib/services';
import { useNav } from '../routes';

/** The ways in which a ready-made pack arrives. Each opens the new pack. */
export function useAddPack() {
  const app = useApp();
  const navigation = useNav();

  return useMemo(() => {
    function open(packId: string) {
      const [home] = navigation.getState().routes;
      navigation.reset({
        index: 1,
        routes: [
          { key: home.key, name: 'Packs' },
          { name: 'Pack', params: { packId } },
        ],
      });
    }

    async function importFile(file: IncomingFile | null) {
      if (!file) return;
      const result = await app.importPack(file);
      if ('packId' in result) open(result.packId);
      else navigation.navigate('ImportFailed', result);
    }

    return {
      importFile,
      addStarter: () => open(app.packs.addStarter()),
      pickAndImport: () =>
        app.services.documents.pickFile().then(importFile, () =>
          navigation.navigate('ImportFailed', {
            cause: 'The file could not be opened. If it is in the cloud, download it first.',
          }),
        ),
    };
  }, [app, navigation]);
}
