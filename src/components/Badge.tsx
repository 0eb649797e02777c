import { View } from 'react-native';
import { Text } from './Text';
import { makeStyles, radius, space } from './theme';

export function Badge({ children }: { children: string }) {
  return (
    <View style={useStyles().badge}>
      <Text variant="badge" tone="dim" numberOfLines={1}>
        {children}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(theme => ({
  badge: {
    flexShrink: 1,
    alignSelf: 'flex-start',
    paddingHorizontal: space.s,
    paddingVertical: 2,
    borderRadius: radius.s,
    backgroundColor: theme.control,
  },
}));
