import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Services } from '../lib/services';
import { openApp, type AppModel } from '../lib/state/app';

/** Opens the stored library, and tells it when the app comes and goes. */
export function useOpenedApp(services: Services) {
  const [attempt, setAttempt] = useState(0);
  const [app, setApp] = useState<AppModel | 'opening' | 'failed'>('opening');

  useEffect(() => {
    const opening = openApp(services).catch(() => 'failed' as const);
    void opening.then(setApp);
    return () => void opening.then(opened => opened !== 'failed' && opened.close());
  }, [services, attempt]);

  useEffect(() => {
    if (typeof app === 'string') return;
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') app.enterForeground();
      else if (state === 'background') app.enterBackground();
      // The app switcher can end an inactive app without it ever reaching the background.
      else app.saver.saveSoon();
    });
    return () => subscription.remove();
  }, [app]);

  return {
    app,
    retry() {
      setApp('opening');
      setAttempt(attempt + 1);
    },
  };
}
