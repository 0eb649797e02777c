import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

/** How far into a pack the user is. Each id needs those before it. */
export type Selection = {
  packId: string;
  wavetableId?: string;
  layerId?: string;
  modulationId?: string;
};

export type Routes = {
  Packs: undefined;
  Pack: Selection;
  Variations: { wavetableId: string };
  Devices: undefined;
  DeviceForm: { deviceId: string; duplicate: boolean };
  Settings: undefined;
  RecentlyDeleted: undefined;

  NewPack: undefined;
  PackMenu: { packId: string };
  DeletePack: { packId: string };
  BackUpPack: { packId: string };
  ImportFailed: { fileName?: string; cause: string };
  Rename: { id: string };
  NewWavetable: { packId: string };
  WavetableMenu: { wavetableId: string };
  ChoosePack: { wavetableId: string; action: 'copy' | 'move' };
  Export: { packId: string; wavetableId?: string };
  DeviceSwitch: { packId: string };
  DeviceMenu: { deviceId: string };
  DeleteDevice: { deviceId: string };
  Sync: undefined;
  UnreadableFiles: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const useNav = () => useNavigation<NativeStackNavigationProp<Routes>>();
