import { View } from 'react-native';
import { makeStyles } from './theme';

/** `share` runs 0…1. */
export function ProgressBar({ label, share }: { label: string; share: number }) {
  const styles = useStyles();
  const percent = Math.round(100 * share);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = makeStyles(theme => ({
  track: { borderRadius: 3, backgroundColor: theme.track, overflow: 'hidden' },
  fill: { height: 6, backgroundColor: theme.curve },
}));
