import type { ProofLine } from '@yacht-delivery/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../ui/formatter-context.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/tokens.ts';

/** A line's name and quantity, with the reason when it is not as ordered. */
export function LineRow({ line }: { line: ProofLine }) {
  const { t } = useTranslation('handover');
  const { formatNumber } = useFormatter();
  const { name, unit, reason } = line;
  const ordered = formatNumber(line.orderedQuantity);
  const delivered = formatNumber(line.deliveredQuantity);
  return (
    <View style={styles.row}>
      <Icon icon={reason ? TriangleAlert : CircleCheck} color={reason ? 'warning' : 'success'} />
      <View style={styles.content}>
        <View style={styles.names}>
          <Text>{name}</Text>
          {reason && (
            <Text variant="caption" color="warning">
              {t(`line.reasons.${reason}`)}
            </Text>
          )}
        </View>
        <Text variant="headline" isTabular>
          {reason ? t('lines.quantity', { delivered, ordered }) : ordered}
          {unit && <Text variant="secondary" color="textMuted">{`\u00A0${unit}`}</Text>}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  names: { flexGrow: 1, flexBasis: '50%' },
});
