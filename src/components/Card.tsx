import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space } from './theme';

/** A group of rows with lines between them, or, when `padded`, of controls without. */
export function Card({ padded, children }: { padded?: boolean; children: ReactNode }) {
  const styles = useStyles();
  if (padded) return <View style={[styles.card, styles.padded]}>{children}</View>;
  return (
    <View style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.line} />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

const useStyles = makeStyles(theme => ({
  card: { backgroundColor: theme.card, borderRadius: radius.l, overflow: 'hidden' },
  padded: { paddingHorizontal: space.l, paddingTop: space.m, paddingBottom: space.xs },
  line: { height: 1, backgroundColor: theme.line },
}));
