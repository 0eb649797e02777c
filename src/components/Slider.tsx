import { memo } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Range } from '../lib/model/limits';
import { snap, type Unit } from '../lib/text/units';
import { onKey } from './onKey';
import { makeStyles, TARGET } from './theme';
import { useScrub } from './useScrub';
import { useSize } from './useSize';

const THUMB = 22;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface SliderProps {
  label: string;
  value: number;
  range: Range;
  unit: Unit;
  color: string;
  /** Gives each doubling the same length of track. */
  logarithmic?: boolean;
  disabled?: boolean;
  onChange(value: number): void;
  onDragChange?(dragging: boolean): void;
}

function shareAt(x: number, width: number) {
  'worklet';
  return Math.min(1, Math.max(0, (x - THUMB / 2) / Math.max(1, width - THUMB)));
}

export function Slider(props: SliderProps) {
  const { label, value, range, unit, color, logarithmic, disabled, onChange, onDragChange } = props;
  const { min, max } = range;
  const [{ width }, onLayout] = useSize();
  const toTrack = logarithmic ? Math.log : Number;
  const fromTrack = logarithmic ? Math.exp : Number;
  const span = toTrack(max) - toTrack(min);

  const moveTo = (wanted: number) => {
    if (!disabled) onChange(snap(wanted, unit, range));
  };
  const nudge = (notches: number) => () => moveTo(value + notches * unit.step);
  const notchesPerSwipe = unit.whole ? 1 : Math.min(15, Math.ceil((max - min) / unit.step / 20));
  const scrub = useScrub({
    onMove: x => moveTo(fromTrack(toTrack(min) + span * shareAt(x, width))),
    onDragChange,
  });

  return (
    <View
      accessible
      // iOS gives the adjustable trait for this role only, and not for role="slider".
      accessibilityRole="adjustable"
      aria-label={label}
      // In notches, because iOS takes whole numbers only.
      aria-valuemin={Math.round(min / unit.step)}
      aria-valuemax={Math.round(max / unit.step)}
      aria-valuenow={Math.round(value / unit.step)}
      aria-valuetext={unit.format(value)}
      aria-disabled={disabled}
      tabIndex={disabled ? -1 : 0}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        nudge((nativeEvent.actionName === 'increment' ? 1 : -1) * notchesPerSwipe)()
      }
      {...onKey({
        ArrowRight: nudge(1),
        ArrowUp: nudge(1),
        ArrowLeft: nudge(-1),
        ArrowDown: nudge(-1),
        PageUp: nudge(10),
        PageDown: nudge(-10),
        Home: () => moveTo(min),
        End: () => moveTo(max),
      })}
      onLayout={onLayout}
      style={useStyles().slider}
    >
      <Track
        share={useShare(span === 0 ? 0 : (toTrack(value) - toTrack(min)) / span)}
        origin={min < 0 ? 0.5 : 0}
        {...{ width, color, disabled, scrub }}
      />
    </View>
  );
}

const useShare = (share: number) => useDerivedValue(() => share);

interface TrackProps extends Pick<SliderProps, 'color' | 'disabled'> {
  /** The value's place, and the place from which the fill grows, both 0…1. */
  share: DerivedValue<number>;
  origin: number;
  width: number;
  scrub: ReturnType<typeof useScrub>;
}

/** Follows the finger on the UI thread, and is not rendered again when the value changes. */
const Track = memo(function Track({ share, origin, width, color, disabled, scrub }: TrackProps) {
  const styles = useStyles();
  const finger = useSharedValue<number | null>(null);
  const { tap, move, end } = scrub;

  const follow = ({ x }: { x: number }) => {
    'worklet';
    finger.set(shareAt(x, width));
    scheduleOnRN(move, x, 0);
  };
  const gesture = useCompetingGestures(
    usePanGesture({
      enabled: !disabled,
      // A mostly vertical move is left to the scroll view.
      activeOffsetX: [-4, 4],
      failOffsetY: [-10, 10],
      onActivate: follow,
      onUpdate: follow,
      onFinalize: () => {
        finger.set(null);
        scheduleOnRN(end);
      },
    }),
    useTapGesture({ enabled: !disabled, onActivate: ({ x }) => scheduleOnRN(tap, x, 0) }),
  );

  const travel = Math.max(0, width - THUMB);
  const thumb = useAnimatedStyle(() => ({
    transform: [{ translateX: travel * (finger.get() ?? share.get()) }],
  }));
  const fill = useAnimatedStyle(() => {
    const at = finger.get() ?? share.get();
    return { left: travel * Math.min(at, origin), width: travel * Math.abs(at - origin) };
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={[styles.target, disabled && styles.disabled]}>
        <View style={styles.track}>
          <Animated.View style={[styles.fill, { backgroundColor: color }, fill]} />
        </View>
        <Animated.View style={[styles.thumb, thumb]} />
      </View>
    </GestureDetector>
  );
});

const useStyles = makeStyles(theme => ({
  slider: { flexGrow: 1, borderRadius: THUMB },
  target: { height: TARGET, justifyContent: 'center', cursor: 'pointer' },
  disabled: { opacity: 0.38, cursor: 'auto' },
  track: { height: 4, marginHorizontal: THUMB / 2, borderRadius: 2, backgroundColor: theme.track },
  fill: { position: 'absolute', height: 4, borderRadius: 2 },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    borderRadius: THUMB / 2,
    backgroundColor: theme.thumb,
    boxShadow: theme.shadow,
  },
}));
