import { useEffect, useState } from 'react';
import { listTrash } from '../lib/state/trash';
import { useApp } from './useApp';

export function useTrash() {
  const { library } = useApp();
  const [items, setItems] = useState(() => listTrash(library.catalog));
  useEffect(() => library.onChange(() => setItems(listTrash(library.catalog))), [library]);
  return items;
}
