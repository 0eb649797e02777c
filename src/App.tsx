import { ActivityIndicator, StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Button } from './components/Button';
import { EmptyState } from './components/EmptyState';
import { TriangleAlert } from './components/icons';
import { Screen } from './components/Screen';
import { useTheme } from './components/theme';
import { AppContext } from './hooks/useApp';
import { useOpenedApp } from './hooks/useOpenedApp';
import type { Services } from './lib/services';
import { Navigator } from './screens/Navigator';
import { SaveFailure } from './screens/SaveFailure';

function Content({ services }: { services: Services }) {
  const theme = useTheme();
  const { app, retry } = useOpenedApp(services);
  if (typeof app === 'object') {
    return (
      <AppContext value={app}>
        <Navigator />
        <SaveFailure />
      </AppContext>
    );
  }
  return (
    <Screen>
      {app === 'opening' ? (
        <ActivityIndicator aria-label="Opening your packs" color={theme.dim} style={styles.fill} />
      ) : (
        <EmptyState
          icon={TriangleAlert}
          title="Your packs could not be opened"
          message="Storage on this device is unavailable. Nothing has been changed."
        >
          <Button kind="primary" label="Try again" onPress={retry} />
        </EmptyState>
      )}
    </Screen>
  );
}

export function App({ services }: { services: Services }) {
  const theme = useTheme();
  return (
    <GestureHandlerRootView style={[styles.fill, { backgroundColor: theme.background }]}>
      <SafeAreaProvider>
        <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
        <Content services={services} />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
