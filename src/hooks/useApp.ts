import { createContext, use } from 'react';
import type { AppModel } from '../lib/state/app';

export const AppContext = createContext<AppModel | null>(null);

export function useApp(): AppModel {
  const app = use(AppContext);
  if (!app) throw new Error('useApp needs an AppContext above it');
  return app;
}
