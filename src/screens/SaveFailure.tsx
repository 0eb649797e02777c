import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Banner } from '../components/Banner';
import { COLUMN_WIDTH, space } from '../components/theme';
import { useApp } from '../hooks/useApp';

/** Stands below every screen for as long as a change is not on disk. */
export function SaveFailure() {
  const { saver, settings } = useApp();
  const { bottom } = useSafeAreaInsets();
  const recordsFailed = useStore(saver.store, state => state.failed);
  const settingsFailed = useStore(settings.store, state => state.saveFailed);
  if (!recordsFailed && !settingsFailed) return null;

  return (
    <View style={[styles.bar, { paddingBottom: bottom + space.s }]}>
      <Banner
        tone="danger"
        message="Changes are not saved yet. Storage may be full. Plywave keeps trying while it is open."
        action="Retry"
        onAction={() => {
          saver.saveSoon();
          settings.save();
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', paddingHorizontal: space.l },
});
