import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { space } from '../components/theme';
import { Toast } from '../components/Toast';
import { useApp } from '../hooks/useApp';

/** Clear of a screen's main button. */
const LIFT = 80;

export function Toasts() {
  const { notices, deviceSwitch } = useApp();
  const { notice } = useStore(notices.store);
  const { undoEntry } = useStore(deviceSwitch.store);

  function undoNotice() {
    notices.dismiss();
    notice?.undo?.();
  }

  return (
    <View style={[styles.stack, { bottom: useSafeAreaInsets().bottom + LIFT }]}>
      {notice && (
        <Toast key={notice.message} message={notice.message} onUndo={notice.undo && undoNotice} />
      )}
      {undoEntry && <Toast message="Device changed" onUndo={deviceSwitch.undo} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    left: space.l,
    right: space.l,
    alignItems: 'center',
    gap: space.s,
    pointerEvents: 'box-none',
  },
});
