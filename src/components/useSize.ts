import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../lib/drawing/trace';

/** A view's size, zero until first laid out, and the `onLayout` that measures it. */
export function useSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState({ width: 0, height: 0 });
  return [
    size,
    ({ nativeEvent: { layout } }) => {
      // A covered screen reports no size in a browser, and should come back as it was.
      if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
    },
  ];
}
