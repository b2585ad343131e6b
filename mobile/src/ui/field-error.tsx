import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { InlineIcon } from './icon.tsx';
import { Text } from './text.tsx';
import { useAnnouncement } from './use-announcement.ts';

/** The error of an input, shown beside it and announced. */
export function FieldError({ message, style }: { message: string; style?: StyleProp<ViewStyle> }) {
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={[styles.error, style]}>
      <View style={styles.icon}>
        <InlineIcon icon={CircleAlert} color="danger" size={16} />
      </View>
      <Text variant="secondary" color="danger">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: 6 },
  icon: { paddingTop: 2 },
});
