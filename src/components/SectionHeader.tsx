import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { space } from './theme';

export function SectionHeader({ title, detail }: { title: string; detail?: string }) {
  return (
    <View style={styles.header}>
      <Text role="heading" aria-level={2} variant="section" tone="dim">
        {title}
      </Text>
      <Text variant="section" tone="dim">
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: space.xs,
    paddingTop: space.s,
  },
});
