import { useEffect } from 'react';
import {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

/** A style that slides a view up by `distance` points as it appears, unless Reduce Motion is on. */
export function useRise(distance: number) {
  const offset = useSharedValue(useReducedMotion() ? 0 : distance);
  useEffect(() => offset.set(withTiming(0, { duration: 180 })), [offset]);
  return useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
}
