import { DefaultTheme, NavigationContainer, useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../components/theme';
import { DeleteDeviceSheet } from './devices/DeleteDeviceSheet';
import { DeviceFormScreen } from './devices/DeviceFormScreen';
import { DeviceMenuSheet } from './devices/DeviceMenuSheet';
import { DevicesScreen } from './devices/DevicesScreen';
import { DeviceSwitchSheet } from './devices/DeviceSwitchSheet';
import { BackUpPackSheet } from './export/BackUpPackSheet';
import { ExportSheet } from './export/ExportSheet';
import { DeletePackSheet } from './packs/DeletePackSheet';
import { ImportFailedSheet } from './packs/ImportFailedSheet';
import { NewPackSheet } from './packs/NewPackSheet';
import { PackListScreen } from './packs/PackListScreen';
import { PackMenuSheet } from './packs/PackMenuSheet';
import { RenameSheet } from './RenameSheet';
import type { Routes } from './routes';
import { RecentlyDeletedScreen } from './settings/RecentlyDeletedScreen';
import { SettingsScreen } from './settings/SettingsScreen';
import { UnreadableFilesSheet } from './settings/UnreadableFilesSheet';
import { SyncSheet } from './sync/SyncSheet';
import { Toasts } from './Toasts';
import { ChoosePackSheet } from './wavetables/ChoosePackSheet';
import { NewWavetableSheet } from './wavetables/NewWavetableSheet';
import { VariationsScreen } from './wavetables/VariationsScreen';
import { WavetableMenuSheet } from './wavetables/WavetableMenuSheet';
import { WorkbenchScreen } from './workbench/WorkbenchScreen';

const Stack = createNativeStackNavigator<Routes>();

/** Keeps the Tab key out of a screen that lies under a sheet. */
function FocusFence({ children }: { children: ReactNode }) {
  return (
    <View {...{ inert: !useIsFocused() }} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

export function Navigator() {
  const theme = useTheme();
  const colors = { ...DefaultTheme.colors, background: theme.background };
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, dark: theme.isDark, colors }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: useReducedMotion() ? 'fade' : 'default',
          // Going back from anywhere but the edge would take drags away from the sliders.
          fullScreenGestureEnabled: false,
        }}
        layout={({ children, state, descriptors }) => (
          <>
            {children}
            {/* A toast would cover a sheet's field or buttons. */}
            {!descriptors[state.routes[state.index].key].options.presentation && <Toasts />}
          </>
        )}
        screenLayout={({ children }) => <FocusFence>{children}</FocusFence>}
      >
        <Stack.Screen name="Packs" component={PackListScreen} />
        <Stack.Screen name="Pack" component={WorkbenchScreen} />
        <Stack.Screen name="Variations" component={VariationsScreen} />
        <Stack.Screen name="Devices" component={DevicesScreen} />
        <Stack.Screen name="DeviceForm" component={DeviceFormScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />

        <Stack.Group screenOptions={{ presentation: 'transparentModal', animation: 'fade' }}>
          <Stack.Screen name="NewPack" component={NewPackSheet} />
          <Stack.Screen name="PackMenu" component={PackMenuSheet} />
          <Stack.Screen name="DeletePack" component={DeletePackSheet} />
          <Stack.Screen name="BackUpPack" component={BackUpPackSheet} />
          <Stack.Screen name="ImportFailed" component={ImportFailedSheet} />
          <Stack.Screen name="Rename" component={RenameSheet} />
          <Stack.Screen name="NewWavetable" component={NewWavetableSheet} />
          <Stack.Screen name="WavetableMenu" component={WavetableMenuSheet} />
          <Stack.Screen name="ChoosePack" component={ChoosePackSheet} />
          <Stack.Screen name="Export" component={ExportSheet} />
          <Stack.Screen name="DeviceSwitch" component={DeviceSwitchSheet} />
          <Stack.Screen name="DeviceMenu" component={DeviceMenuSheet} />
          <Stack.Screen name="DeleteDevice" component={DeleteDeviceSheet} />
          <Stack.Screen name="Sync" component={SyncSheet} />
          <Stack.Screen name="UnreadableFiles" component={UnreadableFilesSheet} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
