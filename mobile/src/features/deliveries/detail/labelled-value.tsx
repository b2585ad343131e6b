import { StyleSheet, View } from 'react-native';
import { InlineIcon, type IconComponent } from '../../../ui/icon.tsx';
import { Text } from '../../../ui/text.tsx';

interface LabelledValueProps {
  label: string;
  value: string;
  icon?: IconComponent;
}

export function LabelledValue({ label, value, icon }: LabelledValueProps) {
  return (
    <View accessible style={styles.field}>
      <View style={styles.label}>
        {icon && <InlineIcon icon={icon} color="textMuted" size={16} />}
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
      </View>
      <Text>{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexShrink: 1, gap: 3 },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
