import type { OrderLine, ProofLine } from '@yacht-delivery/contract';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../ui/formatter-context.tsx';
import { StatusPill } from '../../../ui/status-pill.tsx';
import { Text } from '../../../ui/text.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import { CardSegment, type SegmentPosition } from '../card-segment.tsx';

interface OrderLineRowProps extends SegmentPosition {
  /** A line of the order, or of the proof once the recipient has signed. */
  line: OrderLine | ProofLine;
}

export const OrderLineRow = memo(function OrderLineRow({ line, ...position }: OrderLineRowProps) {
  const { t } = useTranslation(['deliveries', 'handover']);
  const { formatNumber } = useFormatter();
  const isSigned = 'deliveredQuantity' in line;
  const quantity = formatNumber(isSigned ? line.deliveredQuantity : line.quantity);
  return (
    <CardSegment {...position}>
      <View accessible style={styles.row}>
        <Text weight="bold" isTabular style={styles.quantity}>
          {quantity}
          <Text variant="caption" color="textMuted" style={styles.unit}>
            {` ${line.unit}`}
          </Text>
        </Text>
        <View style={styles.texts}>
          <Text>{line.name}</Text>
          {!isSigned && line.note ? (
            <Text variant="secondary" color="textMuted">
              {line.note}
            </Text>
          ) : null}
          {isSigned && line.reason && (
            <View style={styles.discrepancy}>
              <StatusPill
                tone="warning"
                icon={TriangleAlert}
                label={t('detail.discrepancy', {
                  delivered: quantity,
                  ordered: formatNumber(line.orderedQuantity),
                  reason: t(`handover:line.reasons.${line.reason}`),
                })}
              />
            </View>
          )}
        </View>
      </View>
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, paddingVertical: 13 },
  quantity: { minWidth: 68 },
  // Android applies a nested line height to the whole line.
  unit: { lineHeight: undefined },
  texts: { flexGrow: 1, flexBasis: 176, minWidth: 0, gap: 1 },
  discrepancy: { alignItems: 'flex-start', paddingTop: SPACING.xs },
});
