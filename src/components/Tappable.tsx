import { createContext, use, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TARGET } from './theme';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** What VoiceOver calls it. */
  label: string;
  onPress?: () => void;
  /** For whatever creates, deletes or exports: a double tap counts as one. */
  once?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** True inside a swiped row, where a browser ends the swipe with a click. */
export const TapsIgnored = createContext(false);

const DOUBLE_TAP_MS = 350;
const DOUBLE_TAP_POINTS = 20;

/** Shared by all, since the second tap often lands on whatever replaced the first one's target. */
let lastGuardedTap: { time: number; x: number; y: number } | null = null;

function isSecondTap(event: GestureResponderEvent | undefined, once?: boolean): boolean {
  const last = lastGuardedTap;
  // A press from the keyboard has no position, and is never a double tap.
  const { pageX: x = NaN, pageY: y = NaN } = event?.nativeEvent ?? {};
  lastGuardedTap = once ? { time: Date.now(), x, y } : null;
  // On a device, the screen transition takes the second tap. A browser has none, but counts clicks.
  const repeatsClick = event !== undefined && 'detail' in event && event.detail === 2;
  if (!(once || repeatsClick) || !last || Date.now() - last.time > DOUBLE_TAP_MS) return false;
  return Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP_POINTS;
}

/** The base of all that is tapped: labelled, thumb-sized, and visibly pressed. */
export function Tappable({ label, onPress, once, disabled, style, ...rest }: TappableProps) {
  const ignored = use(TapsIgnored);
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={event => {
        if (!ignored && !isSecondTap(event, once)) onPress?.();
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.38 },
});
