import { View } from 'react-native';
import { Button } from './Button';
import { TriangleAlert } from './icons';
import { Note } from './Note';
import { makeStyles, radius, space } from './theme';

interface Props {
  message: string;
  tone: 'warning' | 'danger';
  action: string;
  onAction(): void;
}

/** A problem that stays in view until it is dealt with. */
export function Banner({ message, tone, action, onAction }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.banner}>
      <View style={styles.message}>
        <Note tone={tone} icon={TriangleAlert}>
          {message}
        </Note>
      </View>
      <Button kind="plain" label={action} onPress={onAction} />
    </View>
  );
}

const useStyles = makeStyles(theme => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.s,
    borderRadius: radius.l,
    backgroundColor: theme.card,
  },
  message: { flex: 1, paddingVertical: space.s },
}));
