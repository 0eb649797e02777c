import { useWindowDimensions } from 'react-native';

const WIDE_FROM = { width: 900, height: 600 };
const SIDEWAYS_FROM_WIDTH = 560;

/**
 * `stacked`: the waveform above the inspector. `sideways`: beside it, as on a phone on its side.
 * `wide`: between the pack's list and the inspector, with every view open.
 */
export type Arrangement = 'stacked' | 'sideways' | 'wide';

export function useArrangement(): Arrangement {
  const { width, height } = useWindowDimensions();
  if (width >= WIDE_FROM.width && height >= WIDE_FROM.height) return 'wide';
  return width >= SIDEWAYS_FROM_WIDTH && width > height ? 'sideways' : 'stacked';
}
