import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space } from './theme';

interface Props<Item> {
  items: Item[];
  keyOf(item: Item): string;
  renderRow(item: Item): ReactElement;
  /** Scrolls with the rows, above them. */
  top?: ReactElement;
  empty?: ReactElement;
}

/** Otherwise clearing a search would leave the list scrolled to the former match. */
const FREE_SCROLLING = { disabled: true };

/** Looks like a Card, but draws only the rows in view. */
export function CardList<Item>({ items, keyOf, renderRow, top, empty }: Props<Item>) {
  const styles = useStyles();
  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      ListHeaderComponent={top}
      ListEmptyComponent={empty}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={FREE_SCROLLING}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            index === 0 ? styles.first : styles.lined,
            index === items.length - 1 && styles.last,
          ]}
        >
          {renderRow(item)}
        </View>
      )}
    />
  );
}

const useStyles = makeStyles(theme => ({
  content: { paddingHorizontal: space.l, paddingBottom: space.xs },
  row: { backgroundColor: theme.card, overflow: 'hidden' },
  lined: { borderTopWidth: 1, borderTopColor: theme.line },
  first: { borderTopLeftRadius: radius.l, borderTopRightRadius: radius.l },
  last: { borderBottomLeftRadius: radius.l, borderBottomRightRadius: radius.l },
}));
