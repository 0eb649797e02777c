import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { space } from './theme';

export function Paragraph({ children }: { children: string }) {
  return (
    <Text variant="label" tone="dim" style={styles.paragraph}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  paragraph: { lineHeight: 21, paddingHorizontal: space.xs },
});
