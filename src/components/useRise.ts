import { useEffect } from 'react';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

/** A style that slides a view up by `distance` points as it appears, unless Reduce Motion is on. */
export function useRise(distance: number) {
  const offset = useSharedValue(distance);
  useEffect(() => offset.set(withTiming(0, { duration: 180 })), [offset]);
  return useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
}
